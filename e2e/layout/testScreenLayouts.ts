import { createI18n, LANGUAGES } from '../../src/shared/i18n';
import {
  getPreviewOptions,
  openScreenState,
  setFontScale,
  waitForStableLayout,
  type ScreenState,
} from '../gallery';
import { setUpBrowser, VIEWPORTS } from '../support';
import { findLayoutFaults } from './findLayoutFaults';

function countCharacters(language: string): number {
  return JSON.stringify(createI18n(language).getResourceBundle(language, 'translation')).length;
}

const [LONGEST_LANGUAGE] = [...LANGUAGES].sort(
  (first, second) => countCharacters(second) - countCharacters(first),
);
const LOCALE = process.env.LAYOUT_LOCALE ?? LONGEST_LANGUAGE;

/** Declares one test per state, which measures it at every viewport and at both font scales. */
export function testScreenLayouts(states: ScreenState[]): void {
  const openPage = setUpBrowser();

  it.each(states)('$name fits every screen size and font scale', async state => {
    const page = await openPage(getPreviewOptions(state, LOCALE));
    await openScreenState(page, state, LOCALE);

    const faults: string[] = [];
    for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await waitForStableLayout(page);
      for (const fontScale of [1, 2]) {
        await setFontScale(page, fontScale);
        const found = await page.evaluate(findLayoutFaults, { allowsSplitWords: fontScale > 1 });
        faults.push(...found.map(fault => `${viewportName} at ${fontScale}x, ${fault}`));
      }
    }

    expect(faults).toEqual([]);
  });
}
