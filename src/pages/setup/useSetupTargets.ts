import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshDeviceStatus } from '../../entities/device-status';
import { selectIsLocked } from '../../entities/kiosk-settings';
import { tryOperation, useAsyncAction } from '../../shared/lib';
import type { SetupTarget } from '../../shared/navigation';
import { useDependencies, useKioskEvent, type KioskNative } from '../../shared/platform';
import { syncEnforcement, useAppDispatch, useAppSelector } from '../../shared/state';
import { useToast } from '../../shared/ui';

const NATIVE_CALLS = {
  home: 'requestHomeRole',
  admin: 'requestAdmin',
  usage: 'openUsageAccess',
  overlay: 'openOverlaySettings',
  battery: 'openBatterySettings',
  appInfo: 'openAppInfo',
} satisfies Record<SetupTarget, keyof KioskNative>;

export interface SetupTargets {
  /** While LOCKED this asks for the PIN first. */
  openTarget: (target: SetupTarget) => void;
  /** The screens that the user has come back from, or that could not be opened. */
  triedTargets: SetupTarget[];
}

export function useSetupTargets(initialTarget: SetupTarget | undefined): SetupTargets {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { kioskNative } = useDependencies();
  const isLocked = useAppSelector(selectIsLocked);
  const openedTarget = useRef<SetupTarget | null>(null);
  const [triedTargets, setTriedTargets] = useState<SetupTarget[]>([]);

  async function markOpenedTargetTried(): Promise<void> {
    const target = openedTarget.current;
    openedTarget.current = null;
    if (target !== null) {
      // Without the fresh status, help for a refused permission would flash after a granted one.
      await dispatch(refreshDeviceStatus());
      setTriedTargets(targets => [...targets, target]);
    }
  }

  const open = useAsyncAction(async (target: SetupTarget) => {
    if (isLocked) {
      navigation.navigate('PinPad', { setupTarget: target });
      return;
    }
    // Just after an unlock, the watcher could still block the system screen.
    await dispatch(syncEnforcement());
    openedTarget.current = target;
    const callName = NATIVE_CALLS[target];
    if (!(await tryOperation(callName, () => kioskNative[callName]()))) {
      showToast('error', t('errors.screenFailed'));
      await markOpenedTargetTried();
    }
  });

  useKioskEvent('visibilityChanged', ({ isVisible }) => {
    if (isVisible) {
      void markOpenedTargetTried();
    }
  });

  const openInitialTarget = useEffectEvent(open.run);
  useEffect(() => {
    if (initialTarget) {
      openInitialTarget(initialTarget);
    }
  }, [initialTarget]);

  return { openTarget: open.run, triedTargets };
}
