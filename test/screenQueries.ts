import { screen } from '@testing-library/react-native';

const HOME_CONTROL_NAMES = [
  'Dismiss',
  'Not protected',
  'Open settings',
  'See what is missing',
  'Unlock kiosk',
  'Wi-Fi',
];

export const BLOCK_TITLE = 'This app is not allowed on this device';
export const SAVE_FAILED_TEXT = 'Could not save. Free up some storage and try again.';

export function queryHeading(name: string): ReturnType<typeof screen.queryByRole> {
  return screen.queryByRole('heading', { name });
}

export function queryButton(name: string | RegExp): ReturnType<typeof screen.queryByRole> {
  return screen.queryByRole('button', { name });
}

/** Returns the accessible names of the visible elements with `role`, in screen order. */
export function getNamesByRole(role: string): string[] {
  return screen
    .queryAllByRole(role)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** Returns the mode that Home shows. Throws unless Home is the visible screen. */
export function getHomeMode(): string {
  return screen.getByText(/^(UN)?LOCKED$/).props.children;
}

/** Throws unless Home is the visible screen. */
export function getTileLabels(): string[] {
  getHomeMode();
  return getNamesByRole('button').filter(name => !HOME_CONTROL_NAMES.includes(name));
}
