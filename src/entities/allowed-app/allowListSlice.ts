import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getAllowanceKey, type Allowance, type AllowList, type AppReference } from './types';

const initialState: AllowList = { apps: [], allowances: [] };

export const allowListSlice = createSlice({
  name: 'allowList',
  initialState,
  reducers: {
    /** Allows exactly `apps`, in that order. The rows of other apps are kept, as not allowed. */
    setAllowedApps(allowList, action: PayloadAction<{ apps: AppReference[]; epochMs: number }>) {
      const rows = new Map(
        allowList.apps.map(row => [row.packageName, { ...row, allowed: false }]),
      );
      action.payload.apps.forEach(({ packageName, label }, position) => {
        const addedAt = rows.get(packageName)?.addedAt ?? action.payload.epochMs;
        rows.set(packageName, { packageName, label, allowed: true, position, addedAt });
      });
      allowList.apps = [...rows.values()];
    },
    setAllowances(allowList, action: PayloadAction<Allowance[]>) {
      allowList.allowances = action.payload;
    },
    addAllowance(allowList, action: PayloadAction<Allowance>) {
      const key = getAllowanceKey(action.payload);
      if (!allowList.allowances.some(allowance => getAllowanceKey(allowance) === key)) {
        allowList.allowances.push(action.payload);
      }
    },
    removeAllowance(allowList, action: PayloadAction<Allowance>) {
      const key = getAllowanceKey(action.payload);
      allowList.allowances = allowList.allowances.filter(
        allowance => getAllowanceKey(allowance) !== key,
      );
    },
  },
});

export const { setAllowedApps, setAllowances, addAllowance, removeAllowance } =
  allowListSlice.actions;

/** The allowed apps in their saved order, whether installed or not. */
export const selectAllowedApps = createSelector(
  [(state: RootState) => state.allowList.apps],
  apps => apps.filter(app => app.allowed).sort((first, second) => first.position - second.position),
);

export const selectAllowedPackageNames = createSelector([selectAllowedApps], apps =>
  apps.map(app => app.packageName),
);

export function selectAllowances(state: RootState): Allowance[] {
  return state.allowList.allowances;
}
