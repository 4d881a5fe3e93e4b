import type { KioskNative } from '../KioskNative';
import type {
  BlockRecord,
  DeviceStatus,
  InstalledApp,
  KioskEvents,
  OpenDocumentResult,
  ResolvedActivity,
  RolePackages,
} from '../kioskNativeTypes';
import type { Spec } from './NativeKiosk';

const EMITTER_NAMES = {
  foreground: 'onForeground',
  packageChanged: 'onPackageChanged',
  visibilityChanged: 'onVisibilityChanged',
  homeRequested: 'onHomeRequested',
} as const satisfies Record<keyof KioskEvents, keyof Spec>;

/** Gives the untyped objects of the codegen spec the types that Kotlin builds them to. */
export function createKioskNative(nativeModule: Spec): KioskNative {
  return {
    getInstalledApps: ({ packageNames, includeIcons = true } = {}) =>
      nativeModule.getInstalledApps({ packageNames, includeIcons }) as Promise<InstalledApp[]>,
    launchApp: packageName => nativeModule.launchApp(packageName),
    restartApp: packageName => nativeModule.restartApp(packageName),
    resolveIntents: queries =>
      nativeModule.resolveIntents(queries) as Promise<ResolvedActivity[][]>,
    getRolePackages: () => nativeModule.getRolePackages() as Promise<RolePackages>,
    getStatus: () => nativeModule.getStatus() as Promise<DeviceStatus>,

    startWatcher: policy => nativeModule.startWatcher(policy),
    stopWatcher: () => nativeModule.stopWatcher(),
    hasSavedPolicy: () => nativeModule.hasSavedPolicy(),
    getRecentBlocks: () => nativeModule.getRecentBlocks() as Promise<BlockRecord[]>,
    bringHome: () => nativeModule.bringHome(),

    requestHomeRole: () => nativeModule.requestHomeRole(),
    openHomeSettings: () => nativeModule.openHomeSettings(),
    requestAdmin: () => nativeModule.requestAdmin(),
    releaseAdmin: () => nativeModule.releaseAdmin(),
    openUsageAccess: () => nativeModule.openUsageAccess(),
    openOverlaySettings: () => nativeModule.openOverlaySettings(),
    openBatterySettings: () => nativeModule.openBatterySettings(),
    openAppInfo: () => nativeModule.openAppInfo(),
    openEmergencyDialer: () => nativeModule.openEmergencyDialer(),
    openConnectivityPanel: () => nativeModule.openConnectivityPanel(),

    applyDevicePolicy: policy => nativeModule.applyDevicePolicy(policy),
    releaseDeviceOwner: () => nativeModule.releaseDeviceOwner(),

    saveDocument: (fileName, text) => nativeModule.saveDocument(fileName, text),
    openDocument: maxBytes => nativeModule.openDocument(maxBytes) as Promise<OpenDocumentResult>,

    getRandomBytes: byteCount => nativeModule.getRandomBytes(byteCount),
    setScreenSecure: isSecure => nativeModule.setScreenSecure(isSecure),
    setAppearance: appearance => nativeModule.setAppearance(appearance),

    addListener(eventName, listener) {
      const subscription = nativeModule[EMITTER_NAMES[eventName]](event =>
        listener(event as KioskEvents[typeof eventName]),
      );
      return () => subscription.remove();
    },
  };
}
