import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DependenciesContext, type Dependencies } from '../shared/platform';
import { ToastProvider } from '../shared/ui';
import { AppearanceProvider } from './AppearanceProvider';
import { Startup } from './Startup';
import { createAppStore } from './store';

export function App({ dependencies }: { dependencies: Dependencies }): ReactElement {
  const [store] = useState(() => createAppStore(dependencies));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DependenciesContext value={dependencies}>
          <StoreProvider store={store}>
            <AppearanceProvider>
              <ToastProvider>
                <Startup store={store} />
              </ToastProvider>
            </AppearanceProvider>
          </StoreProvider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
