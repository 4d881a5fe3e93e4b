import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinConfirmationForm } from '../../entities/pin';
import { useAppDispatch } from '../../shared/state';
import { ActionButton, Countdown, Dialog } from '../../shared/ui';
import { relockKiosk } from './lockKiosk';

const COUNTDOWN_SECONDS = 30;

interface Props {
  /** The countdown runs only while Pinfold is on the screen. */
  isVisible: boolean;
  requiresPin: boolean;
  onKeepEditing: () => void;
}

export function RelockCountdown({ isVisible, requiresPin, onKeepEditing }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [secondsLeft, setSecondsLeft] = useState(COUNTDOWN_SECONDS);

  useEffect(() => {
    if (secondsLeft === 0) {
      void dispatch(relockKiosk());
    }
    if (secondsLeft === 0 || !isVisible) {
      return undefined;
    }
    const timer = setTimeout(() => setSecondsLeft(secondsLeft - 1), 1000);
    return () => clearTimeout(timer);
  }, [dispatch, isVisible, secondsLeft]);

  return (
    <Dialog
      title={t('relock.countdownTitle')}
      message={t('relock.countdownMessage')}
      dismissLabel={t('relock.lockNow')}
      onDismiss={() => void dispatch(relockKiosk())}
    >
      <Countdown seconds={secondsLeft} />
      {requiresPin ? (
        <PinConfirmationForm submitLabel={t('common.keepEditing')} onConfirmed={onKeepEditing} />
      ) : (
        <ActionButton label={t('common.keepEditing')} onPress={onKeepEditing} />
      )}
    </Dialog>
  );
}
