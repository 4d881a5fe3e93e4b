import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectFeatures, setFeaturesAllowed, type FeatureId } from '../../entities/device-feature';
import { selectDrafts, toggleDraftEntry } from '../../entities/kiosk-settings';
import { refreshFeatures } from '../../features/refresh-features';
import { useAppDispatch, useAppSelector } from '../../shared/state';
import { ActionButton, AppText, Banner, Dialog, Inset } from '../../shared/ui';
import { EditorPage } from '../../widgets/editor-page';
import { FeatureRow } from './FeatureRow';

export function DeviceFeaturesPage(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const features = useAppSelector(selectFeatures);
  const draft = useAppSelector(selectDrafts).features ?? {};
  const [isConfirmingSettings, setIsConfirmingSettings] = useState(false);
  const [hasRefreshFailed, setHasRefreshFailed] = useState(false);

  const refreshPackages = useCallback(() => {
    void dispatch(refreshFeatures()).then(isRefreshed => setHasRefreshFailed(!isRefreshed));
  }, [dispatch]);
  useEffect(refreshPackages, [refreshPackages]);

  function setAllowed(featureId: FeatureId, isAllowed: boolean): void {
    setIsConfirmingSettings(false);
    dispatch(toggleDraftEntry({ draftName: 'features', key: featureId, value: isAllowed }));
  }

  function toggleFeature(featureId: FeatureId, isAllowed: boolean): void {
    if (featureId === 'settings' && !isAllowed) {
      setIsConfirmingSettings(true);
    } else {
      setAllowed(featureId, !isAllowed);
    }
  }

  return (
    <EditorPage
      title={t('features.title')}
      draftName="features"
      changeCount={Object.keys(draft).length}
      buildSaveActions={() => [setFeaturesAllowed(draft)]}
    >
      <Inset>
        <AppText tone="secondaryText">{t('features.intro')}</AppText>
        {hasRefreshFailed && (
          <Banner
            title={t('allowedApps.refreshFailed')}
            action={{ label: t('common.retry'), onPress: refreshPackages }}
          />
        )}
      </Inset>
      {features.map(feature => {
        const isAllowed = draft[feature.id] ?? feature.allowed;
        return (
          <FeatureRow
            key={feature.id}
            feature={feature}
            isAllowed={isAllowed}
            hasRefreshFailed={hasRefreshFailed}
            onToggle={() => toggleFeature(feature.id, isAllowed)}
          />
        );
      })}
      {isConfirmingSettings && (
        <Dialog
          title={t('features.settingsTitle')}
          message={t('features.settingsWarning')}
          onDismiss={() => setIsConfirmingSettings(false)}
        >
          <ActionButton
            variant="secondary"
            label={t('features.settingsConfirm')}
            onPress={() => setAllowed('settings', true)}
          />
        </Dialog>
      )}
    </EditorPage>
  );
}
