import * as v from '@badrap/valita';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createEnumSchema } from '../../shared/lib';

export const settingsSchema = v.object({
  mode: createEnumSchema(['LOCKED', 'UNLOCKED']),
  setupSeen: v.boolean(),
  /** The kiosk was unlocked with the PIN or the recovery code, so automatic relock applies. */
  isRelockArmed: v.boolean(),
  /** The state file was damaged or missing, and the administrator has not dismissed the notice. */
  wasReset: v.boolean(),
});

export type KioskSettings = v.Infer<typeof settingsSchema>;

const initialState: KioskSettings = {
  mode: 'UNLOCKED',
  setupSeen: false,
  isRelockArmed: false,
  wasReset: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    markLocked(settings) {
      settings.mode = 'LOCKED';
      // The Home button can leave the checklist without Continue.
      settings.setupSeen = true;
      settings.isRelockArmed = false;
    },
    markUnlocked(settings) {
      settings.mode = 'UNLOCKED';
      settings.isRelockArmed = true;
    },
    disarmRelock(settings) {
      settings.isRelockArmed = false;
    },
    markSetupSeen(settings) {
      settings.setupSeen = true;
    },
    setWasReset(settings, action: PayloadAction<boolean>) {
      settings.wasReset = action.payload;
    },
  },
});

export const { markLocked, markUnlocked, disarmRelock, markSetupSeen, setWasReset } =
  settingsSlice.actions;

export function selectIsLocked(state: RootState): boolean {
  return state.settings.mode === 'LOCKED';
}

/** Returns null while automatic relock does not apply. */
export function selectRelockTimeoutMs({ settings, preferences }: RootState): number | null {
  return settings.isRelockArmed && preferences.autoRelockMinutes > 0
    ? preferences.autoRelockMinutes * 60_000
    : null;
}
