import type { TFunction } from 'i18next';
import { formatCountdown } from '../../shared/i18n';
import type { VerificationFailure } from './verifySecret';

/** Returns the error to show beside a PIN input. A running lockout takes precedence. */
export function getPinFailureMessage(
  t: TFunction,
  failure: VerificationFailure | null,
  lockoutSeconds: number,
): string | undefined {
  if (lockoutSeconds > 0) {
    return t('pin.lockedOut', { time: formatCountdown(lockoutSeconds) });
  }
  if (failure?.status === 'wrong') {
    return t('pin.wrong', { count: failure.remainingAttempts });
  }
  return failure?.status === 'keychainUnavailable' ? t('pin.keychainUnavailable') : undefined;
}
