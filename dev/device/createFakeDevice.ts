import type { CallName } from './CallInterceptor';
import { createDeviceControls } from './createDeviceControls';
import { createDeviceQueries } from './createDeviceQueries';
import { createDeviceServices, type DeviceServices } from './createDeviceServices';
import { createFakeDependencies } from './createFakeDependencies';
import type { FakeDeviceOptions, InitialDeviceState } from './FakeDeviceOptions';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** A phone with Pinfold in front. Without options, Pinfold is newly installed. */
export function createFakeDevice(options: FakeDeviceOptions = {}) {
  const services = createDeviceServices(options);
  applyInitialState(services, options);
  return {
    dependencies: createFakeDependencies(services),
    ...createDeviceControls(services),
    ...createDeviceQueries(services),
  };
}

function applyInitialState(services: DeviceServices, state: InitialDeviceState): void {
  services.status.update(state.status ?? {});
  if (state.stateText !== undefined) {
    services.stateStore.file.set(state.stateText);
  }
  if (state.pinRecordText !== undefined) {
    services.pinStorage.entry.set(state.pinRecordText);
  }
  if (state.savedPolicy !== undefined) {
    services.watcher.start(state.savedPolicy);
  }
  for (const name of state.failingCalls ?? []) {
    services.interceptor.failCall(name);
  }
  for (const [name, delayMs] of Object.entries(state.callDelaysMs ?? {})) {
    services.interceptor.delayCall(name as CallName, delayMs);
  }
}
