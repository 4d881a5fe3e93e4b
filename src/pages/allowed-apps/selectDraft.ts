import { selectDrafts } from '../../entities/kiosk-settings';

const EMPTY_DRAFT = {};

export function selectDraft(state: RootState): Record<string, boolean> {
  return selectDrafts(state).allowedApps ?? EMPTY_DRAFT;
}
