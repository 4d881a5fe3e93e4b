import { useRef } from 'react';
import { useDependencies, useKioskEvent } from '../../shared/platform';

/** A block also pauses Pinfold, for far less than this, and must not interrupt PIN entry. */
const MIN_ABSENCE_MS = 10_000;

/** Calls `onReturn` when Pinfold resumes after long enough for someone else to hold the device. */
export function useLongAbsenceEffect(onReturn: () => void): void {
  const { clock } = useDependencies();
  const pauseElapsedMs = useRef(Infinity);

  useKioskEvent('visibilityChanged', ({ isVisible }) => {
    const { elapsedMs } = clock.getMonotonicTime();
    if (isVisible && elapsedMs - pauseElapsedMs.current >= MIN_ABSENCE_MS) {
      onReturn();
    }
    pauseElapsedMs.current = isVisible ? Infinity : elapsedMs;
  });
}
