import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import type { PreviewSeed } from '../../dev/preview/PreviewSeed';

const ACTION_TIMEOUT_MS = 20_000;

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 360, height: 760 },
  landscape: { width: 760, height: 360 },
  tablet: { width: 800, height: 1280 },
};

/** Takes Playwright's context options too, such as `viewport`, `colorScheme` and `locale`. */
export interface PreviewOptions extends BrowserContextOptions {
  /** Default: `PREVIEW_URL`, which the global setup sets. */
  url?: string;
  /** Default: first run. */
  seed?: PreviewSeed;
  /** Freezes `Date.now`, and with it both device clocks. Timers keep running. */
  fixedTime?: Date | string;
}

export interface PreviewSession {
  page: Page;
  /** Closes the page. Rejects if the page had an uncaught error. */
  close(): Promise<void>;
}

/** Opens the app without the phone frame, in a new browser context. */
export async function openPreview(
  browser: Browser,
  options: PreviewOptions = {},
): Promise<PreviewSession> {
  const { url = process.env.PREVIEW_URL, seed = {}, fixedTime, ...contextOptions } = options;
  if (url === undefined) {
    throw new Error('openPreview failed: neither options.url nor PREVIEW_URL is set');
  }
  const context = await browser.newContext({
    viewport: VIEWPORTS.phone,
    colorScheme: 'light',
    locale: 'en-US',
    timezoneId: 'UTC',
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript(previewSeed => {
    window.previewSeed = previewSeed;
  }, seed);
  if (fixedTime !== undefined) {
    await context.clock.setFixedTime(fixedTime);
  }

  const page = await context.newPage();
  const pageErrors: string[] = [];
  page.on('pageerror', error => pageErrors.push(error.stack || error.message));

  async function close(): Promise<void> {
    await context.close();
    if (pageErrors.length > 0) {
      throw new Error(`The page had uncaught errors:\n${pageErrors.join('\n')}`);
    }
  }

  await page.goto(new URL('?frame=none', url).href);
  await page.evaluate(() => Promise.all(Array.from(document.fonts, font => font.load())));
  if (pageErrors.length > 0) {
    await close();
  }
  return { page, close };
}
