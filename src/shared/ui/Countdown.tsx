import type { ReactElement } from 'react';
import { formatCountdown } from '../i18n';
import { AppText } from './AppText';

/** Announcing every second would keep TalkBack from reading anything else. */
const ANNOUNCEMENT_INTERVAL_SECONDS = 10;

export function Countdown({ seconds }: { seconds: number }): ReactElement {
  const isAnnounced = seconds % ANNOUNCEMENT_INTERVAL_SECONDS === 0;
  return (
    <AppText role="timer" aria-live={isAnnounced ? 'polite' : 'off'} variant="digits" isCentered>
      {formatCountdown(seconds)}
    </AppText>
  );
}
