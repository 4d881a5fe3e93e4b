import type { Page } from 'playwright-core';
import { MAX_PIXEL_FONT_SCALE, PIXEL_FONT } from '../../src/shared/theme/textStyles';
import { waitForStableLayout } from './openScreenState';

/**
 * Scales the text now on the page as Android's font size setting does, including the cap that
 * `maxFontSizeMultiplier` puts on the pixel font.
 */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(scale => window.reportFontScale(scale), fontScale);
  await waitForStableLayout(page);
  await page.evaluate(
    ({ scale, pixelFont, maxPixelScale }) => {
      for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], input')) {
        const style = getComputedStyle(element);
        element.dataset.fontSize ??= style.fontSize;
        element.dataset.lineHeight ??= style.lineHeight;
        const factor = style.fontFamily.includes(pixelFont)
          ? Math.min(scale, maxPixelScale)
          : scale;
        element.style.fontSize = `${parseFloat(element.dataset.fontSize) * factor}px`;
        element.style.lineHeight = `${parseFloat(element.dataset.lineHeight) * factor}px`;
      }
    },
    { scale: fontScale, pixelFont: PIXEL_FONT, maxPixelScale: MAX_PIXEL_FONT_SCALE },
  );
  await waitForStableLayout(page);
}
