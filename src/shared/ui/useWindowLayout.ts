import { useWindowDimensions } from 'react-native';

interface WindowLayout {
  /** A phone on its side: too short to stack a screen's parts. */
  isShortLandscape: boolean;
  /** Tall enough for illustrations beside a full keypad. */
  isTall: boolean;
  isTablet: boolean;
  /** The system's font size leaves no room for a button beside a row's text. */
  hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isShortLandscape: width > height && height < 500,
    isTall: height / fontScale >= 720,
    isTablet: Math.min(width, height) >= 600,
    hasLargeText: width / fontScale < 280,
  };
}
