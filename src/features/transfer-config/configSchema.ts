import * as v from '@badrap/valita';
import type { Allowance, AppReference } from '../../entities/allowed-app';
import { FEATURE_IDS, type FeatureId } from '../../entities/device-feature';
import { preferencesSchema, type Preferences } from '../../entities/kiosk-settings';
import {
  CLASS_NAME_PATTERN,
  isProtectedPackage,
  PACKAGE_NAME_PATTERN,
} from '../../shared/android-packages';

export const CONFIG_FORMAT = 'pinfold-config';
export const CONFIG_VERSION = 1;
export const MAX_CONFIG_BYTES = 1_000_000;
export const MAX_CONFIG_APPS = 2000;

// The message of each assertion is the `cause` of its ConfigError.
const trimmedStringSchema = v.string().map(text => text.trim());

/** Shown only for an app that is not installed, so a person editing the file can leave it out. */
const labelSchema = v.string().optional(() => '');

const classNameSchema = v.union(
  trimmedStringSchema.assert(name => CLASS_NAME_PATTERN.test(name), 'invalidName'),
  v.null(),
);

/** One trimmed line, as the Appearance screen saves it. */
const homeTitleSchema = preferencesSchema.shape.homeTitle.map(title =>
  title.replace(/[\r\n]+/g, ' ').trim(),
);

const featureShape = Object.fromEntries(FEATURE_IDS.map(id => [id, v.boolean()]));

export interface KioskConfig {
  format: typeof CONFIG_FORMAT;
  version: typeof CONFIG_VERSION;
  /** In the order of the tiles. */
  apps: AppReference[];
  allowedWithoutTile: Allowance[];
  features: Record<FeatureId, boolean>;
  preferences: Preferences;
}

/** Refuses the packages that no device allows, and also `deviceSettingsPackages`. */
export function createConfigSchema(deviceSettingsPackages: string[]): v.Type<KioskConfig> {
  const packageNameSchema = trimmedStringSchema
    .assert(name => PACKAGE_NAME_PATTERN.test(name), 'invalidName')
    .assert(
      name => !isProtectedPackage(name) && !deviceSettingsPackages.includes(name),
      'protectedApp',
    );
  const appSchema = v.object({ packageName: packageNameSchema, label: labelSchema });
  return v.object({
    format: v.literal(CONFIG_FORMAT),
    version: v.literal(CONFIG_VERSION),
    apps: v.array(appSchema),
    allowedWithoutTile: v.array(appSchema.extend({ className: classNameSchema })),
    features: v.object(featureShape as Record<FeatureId, v.Type<boolean>>),
    preferences: preferencesSchema.extend({ homeTitle: homeTitleSchema }),
  });
}
