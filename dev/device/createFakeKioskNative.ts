import type { KioskNative } from '../../src/shared/platform';
import type { SystemScreen } from './activities';
import type { DeviceServices } from './createDeviceServices';

type NativeCalls = Omit<KioskNative, 'addListener'>;

export function createFakeKioskNative(services: DeviceServices): KioskNative {
  const { interceptor, emitter } = services;
  const interceptedCalls = Object.entries(createNativeCalls(services)).map(([name, call]) => [
    name,
    interceptor.wrapCall<never[], unknown>(name as keyof NativeCalls, call),
  ]);
  return {
    ...(Object.fromEntries(interceptedCalls) as NativeCalls),
    addListener: (eventName, listener) => emitter.addListener(eventName, listener),
  };
}

function createNativeCalls(services: DeviceServices): NativeCalls {
  const { activityManager, devicePolicyManager, documentPicker, packageManager, status, watcher } =
    services;

  function startLauncherActivity(callName: string, packageName: string): void {
    const className = packageManager.findLauncherClassName(packageName);
    if (className === null) {
      throw new Error(`${callName} failed: no launcher activity for packageName=${packageName}`);
    }
    activityManager.resumeActivity({ packageName, className });
  }

  async function openScreen(systemScreen: SystemScreen, isAvailable = true): Promise<void> {
    if (!isAvailable) {
      throw new Error(`openScreen failed: no activity for systemScreen=${systemScreen}`);
    }
    activityManager.openSystemScreen(systemScreen);
  }

  return {
    getInstalledApps: async query => packageManager.getInstalledApps(query),
    launchApp: async packageName => startLauncherActivity('launchApp', packageName),
    restartApp: async packageName => startLauncherActivity('restartApp', packageName),
    resolveIntents: async queries => queries.map(query => packageManager.resolveIntent(query)),
    getRolePackages: async () => packageManager.getRolePackages(),
    getStatus: async () => status.get(),

    startWatcher: async policy => watcher.start(policy),
    stopWatcher: async () => watcher.stop(),
    hasSavedPolicy: async () => watcher.savedPolicy.get() !== null,
    getRecentBlocks: async () => watcher.getRecentBlocks(),
    bringHome: async () => activityManager.resumeApp(),

    requestHomeRole: () => openScreen('homeRoleRequest'),
    openHomeSettings: () => openScreen('homeSettings'),
    requestAdmin: () => openScreen('adminRequest'),
    releaseAdmin: async () => devicePolicyManager.releaseAdmin(),
    openUsageAccess: () => openScreen('usageAccess'),
    openOverlaySettings: () => openScreen('overlaySettings'),
    openBatterySettings: () => openScreen('batterySettings'),
    openAppInfo: () => openScreen('appInfo'),
    openEmergencyDialer: () => openScreen('emergencyDialer', status.get().hasEmergencyDialer),
    openConnectivityPanel: () => openScreen('connectivityPanel', status.get().sdkLevel >= 29),

    applyDevicePolicy: async policy => devicePolicyManager.applyDevicePolicy(policy),
    releaseDeviceOwner: async () => devicePolicyManager.releaseDeviceOwner(),

    saveDocument: async (fileName, text) => documentPicker.saveDocument(fileName, text),
    openDocument: maxBytes => documentPicker.openDocument(maxBytes),

    getRandomBytes: async byteCount =>
      Array.from({ length: byteCount }, () => Math.floor(Math.random() * 256)),
    setScreenSecure: async isSecure => {
      services.appWindow.isSecure = isSecure;
    },
    setAppearance: async appearance => services.appearance.set(appearance),
  };
}
