import type { Page } from 'playwright-core';
import { AppDriver, type PreviewOptions } from '../support';
import type { ScreenState } from './ScreenState';

export function getPreviewOptions(state: ScreenState, locale: string): PreviewOptions {
  return {
    seed: { ...state.seed, status: { ...state.seed.status, systemLocale: locale } },
    fixedTime: '2027-01-11T09:41:00Z',
    reducedMotion: 'reduce',
  };
}

/** Resolves once three frames in a row have left the document unchanged. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let previousHtml = '';
    let stableFrameCount = 0;
    while (stableFrameCount < 3) {
      await new Promise(requestAnimationFrame);
      const html = document.body.innerHTML;
      stableFrameCount = html === previousHtml ? stableFrameCount + 1 : 0;
      previousHtml = html;
    }
  });
}

export async function openScreenState(
  page: Page,
  state: ScreenState,
  locale: string,
): Promise<void> {
  await state.open(new AppDriver(page, locale));
  await waitForStableLayout(page);
}
