import { useEffect, useReducer } from 'react';
import { useDependencies } from '../../shared/platform';
import { useAppDispatch, useAppSelector } from '../../shared/state';
import { getRemainingLockoutMs } from './lockout';
import { clearExpiredLockout } from './verifySecret';

/** Returns the whole seconds left in the lockout, or 0, and re-renders as they count down. */
export function useLockoutSeconds(): number {
  const dispatch = useAppDispatch();
  const { clock } = useDependencies();
  const pin = useAppSelector(state => state.pin);
  const [tickCount, advanceTick] = useReducer((count: number) => count + 1, 0);
  const remainingMs = getRemainingLockoutMs(pin, clock.getMonotonicTime());

  useEffect(() => {
    if (remainingMs === 0) {
      void dispatch(clearExpiredLockout());
      return undefined;
    }
    const timer = setTimeout(advanceTick, remainingMs % 1000 || 1000);
    return () => clearTimeout(timer);
  }, [dispatch, remainingMs, tickCount]);

  return Math.ceil(remainingMs / 1000);
}
