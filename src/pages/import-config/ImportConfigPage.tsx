import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  applyConfig,
  hasConfigChanges,
  pickConfig,
  type ConfigError,
  type ConfigReview,
} from '../../features/transfer-config';
import { useAsyncAction } from '../../shared/lib';
import { useClosePage, type PageProps } from '../../shared/navigation';
import { useAppDispatch } from '../../shared/state';
import { ActionButton, LoadingMessage, Page, StatusMessage, useToast } from '../../shared/ui';
import { ChangeList } from './ChangeList';

export function ImportConfigPage({ navigation }: PageProps<'ImportConfig'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closePage = useClosePage();
  const showToast = useToast();
  const [file, setFile] = useState<{ review: ConfigReview } | { error: ConfigError } | null>(null);

  const pickFile = useAsyncAction(async () => {
    const pick = await dispatch(pickConfig());
    if (pick === 'cancelled') {
      closePage();
    } else {
      setFile(pick);
    }
  });
  const pickFirstFile = useEffectEvent(pickFile.run);
  useEffect(() => pickFirstFile(), []);

  const apply = useAsyncAction(async ({ config }: ConfigReview) => {
    if (await dispatch(applyConfig(config))) {
      showToast('success', t('importConfig.imported'));
      closePage();
    } else {
      showToast('error', t('errors.saveFailed'));
    }
  });

  const pageProps = { title: t('importConfig.title'), onBack: navigation.goBack };
  const pickButton = (
    <ActionButton label={t('importConfig.chooseAnother')} onPress={pickFile.run} />
  );

  if (file === null || pickFile.isRunning) {
    return (
      <Page {...pageProps}>
        <LoadingMessage label={t('importConfig.waiting')} />
      </Page>
    );
  }
  if ('error' in file) {
    return (
      <Page {...pageProps} footer={pickButton}>
        <StatusMessage
          glyph="fileError"
          glyphTone="errorText"
          title={t('importConfig.failed')}
          message={t(`importConfig.errors.${file.error.cause}`, { replace: file.error.details })}
        />
      </Page>
    );
  }
  const applyButton = (
    <ActionButton
      label={t('importConfig.apply')}
      onPress={() => apply.run(file.review)}
      isBusy={apply.isRunning}
    />
  );
  return (
    <Page
      {...pageProps}
      footer={hasConfigChanges(file.review.changes) ? applyButton : pickButton}
      isScrollable={false}
    >
      <ChangeList review={file.review} />
    </Page>
  );
}
