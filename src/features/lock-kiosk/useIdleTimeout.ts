import { useCallback, useEffect, useRef, useState } from 'react';
import { useDependencies, useKioskEvent } from '../../shared/platform';

/** `away`: the deadline passed, or was left pending, while Pinfold was not on the screen. */
export type IdleExpiry = 'onScreen' | 'away';

interface IdleTimeout {
  expiry: IdleExpiry | null;
  isVisible: boolean;
  /** Moves the deadline, unless it has already passed. */
  recordActivity: () => void;
  restartTimeout: () => void;
}

/** Measures inactivity in monotonic time. A null `timeoutMs` turns it off. */
export function useIdleTimeout(timeoutMs: number | null): IdleTimeout {
  const { clock } = useDependencies();
  const deadlineMs = useRef(Infinity);
  const [expiry, setExpiry] = useState<IdleExpiry | null>(null);
  const [isVisible, setIsVisible] = useState(true);

  const getRemainingMs = useCallback(
    () => deadlineMs.current - clock.getMonotonicTime().elapsedMs,
    [clock],
  );

  const restartTimeout = useCallback(() => {
    deadlineMs.current = clock.getMonotonicTime().elapsedMs + (timeoutMs ?? Infinity);
    setExpiry(null);
  }, [clock, timeoutMs]);

  const recordActivity = useCallback(() => {
    if (timeoutMs !== null && getRemainingMs() > 0) {
      restartTimeout();
    }
  }, [getRemainingMs, restartTimeout, timeoutMs]);

  useEffect(restartTimeout, [restartTimeout]);

  useKioskEvent('visibilityChanged', event => {
    setIsVisible(event.isVisible);
    if (event.isVisible && getRemainingMs() <= 0) {
      setExpiry('away');
    }
  });

  useEffect(() => {
    if (timeoutMs === null || !isVisible || expiry !== null) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout>;
    function checkDeadline(): void {
      const remainingMs = getRemainingMs();
      if (remainingMs > 0) {
        timer = setTimeout(checkDeadline, remainingMs);
      } else {
        setExpiry('onScreen');
      }
    }
    checkDeadline();
    return () => clearTimeout(timer);
  }, [expiry, getRemainingMs, isVisible, timeoutMs]);

  return { expiry: timeoutMs === null ? null : expiry, isVisible, recordActivity, restartTimeout };
}
