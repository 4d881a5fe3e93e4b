import { useRef, useState } from 'react';
import { logError } from './logError';

interface AsyncAction<Args extends unknown[]> {
  run: (...args: Args) => void;
  isRunning: boolean;
}

/** Wraps a press handler so that a second press is ignored until the first has settled. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): AsyncAction<Args> {
  const [isRunning, setIsRunning] = useState(false);
  // State updates after the render, which is too late for the second tap of a double tap.
  const isRunningRef = useRef(false);

  function run(...args: Args): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    action(...args)
      .catch((error: unknown) => logError('useAsyncAction', error))
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
