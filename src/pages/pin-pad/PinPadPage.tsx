import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getPinFailureMessage,
  MIN_PIN_LENGTH,
  useLockoutSeconds,
  type VerificationFailure,
} from '../../entities/pin';
import { EmergencyCallButton } from '../../features/call-emergency';
import { unlockWithPin, useUnlockEffect } from '../../features/unlock-kiosk';
import { useAsyncAction } from '../../shared/lib';
import type { PageProps } from '../../shared/navigation';
import { useDependencies } from '../../shared/platform';
import { useAppDispatch } from '../../shared/state';
import {
  AppText,
  Countdown,
  Glyph,
  PromptPage,
  TextButton,
  useWindowLayout,
} from '../../shared/ui';
import { createPinEntry } from './createPinEntry';
import { Keypad } from './Keypad';
import { PinDots } from './PinDots';
import { useLongAbsenceEffect } from './useLongAbsenceEffect';

export function PinPadPage({ navigation, route }: PageProps<'PinPad'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useDependencies();
  const { isTall, isShortLandscape } = useWindowLayout();
  const lockoutSeconds = useLockoutSeconds();
  const [entry] = useState(createPinEntry);
  const [failure, setFailure] = useState<VerificationFailure | 'tooShort' | null>(null);
  const [rejectionCount, setRejectionCount] = useState(0);
  const isLockedOut = lockoutSeconds > 0;

  useUnlockEffect(() => {
    if (route.params) {
      navigation.navigate('Setup', { initialTarget: route.params.setupTarget });
    } else {
      navigation.navigate('Settings');
    }
  });

  useLongAbsenceEffect(entry.clearPin);

  const submit = useAsyncAction(async () => {
    const pin = entry.getPin();
    if (pin.length < MIN_PIN_LENGTH) {
      // An empty entry is the second tap of a double tap, and must not hide the first tap's result.
      setFailure(previous => (pin === '' && previous !== null ? previous : 'tooShort'));
      return;
    }
    const verification = await dispatch(unlockWithPin(pin));
    if (verification.status !== 'correct') {
      entry.clearPin();
      setFailure(verification);
      setRejectionCount(count => count + 1);
      haptics.signalError();
    }
  });

  const errorText =
    failure === 'tooShort' ? t('pin.errors.tooShort') : getPinFailureMessage(t, failure, 0);

  const links = (
    <View style={styles.links}>
      <TextButton label={t('common.cancel')} onPress={navigation.goBack} />
      <TextButton label={t('forgotPin.title')} onPress={() => navigation.navigate('ForgotPin')} />
    </View>
  );

  const message = (
    <>
      {isTall && <Glyph name={isLockedOut ? 'stopwatch' : 'padlock'} size={64} />}
      <AppText role="heading" variant="title" isCentered>
        {isLockedOut ? t('pinPad.waitTitle') : t('pinPad.title')}
      </AppText>
      {isLockedOut ? (
        <Countdown seconds={lockoutSeconds} />
      ) : (
        <PinDots entry={entry} rejectionCount={rejectionCount} />
      )}
      <AppText
        aria-live="polite"
        tone={isLockedOut ? 'secondaryText' : 'errorText'}
        isCentered
        style={styles.note}
      >
        {isLockedOut ? t('pinPad.tooManyAttempts') : errorText}
      </AppText>
      {isShortLandscape && links}
    </>
  );

  const controls = (
    <>
      <Keypad
        isDisabled={isLockedOut}
        onDigit={entry.appendDigit}
        onDelete={entry.deleteDigit}
        onConfirm={submit.run}
      />
      {!isShortLandscape && links}
    </>
  );

  return <PromptPage message={message} controls={controls} footer={<EmergencyCallButton />} />;
}

const styles = StyleSheet.create({
  // Reserves a line, so that the keys do not move when an error appears.
  note: { minHeight: 22 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
