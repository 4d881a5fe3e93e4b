import type { DeviceStatus, EnforcementPolicy } from '../../src/shared/platform';
import type { CallName } from './CallInterceptor';
import type { DocumentProvider } from './FakeDocumentPicker';
import type { FakePackage } from './FakePackage';
import type { KeyValueStorage } from './keyValueStorage';

/** The JSON-serializable state of the device before the app starts. */
export interface InitialDeviceState {
  /** Applied over the stored status, or over `FIRST_RUN_STATUS`. */
  status?: Partial<DeviceStatus>;
  /** Default: `PHONE_PACKAGES`. */
  packages?: FakePackage[];
  stateText?: string;
  pinRecordText?: string;
  savedPolicy?: EnforcementPolicy;
  failingCalls?: CallName[];
  callDelaysMs?: Partial<Record<CallName, number>>;
}

export interface FakeDeviceOptions extends InitialDeviceState {
  /** Default: memory. A device created on a used storage is that device after a reboot. */
  storage?: KeyValueStorage;
  /** The time source of both clocks. Default: `Date.now`. */
  getSourceMs?: () => number;
  documentProvider?: DocumentProvider;
}
