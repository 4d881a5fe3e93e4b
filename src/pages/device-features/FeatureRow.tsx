import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { DeviceFeature } from '../../entities/device-feature';
import { loadAppDetails } from '../../entities/installed-app';
import { useAppDispatch, useAppSelector } from '../../shared/state';
import { ToggleRow } from '../../shared/ui';

interface Props {
  feature: DeviceFeature;
  isAllowed: boolean;
  /** An empty `feature.packages` then does not mean that the device has no app for it. */
  hasRefreshFailed: boolean;
  onToggle: () => void;
}

export function FeatureRow({
  feature,
  isAllowed,
  hasRefreshFailed,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const labels = useAppSelector(
    state => feature.packages.map(name => state.installedApps.details[name]?.label ?? name),
    shallowEqual,
  );

  useEffect(() => {
    void dispatch(loadAppDetails(feature.packages));
  }, [dispatch, feature.packages]);

  const emptyDetail = hasRefreshFailed ? undefined : t('features.noApp');
  return (
    <ToggleRow
      glyph={feature.id}
      title={t(`features.names.${feature.id}`)}
      detail={
        labels.length > 0
          ? t('features.opens', { labels: [...new Set(labels)].join(', ') })
          : emptyDetail
      }
      isChecked={isAllowed}
      onPress={onToggle}
    />
  );
}
