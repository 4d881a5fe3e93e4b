import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon, useAppLabel } from '../../entities/installed-app';
import { EmergencyCallButton } from '../../features/call-emergency';
import { tryOperation } from '../../shared/lib';
import type { PageProps } from '../../shared/navigation';
import { useDependencies } from '../../shared/platform';
import { CORNER_RADIUS, useColors } from '../../shared/theme';
import { ActionButton, AppText, Glyph, PromptPage, useWindowLayout } from '../../shared/ui';
import { RestartAppButton } from './RestartAppButton';

export function BlockPage({ navigation, route }: PageProps<'Block'>): ReactElement {
  const { packageName, hostPackageName, isStillVisible } = route.params;
  const { t } = useTranslation();
  const colors = useColors();
  const { isTall } = useWindowLayout();
  const { kioskNative } = useDependencies();
  const label = useAppLabel(packageName);

  function returnHome(): void {
    navigation.popTo('Home');
    void tryOperation('bringHome', () => kioskNative.bringHome());
  }

  const message = (
    <>
      <Glyph name="stop" size={isTall ? 106 : 64} tone="errorText" />
      <AppText role="heading" aria-live="assertive" variant="title" isCentered>
        {t('block.title')}
      </AppText>
      <View style={[styles.app, { backgroundColor: colors.surface }]}>
        <AppIcon packageName={packageName} size={32} />
        <AppText variant="rowTitle" numberOfLines={2}>
          {label}
        </AppText>
      </View>
      {isStillVisible && (
        <AppText aria-live="polite" tone="secondaryText" isCentered>
          {t('block.stillVisible')}
        </AppText>
      )}
    </>
  );

  const controls = (
    <>
      <ActionButton label={t('block.backToHome')} onPress={returnHome} />
      <ActionButton
        label={t('block.unlock')}
        variant="secondary"
        onPress={() => navigation.navigate('PinPad')}
      />
      {hostPackageName !== null && <RestartAppButton packageName={hostPackageName} />}
    </>
  );

  return <PromptPage message={message} controls={controls} footer={<EmergencyCallButton />} />;
}

const styles = StyleSheet.create({
  app: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    paddingRight: 16,
    borderRadius: CORNER_RADIUS,
  },
});
