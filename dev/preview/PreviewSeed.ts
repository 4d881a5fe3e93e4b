import type { createStoredKiosk } from '../createStoredKiosk';
import type { FakeDevice, InitialDeviceState } from '../device';

/** The state of a new device. It replaces the stored state once; a reload keeps later changes. */
export interface PreviewSeed extends InitialDeviceState {
  /** Default: no stored state, as on first run. */
  kiosk?: Parameters<typeof createStoredKiosk>[0];
  /** Keeps the device's state in memory, and starts the app only on `window.startApp()`. */
  isBenchmark?: boolean;
}

declare global {
  interface Window {
    fakeDevice: FakeDevice;
    /** Set by a browser test before the page's scripts run. */
    previewSeed?: PreviewSeed;
    /** Creates the device and schedules the app's first render. Set only if `isBenchmark`. */
    startApp(): void;
  }
}
