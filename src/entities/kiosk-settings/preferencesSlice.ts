import * as v from '@badrap/valita';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { LANGUAGE_PREFERENCES } from '../../shared/i18n';
import { createEnumSchema } from '../../shared/lib';
import { THEME_IDS } from '../../shared/theme';

export const TILE_SIZES = ['small', 'medium', 'large'] as const;
/** 0 turns automatic relock off. */
export const AUTO_RELOCK_MINUTES = [0, 1, 5, 15] as const;
export const MAX_HOME_TITLE_LENGTH = 40;

export const preferencesSchema = v.object({
  showLabels: v.boolean(),
  tileSize: createEnumSchema(TILE_SIZES),
  theme: createEnumSchema(THEME_IDS),
  homeTitle: v.string().assert(title => title.length <= MAX_HOME_TITLE_LENGTH, 'tooLong'),
  language: createEnumSchema(LANGUAGE_PREFERENCES),
  autoRelockMinutes: createEnumSchema(AUTO_RELOCK_MINUTES),
  showWifiButton: v.boolean(),
  blockSafeMode: v.boolean(),
});

export type Preferences = v.Infer<typeof preferencesSchema>;
export type TileSize = Preferences['tileSize'];

const initialState: Preferences = {
  showLabels: true,
  tileSize: 'medium',
  theme: 'system',
  homeTitle: '',
  language: 'system',
  autoRelockMinutes: 0,
  showWifiButton: false,
  blockSafeMode: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences(preferences, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(preferences, action.payload);
    },
  },
});

export const { updatePreferences } = preferencesSlice.actions;

export function selectPreferences(state: RootState): Preferences {
  return state.preferences;
}
