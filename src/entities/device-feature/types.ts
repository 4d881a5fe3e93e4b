export const FEATURE_IDS = [
  'camera',
  'gallery',
  'dialer',
  'sms',
  'browser',
  'store',
  'settings',
] as const;

export type FeatureId = (typeof FEATURE_IDS)[number];

export interface DeviceFeature {
  id: FeatureId;
  allowed: boolean;
  /** The packages that provide the feature on this device, sorted. */
  packages: string[];
  intentActions: string[];
}

/** Resolved on the device. Contains system apps only, and never a settings package. */
export interface SystemComponents {
  emergencyScreens: { packageName: string; className: string }[];
  dialerPackages: string[];
  homePackages: string[];
}

export interface ResolvedPackage {
  packageName: string;
  isSystem: boolean;
}

export interface ResolvedPackages {
  features: Record<FeatureId, ResolvedPackage[]>;
  systemComponents: SystemComponents;
}
