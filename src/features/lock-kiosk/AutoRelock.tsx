import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  selectDrafts,
  selectHasUnsavedEdits,
  selectRelockTimeoutMs,
} from '../../entities/kiosk-settings';
import { useAppDispatch, useAppSelector } from '../../shared/state';
import { relockKiosk } from './lockKiosk';
import { RelockCountdown } from './RelockCountdown';
import { useIdleTimeout } from './useIdleTimeout';

/** True while an expired timeout would show the countdown, which can ask for the PIN. */
export function selectCanRelockAskForPin(state: RootState): boolean {
  return selectRelockTimeoutMs(state) !== null && selectHasUnsavedEdits(state);
}

/** Locks the kiosk after the chosen time without activity in `children`. */
export function AutoRelock({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useContext(NavigationContainerRefContext);
  const drafts = useAppSelector(selectDrafts);
  const timeoutMs = useAppSelector(selectRelockTimeoutMs);
  const { expiry, isVisible, recordActivity, restartTimeout } = useIdleTimeout(timeoutMs);
  const hasUnsavedEdits = useAppSelector(selectHasUnsavedEdits);

  // TalkBack and keyboards produce no touches, so edits and navigation count as activity too.
  useEffect(recordActivity, [drafts, recordActivity]);
  useEffect(() => navigation?.addListener('state', recordActivity), [navigation, recordActivity]);

  useEffect(() => {
    if (expiry !== null && !hasUnsavedEdits) {
      void dispatch(relockKiosk());
    }
  }, [dispatch, expiry, hasUnsavedEdits]);

  function observeTouch(): boolean {
    recordActivity();
    return false;
  }

  return (
    <View style={styles.container} onStartShouldSetResponderCapture={observeTouch}>
      {children}
      {expiry !== null && hasUnsavedEdits && (
        <RelockCountdown
          isVisible={isVisible}
          // Someone else may hold the device by now.
          requiresPin={expiry === 'away'}
          onKeepEditing={restartTimeout}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
