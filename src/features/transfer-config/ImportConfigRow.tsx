import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../shared/ui';

export function ImportConfigRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      glyph="import"
      title={t('settings.import')}
      detail={t('settings.importDetail')}
      onPress={() => navigation.navigate('ImportConfig')}
    />
  );
}
