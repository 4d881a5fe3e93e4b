import * as v from '@badrap/valita';
import { allowListSchema } from '../../entities/allowed-app';
import { featuresStateSchema } from '../../entities/device-feature';
import { preferencesSchema, settingsSchema } from '../../entities/kiosk-settings';
import { pinStateSchema } from '../../entities/pin';
import { parseStoredJson } from '../../shared/lib';

/** Any change to these schemas needs a new version, a migration and a fixture. */
const STATE_FILE_VERSION = 1;

const storedStateSchema = v.object({
  settings: settingsSchema,
  pin: pinStateSchema,
  preferences: preferencesSchema,
  allowList: allowListSchema,
  deviceFeatures: featuresStateSchema,
});

const stateFileSchema = v.object({
  version: v.literal(STATE_FILE_VERSION),
  ...storedStateSchema.shape,
});

export type StoredState = v.Infer<typeof storedStateSchema>;

export function pickStoredState(state: StoredState): StoredState {
  const { settings, pin, preferences, allowList, deviceFeatures } = state;
  return { settings, pin, preferences, allowList, deviceFeatures };
}

export function serializeStateFile(state: StoredState, updatedAt: number): string {
  return JSON.stringify({ version: STATE_FILE_VERSION, updatedAt, ...pickStoredState(state) });
}

/** Returns null if the file is damaged. Unknown fields and duplicate rows are dropped. */
export function parseStateFile(text: string): StoredState | null {
  const file = parseStoredJson(stateFileSchema, text);
  return file && pickStoredState(file);
}
