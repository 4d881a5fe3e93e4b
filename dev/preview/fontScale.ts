import { Dimensions } from 'react-native';

declare global {
  interface Window {
    /** Sets the `fontScale` that the app's layouts read. It does not resize any text. */
    reportFontScale(fontScale: number): void;
  }
}

/** react-native-web always reports 1. Call this before rendering, so that its listener runs first. */
export function installFontScaleControl(): void {
  let currentFontScale = 1;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = currentFontScale;
  });
  window.reportFontScale = fontScale => {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
