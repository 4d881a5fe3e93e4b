import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { exportConfig, ImportConfigRow } from '../../features/transfer-config';
import { useAsyncAction } from '../../shared/lib';
import { useAppDispatch } from '../../shared/state';
import { LinkRow, SectionLabel, useToast } from '../../shared/ui';

export function ConfigSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const exportFile = useAsyncAction(async () => {
    const result = await dispatch(exportConfig());
    if (result === 'saved') {
      showToast('success', t('settings.exported'));
    } else if (result === 'failed') {
      showToast('error', t('settings.exportFailed'));
    }
  });

  return (
    <>
      <SectionLabel text={t('settings.sections.config')} />
      <LinkRow
        glyph="export"
        title={t('settings.export')}
        detail={t('settings.exportDetail')}
        onPress={exportFile.run}
      />
      <ImportConfigRow />
    </>
  );
}
