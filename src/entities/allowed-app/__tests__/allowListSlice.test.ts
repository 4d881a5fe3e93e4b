import type { UnknownAction } from '@reduxjs/toolkit';
import { CALCULATOR, MAPS, NOTES } from '../../../../dev/device';
import {
  addAllowance,
  allowListSlice,
  removeAllowance,
  selectAllowedPackageNames,
  setAllowedApps,
} from '../allowListSlice';
import type { AllowList, AppReference } from '../types';

const WHOLE_APP = { packageName: 'org.example.browser', label: 'Browser', className: null };
const ONE_SCREEN = { ...WHOLE_APP, className: 'org.example.browser.CustomTabActivity' };

function reduceActions(...actions: UnknownAction[]): AllowList {
  return actions.reduce(allowListSlice.reducer, allowListSlice.getInitialState());
}

function allowApps(apps: AppReference[], epochMs = 0): UnknownAction {
  return setAllowedApps({ apps, epochMs });
}

function getPackageNames(allowList: AllowList): string[] {
  return selectAllowedPackageNames({ allowList } as RootState);
}

describe('allowed apps', () => {
  it('follow the order of the last save', () => {
    const allowList = reduceActions(allowApps([NOTES, MAPS]), allowApps([MAPS, CALCULATOR, NOTES]));

    expect(getPackageNames(allowList)).toEqual(
      [MAPS, CALCULATOR, NOTES].map(app => app.packageName),
    );
  });

  it('exclude an app that the last save left out', () => {
    const allowList = reduceActions(allowApps([NOTES, MAPS]), allowApps([MAPS]));

    expect(getPackageNames(allowList)).toEqual([MAPS.packageName]);
  });

  it('reuse the row of an app that is allowed again, with its current label', () => {
    const allowList = reduceActions(
      allowApps([NOTES], 100),
      allowApps([], 200),
      allowApps([{ ...NOTES, label: 'Notebook' }], 300),
    );

    expect(allowList.apps).toEqual([
      {
        packageName: NOTES.packageName,
        label: 'Notebook',
        allowed: true,
        position: 0,
        addedAt: 100,
      },
    ]);
  });

  it('have one row for an app that is listed twice', () => {
    expect(reduceActions(allowApps([NOTES, NOTES])).apps).toHaveLength(1);
  });
});

describe('allowances', () => {
  it('ignore a second addition of the same screen', () => {
    const allowList = reduceActions(addAllowance(ONE_SCREEN), addAllowance(ONE_SCREEN));

    expect(allowList.allowances).toEqual([ONE_SCREEN]);
  });

  it('keep a screen when the whole app is removed', () => {
    const allowList = reduceActions(
      addAllowance(ONE_SCREEN),
      addAllowance(WHOLE_APP),
      removeAllowance(WHOLE_APP),
    );

    expect(allowList.allowances).toEqual([ONE_SCREEN]);
  });
});
