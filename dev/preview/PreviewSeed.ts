import type { createStoredKiosk } from '../createStoredKiosk';
import type { FakeDevice, InitialDeviceState } from '../device';

/** The state of a new device. It replaces the stored state once; a reload keeps later changes. */
export interface PreviewSeed extends InitialDeviceState {
  /** Default: no stored state, as on first run. */
  kiosk?: Parameters<typeof createStoredKiosk>[0];
}

declare global {
  interface Window {
    fakeDevice: FakeDevice;
    /** Set by a browser test before the page's scripts run. */
    previewSeed?: PreviewSeed;
  }
}
