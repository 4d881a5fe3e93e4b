import { useIsFocused, useNavigation, StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { selectIsLocked } from '../../entities/kiosk-settings';
import { useAppSelector } from '../../shared/state';

/**
 * Once the kiosk is unlocked, returns to Home and calls `openDestination`. This has to be an
 * effect, because the administrator's routes exist only after the render that follows the unlock.
 */
export function useUnlockEffect(openDestination: () => void): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isLocked = useAppSelector(selectIsLocked);
  const leaveScreen = useEffectEvent(() => {
    navigation.dispatch(StackActions.popToTop());
    openDestination();
  });

  useEffect(() => {
    if (isFocused && !isLocked) {
      leaveScreen();
    }
  }, [isFocused, isLocked]);
}
