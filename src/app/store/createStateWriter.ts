import type { Store, UnknownAction } from '@reduxjs/toolkit';
import { selectIsLocked } from '../../entities/kiosk-settings';
import { createTaskQueue, tryOperation } from '../../shared/lib';
import type { Dependencies } from '../../shared/platform';
import type { ThunkServices } from '../../shared/state';
import { reduceState } from './rootReducer';
import { pickStoredState, serializeStateFile } from './stateFile';

type StateWriter = Pick<ThunkServices, 'saveAdminActions' | 'applyActions' | 'markStateWritten'>;

/** Every change to stored state goes through here: one at a time, and written before it shows. */
export function createStateWriter(
  store: Store<RootState>,
  { stateStore, clock }: Dependencies,
): StateWriter {
  const enqueueWrite = createTaskQueue();
  let writtenJson: string | null = null;

  async function writeResultOf(actions: UnknownAction[]): Promise<boolean> {
    const nextState = actions.reduce(reduceState, store.getState());
    const json = JSON.stringify(pickStoredState(nextState));
    if (json === writtenJson) {
      return true;
    }
    const text = serializeStateFile(nextState, clock.getEpochMs());
    const isWritten = await tryOperation('writeStateFile', () => stateStore.write(text));
    if (isWritten) {
      writtenJson = json;
    }
    return isWritten;
  }

  return {
    markStateWritten() {
      writtenJson = JSON.stringify(pickStoredState(store.getState()));
    },
    saveAdminActions: actions =>
      enqueueWrite(async () => {
        const isSaved = !selectIsLocked(store.getState()) && (await writeResultOf(actions));
        if (isSaved) {
          actions.forEach(action => store.dispatch(action));
        }
        return isSaved;
      }),
    applyActions: actions =>
      enqueueWrite(async () => {
        const isWritten = await writeResultOf(actions);
        actions.forEach(action => store.dispatch(action));
        return isWritten;
      }),
  };
}
