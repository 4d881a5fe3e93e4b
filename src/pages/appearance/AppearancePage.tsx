import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectPreferences, TILE_SIZES, updatePreferences } from '../../entities/kiosk-settings';
import type { PageProps } from '../../shared/navigation';
import { useAppSelector } from '../../shared/state';
import { THEME_IDS } from '../../shared/theme';
import {
  Inset,
  LinkRow,
  Page,
  SectionLabel,
  SegmentedControl,
  useSaveChanges,
} from '../../shared/ui';
import { HomeTitleDialog } from './HomeTitleDialog';
import { ThemeSwatch } from './ThemeSwatch';

export function AppearancePage({ navigation }: PageProps<'Appearance'>): ReactElement {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const { theme, tileSize, homeTitle } = useAppSelector(selectPreferences);
  const [isEditingTitle, setIsEditingTitle] = useState(false);

  return (
    <Page title={t('appearance.title')} onBack={navigation.goBack}>
      <LinkRow
        glyph="home"
        title={t('appearance.homeTitle')}
        detail={homeTitle || t('common.none')}
        onPress={() => setIsEditingTitle(true)}
      />

      <SectionLabel text={t('appearance.tileSize')} />
      <Inset>
        <SegmentedControl
          label={t('appearance.tileSize')}
          values={TILE_SIZES}
          selectedValue={tileSize}
          getLabel={size => t(`appearance.tileSizes.${size}`)}
          onSelect={size => void saveChanges(updatePreferences({ tileSize: size }))}
        />
      </Inset>

      <SectionLabel text={t('appearance.theme')} />
      <Inset>
        <View role="radiogroup" aria-label={t('appearance.theme')} style={styles.swatches}>
          {THEME_IDS.map(themeId => (
            <ThemeSwatch
              key={themeId}
              themeId={themeId}
              isSelected={themeId === theme}
              onSelect={() => void saveChanges(updatePreferences({ theme: themeId }))}
            />
          ))}
        </View>
      </Inset>

      {isEditingTitle && <HomeTitleDialog onDismiss={() => setIsEditingTitle(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
