import * as v from 'valibot';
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

/** Shown only for an app that is not installed, so a person editing the file can leave it out. */
const labelSchema = v.optional(v.string(), '');

/** One trimmed line, as the Appearance screen saves it. */
const homeTitleSchema = v.pipe(
  preferencesSchema.entries.homeTitle,
  v.transform(title => title.replace(/[\r\n]+/g, ' ').trim()),
);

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
export function createConfigSchema(
  deviceSettingsPackages: string[],
): v.GenericSchema<unknown, KioskConfig> {
  const packageNameSchema = v.pipe(
    v.string(),
    v.trim(),
    v.regex(PACKAGE_NAME_PATTERN),
    v.check(name => !isProtectedPackage(name) && !deviceSettingsPackages.includes(name)),
  );
  // Objects are strict, so that a misspelled field is reported and not skipped.
  return v.strictObject({
    format: v.literal(CONFIG_FORMAT),
    version: v.literal(CONFIG_VERSION),
    apps: v.array(v.strictObject({ packageName: packageNameSchema, label: labelSchema })),
    allowedWithoutTile: v.array(
      v.strictObject({
        packageName: packageNameSchema,
        label: labelSchema,
        className: v.nullable(v.pipe(v.string(), v.trim(), v.regex(CLASS_NAME_PATTERN))),
      }),
    ),
    features: v.strictObject(v.entriesFromList(FEATURE_IDS, v.boolean())),
    preferences: v.strictObject({ ...preferencesSchema.entries, homeTitle: homeTitleSchema }),
  });
}
