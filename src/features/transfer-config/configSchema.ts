import * as v from 'valibot';
import { FEATURE_IDS } from '../../entities/device-feature';
import { preferencesSchema } from '../../entities/kiosk-settings';
import {
  CLASS_NAME_PATTERN,
  isProtectedPackage,
  PACKAGE_NAME_PATTERN,
} from '../../shared/android-packages';

export const CONFIG_FORMAT = 'pinfold-config';
export const CONFIG_VERSION = 1;
export const MAX_CONFIG_BYTES = 1_000_000;
export const MAX_CONFIG_APPS = 2000;

const packageNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(PACKAGE_NAME_PATTERN),
  v.check(packageName => !isProtectedPackage(packageName)),
);

/** Shown only for an app that is not installed, so a person editing the file can leave it out. */
const labelSchema = v.optional(v.string(), '');

// Objects are strict, so that a misspelled field is reported and not skipped.
export const configSchema = v.strictObject({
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
  preferences: v.strictObject(preferencesSchema.entries),
});

export type KioskConfig = v.InferOutput<typeof configSchema>;
