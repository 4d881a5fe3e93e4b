import { markUnlocked, setCanResetPin } from '../../entities/kiosk-settings';
import { verifyPin, verifyRecoveryCode, type Verification } from '../../entities/pin';
import type { AppThunk } from '../../shared/state';

function unlockIfCorrect(
  verifySecret: AppThunk<Verification>,
  canResetPin: boolean,
): AppThunk<Verification> {
  return (dispatch, _getState, { enqueuePinTask, applyActions }) =>
    enqueuePinTask(async () => {
      const verification = await dispatch(verifySecret);
      if (verification.status === 'correct') {
        await applyActions([setCanResetPin(canResetPin), markUnlocked()]);
      }
      return verification;
    });
}

export function unlockWithPin(pin: string): AppThunk<Verification> {
  return unlockIfCorrect(verifyPin(pin), false);
}

export function unlockWithRecoveryCode(code: string): AppThunk<Verification> {
  return unlockIfCorrect(verifyRecoveryCode(code), true);
}
