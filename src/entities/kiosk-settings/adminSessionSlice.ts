import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { markLocked } from './settingsSlice';

/** The unsaved edits of each editor. A key exists only while it differs from the saved state. */
export interface Drafts {
  /** The new `allowed` value of each changed package. */
  allowedApps?: Record<string, boolean>;
  /** The new `allowed` value of each changed feature. */
  features?: Record<string, boolean>;
  arrangement?: { packageNames: string[]; showLabels: boolean };
  /** An open form has input, which stays in the form because it can be secret. */
  form?: true;
}

/** Kept in memory only, until the kiosk locks. */
interface AdminSession {
  drafts: Drafts;
  /** The recovery code unlocked the kiosk, so a new PIN can be set without the current one. */
  canResetPin: boolean;
}

const initialState: AdminSession = { drafts: {}, canResetPin: false };

export const adminSessionSlice = createSlice({
  name: 'adminSession',
  initialState,
  reducers: {
    setDraft(session, action: PayloadAction<Drafts>) {
      Object.assign(session.drafts, action.payload);
    },
    clearDraft(session, action: PayloadAction<keyof Drafts>) {
      delete session.drafts[action.payload];
    },
    toggleDraftEntry(
      session,
      action: PayloadAction<{ draftName: 'allowedApps' | 'features'; key: string; value: boolean }>,
    ) {
      const { draftName, key, value } = action.payload;
      const draft = (session.drafts[draftName] ??= {});
      if (key in draft) {
        delete draft[key];
      } else {
        draft[key] = value;
      }
      if (Object.keys(draft).length === 0) {
        delete session.drafts[draftName];
      }
    },
    setCanResetPin(session, action: PayloadAction<boolean>) {
      session.canResetPin = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(markLocked, () => initialState),
});

export const { setDraft, clearDraft, toggleDraftEntry, setCanResetPin } = adminSessionSlice.actions;

export function selectDrafts(state: RootState): Drafts {
  return state.adminSession.drafts;
}

export function selectHasUnsavedEdits(state: RootState): boolean {
  return Object.keys(selectDrafts(state)).length > 0;
}

export function selectCanResetPin(state: RootState): boolean {
  return state.adminSession.canResetPin;
}
