import type { InstalledAppsQuery } from '../../src/shared/platform';
import type { CallName } from './CallInterceptor';
import type { DeviceServices } from './createDeviceServices';

/** Synchronous reads of the device. They are not logged, delayed or failed. */
export function createDeviceQueries(services: DeviceServices) {
  const { activityManager, interceptor, stateStore, watcher } = services;
  return {
    getForegroundActivity: () => activityManager.foregroundActivity,
    /** The screen that a `KioskNative` call opened, while it is in front. */
    getSystemScreen: () => activityManager.systemScreen,
    isAppVisible: () => activityManager.isAppVisible,
    addForegroundListener: (listener: () => void) => activityManager.addResumeListener(listener),

    getDeviceStatus: () => services.status.get(),
    getInstalledApps: (query?: InstalledAppsQuery) =>
      services.packageManager.getInstalledApps(query),
    isWatcherRunning: () => watcher.isRunning(),
    getSavedPolicy: () => watcher.savedPolicy.get(),
    getRecentBlocks: () => watcher.getRecentBlocks(),
    getDevicePolicy: () => services.devicePolicyManager.devicePolicy.get(),

    isScreenSecure: () => services.appWindow.isSecure,
    getAppearance: () => services.appearance.get(),
    getBuzzCount: () => services.vibrator.buzzCount,
    getListenerCount: () => services.emitter.getListenerCount(),

    getStateText: () => stateStore.file.get(),
    getDamagedStateText: () => stateStore.damagedFile.get(),
    getPinRecordText: () => services.pinStorage.entry.get(),
    getLastSavedDocument: () => services.documentPicker.lastSavedDocument,
    /** The calls named `name`, or all calls, oldest first. */
    getCallLog: (name?: CallName) =>
      interceptor.callLog.filter(call => name === undefined || call.name === name),
  };
}
