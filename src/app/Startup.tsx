import { useEffect, useState, type ReactElement } from 'react';
import { relockKiosk } from '../features/lock-kiosk';
import { FailurePage } from '../pages/failure';
import { tryOperation } from '../shared/lib';
import { useDependencies } from '../shared/platform';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { connectToDevice, loadKiosk, type AppStore } from './store';

/** Shows no screen, and leaves the watcher as it is, until the stored state has been read. */
export function Startup({ store }: { store: AppStore }): ReactElement | null {
  const { kioskNative } = useDependencies();
  const [phase, setPhase] = useState<'loading' | 'failed' | 'ready'>('loading');

  useEffect(() => {
    if (phase === 'loading') {
      void tryOperation('loadKiosk', () => store.dispatch(loadKiosk())).then(isLoaded =>
        setPhase(isLoaded ? 'ready' : 'failed'),
      );
    }
    return phase === 'ready' ? connectToDevice(store, kioskNative) : undefined;
  }, [kioskNative, phase, store]);

  if (phase === 'loading') {
    // The window's own background shows meanwhile, in the saved theme's color.
    return null;
  }
  if (phase === 'failed') {
    return <FailurePage cause="startup" onRetry={() => setPhase('loading')} />;
  }
  // An error unmounts the timer of automatic relock, so a pending relock happens at once.
  return (
    <ErrorBoundary onError={() => void store.dispatch(relockKiosk())}>
      <RootNavigator />
    </ErrorBoundary>
  );
}
