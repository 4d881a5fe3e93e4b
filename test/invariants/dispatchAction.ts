import type { FakeDevice } from '../../dev/device';
import type { AppStore } from '../../src/app/store';
import { setAllowedApps } from '../../src/entities/allowed-app';
import { confirmPin } from '../../src/entities/pin';
import { changePin, resetPin } from '../../src/features/change-pin';
import { runExitStep } from '../../src/features/exit-kiosk';
import { lockKiosk, relockKiosk } from '../../src/features/lock-kiosk';
import { saveRecoveryCode } from '../../src/features/save-recovery-code';
import { unlockWithPin, unlockWithRecoveryCode } from '../../src/features/unlock-kiosk';
import { saveChanges } from '../../src/shared/state';
import type { Action } from './steps';

/** Does what the screen for `action` does. */
export function dispatchAction(
  { dispatch }: AppStore,
  device: FakeDevice,
  action: Action,
): Promise<unknown> {
  switch (action.type) {
    case 'enterPin':
      return dispatch(unlockWithPin(action.secret));
    case 'confirmPin':
      return dispatch(confirmPin(action.secret));
    case 'enterCode':
      return dispatch(unlockWithRecoveryCode(action.secret));
    case 'changePin':
      return dispatch(changePin(action.secret, action.newPin));
    case 'resetPin':
      return dispatch(resetPin(action.newPin));
    case 'saveCode':
      return dispatch(saveRecoveryCode(action.code));
    case 'saveApps': {
      const apps = action.packageNames.map(packageName => ({ packageName, label: packageName }));
      return dispatch(saveChanges(setAllowedApps({ apps, epochMs: 0 })));
    }
    case 'lock':
      return dispatch(lockKiosk());
    case 'relock':
      return dispatch(relockKiosk());
    case 'exit':
      return dispatch(runExitStep('openHomeSettings'));
    case 'resume':
      device.leaveApp();
      device.returnToApp();
      return Promise.resolve();
  }
}
