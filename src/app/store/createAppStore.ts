import { configureStore, type Store } from '@reduxjs/toolkit';
import { createTaskQueue } from '../../shared/lib';
import type { Dependencies } from '../../shared/platform';
import type { ThunkServices } from '../../shared/state';
import { createEnforcementSync } from './createEnforcementSync';
import { createStateWriter } from './createStateWriter';
import { reduceState } from './rootReducer';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(dependencies: Dependencies): AppStore {
  // The services need the store and the store needs the services, so these resolve on first call.
  const services: ThunkServices = {
    ...dependencies,
    enqueuePinTask: createTaskQueue(),
    saveAdminActions: actions => stateWriter.saveAdminActions(actions),
    applyActions: actions => stateWriter.applyActions(actions),
    markStateWritten: () => stateWriter.markStateWritten(),
    syncEnforcement: () => syncEnforcement(),
  };
  const store = configureStore({
    reducer: reduceState,
    // The state holds the recovery code's hash, which no tool may receive.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk every installed app on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const stateWriter = createStateWriter(store, dependencies);
  const syncEnforcement = createEnforcementSync(store, dependencies.kioskNative);
  return store;
}
