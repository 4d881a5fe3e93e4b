import { useWindowDimensions } from 'react-native';

interface WindowLayout {
  /** A phone on its side: too short to stack a screen's parts. */
  isShortLandscape: boolean;
  /** Tall enough for illustrations beside a full keypad. */
  isTall: boolean;
  isTablet: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    isShortLandscape: width > height && height < 500,
    isTall: height >= 720,
    isTablet: Math.min(width, height) >= 600,
  };
}
