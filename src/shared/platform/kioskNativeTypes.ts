export const OWN_PACKAGE_NAME = 'org.pinfold.launcher';

export interface InstalledApp {
  packageName: string;
  label: string;
  /** Base64 PNG. Empty if the icon cannot be drawn or `includeIcons` is false. */
  iconBase64: string;
  isSystem: boolean;
  /** False for a package without a launcher activity. */
  isLaunchable: boolean;
}

export interface InstalledAppsQuery {
  /** Returns the installed packages among these, launchable or not. Default: every launchable app. */
  packageNames?: string[];
  /** Default: true. */
  includeIcons?: boolean;
}

export interface DeviceStatus {
  isDefaultHome: boolean;
  adminActive: boolean;
  usageAccess: boolean;
  safeModeBlocked: boolean;
  overlayPermission: boolean;
  batteryUnrestricted: boolean;
  isDeviceOwner: boolean;
  /** A return to Home was refused, and none has succeeded and no overlay permission was granted since. */
  hasReturnHomeFailed: boolean;
  /** The watcher was found stopped, other than by a boot or an update, since the last change to LOCKED. */
  hasWatcherStopped: boolean;
  hasEmergencyDialer: boolean;
  /** The device has a work profile or another secondary profile. */
  hasOtherProfiles: boolean;
  allowsGuestUsers: boolean;
  isLowRamDevice: boolean;
  sdkLevel: number;
  /** `Build.MANUFACTURER`, in the vendor's own letter case. */
  manufacturer: string;
  deviceName: string;
  appVersion: string;
  /** BCP 47 tag of the system locale. */
  systemLocale: string;
  uses24HourClock: boolean;
}

export interface ForegroundEvent {
  packageName: string;
  className: string | null;
  /** Epoch ms. */
  timestamp: number;
  isBlocked: boolean;
  /** A repeat of an earlier block: the activity is still visible beside Pinfold, as in split screen. */
  isStillVisible: boolean;
}

export interface BlockRecord {
  packageName: string;
  className: string | null;
  /** Epoch ms. */
  timestamp: number;
  /** Monotonic ms between the block and this read. */
  ageMs: number;
}

/** Matches every package. Valid only in a rule with `isSystemOnly`. */
export const ANY_PACKAGE = '*';

export interface EnforcementRule {
  /** An exact package name, or `ANY_PACKAGE`. */
  packageName: string;
  /** Matches the whole class name; `*` matches any run of characters. Never matches a null class name. */
  classNamePattern?: string;
  /** `returnHome` brings Home to the front without a block screen. */
  action: 'allow' | 'returnHome';
  /** The rule applies only if the foreground package is a system app. */
  isSystemOnly?: boolean;
  /** While a matching activity is resumed the watcher defers every return to Home, so it never covers a call. */
  isUninterruptible?: boolean;
}

/** The first matching rule decides. An activity that matches no rule is blocked. */
export interface EnforcementPolicy {
  rules: EnforcementRule[];
}

export type LockTaskFeature =
  | 'home'
  | 'globalActions'
  | 'systemInfo'
  | 'keyguard'
  | 'notifications'
  | 'blockActivityStartInTask';

/** The complete device-owner state. Applying it replaces the previous one. */
export interface DevicePolicy {
  /** Lock task mode is active exactly while this list is not empty. */
  lockTaskPackages: string[];
  lockTaskFeatures: LockTaskFeature[];
  isHomePinned: boolean;
  isSafeModeBlocked: boolean;
}

export interface IntentQuery {
  action: string;
  category?: string;
  data?: string;
  mimeType?: string;
}

export interface ResolvedActivity {
  packageName: string;
  /** The target activity if the match is an alias. */
  className: string;
  isSystem: boolean;
}

export interface RolePackages {
  defaultDialer: string | null;
  defaultSms: string | null;
}

export type OpenDocumentResult =
  { status: 'opened'; text: string } | { status: 'cancelled' } | { status: 'tooLarge' };

export interface NativeAppearance {
  /** `#RRGGBB` window background, or null to follow the system's light or dark mode. */
  backgroundColor: string | null;
  /** Language of the watcher's notification, or null to follow the system. */
  languageTag: string | null;
}

export interface KioskEvents {
  /** One per resumed activity while the watcher runs, Pinfold's own included. */
  foreground: ForegroundEvent;
  /** A package was installed, updated, disabled or removed. */
  packageChanged: { packageName: string };
  /** Pinfold's activity resumed or paused. */
  visibilityChanged: { isVisible: boolean };
  /** The user asked for Pinfold while it was running. A return made by the watcher or `bringHome` emits nothing. */
  homeRequested: { source: 'homeButton' | 'appIcon' };
}
