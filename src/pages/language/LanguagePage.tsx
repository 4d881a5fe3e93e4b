import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectPreferences, updatePreferences } from '../../entities/kiosk-settings';
import { getLanguageLabel, LANGUAGE_PREFERENCES } from '../../shared/i18n';
import type { PageProps } from '../../shared/navigation';
import { useAppSelector } from '../../shared/state';
import { AppText, CheckMark, Inset, Page, PressableRow, useSaveChanges } from '../../shared/ui';

export function LanguagePage({ navigation }: PageProps<'Language'>): ReactElement {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const selectedLanguage = useAppSelector(selectPreferences).language;

  return (
    <Page title={t('language.title')} onBack={navigation.goBack}>
      <View role="radiogroup" aria-label={t('language.title')}>
        {LANGUAGE_PREFERENCES.map(language => (
          <PressableRow
            key={language}
            role="radio"
            title={getLanguageLabel(t, language)}
            isChecked={language === selectedLanguage}
            leading={<CheckMark isChecked={language === selectedLanguage} isRound />}
            onPress={() => void saveChanges(updatePreferences({ language }))}
          />
        ))}
      </View>
      <Inset>
        <AppText variant="detail" tone="secondaryText">
          {t('language.note')}
        </AppText>
      </Inset>
    </Page>
  );
}
