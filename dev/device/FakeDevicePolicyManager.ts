import type { DevicePolicy } from '../../src/shared/platform';
import type { FakeDeviceStatus } from './FakeDeviceStatus';
import { createStoredValue, type KeyValueStorage, type StoredValue } from './keyValueStorage';

/** Records the device-owner state. Lock task mode is not simulated: any activity can resume. */
export class FakeDevicePolicyManager {
  readonly devicePolicy: StoredValue<DevicePolicy | null>;

  constructor(
    storage: KeyValueStorage,
    private readonly status: FakeDeviceStatus,
  ) {
    this.devicePolicy = createStoredValue<DevicePolicy | null>(storage, 'devicePolicy', null);
  }

  applyDevicePolicy(policy: DevicePolicy): void {
    const { isDeviceOwner, sdkLevel, isDefaultHome } = this.status.get();
    if (!isDeviceOwner || sdkLevel < 28) {
      throw new Error(
        `applyDevicePolicy failed: isDeviceOwner=${isDeviceOwner}, sdkLevel=${sdkLevel}`,
      );
    }
    this.devicePolicy.set(policy);
    this.status.update({
      safeModeBlocked: policy.isSafeModeBlocked,
      isDefaultHome: isDefaultHome || policy.isHomePinned,
    });
  }

  /** Android deactivates the admin together with the ownership. */
  releaseDeviceOwner(): void {
    if (!this.status.get().isDeviceOwner) {
      throw new Error('releaseDeviceOwner failed: isDeviceOwner=false');
    }
    this.devicePolicy.set(null);
    this.status.update({ isDeviceOwner: false, adminActive: false, safeModeBlocked: false });
  }

  releaseAdmin(): void {
    if (this.status.get().isDeviceOwner) {
      throw new Error('releaseAdmin failed: isDeviceOwner=true');
    }
    this.status.update({ adminActive: false });
  }
}
