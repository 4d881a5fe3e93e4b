import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../entities/installed-app';
import { launchApp } from '../../features/launch-app';
import { useAsyncAction } from '../../shared/lib';
import { useAppDispatch } from '../../shared/state';
import { CORNER_RADIUS } from '../../shared/theme';
import { AppText, FlatPressable, useToast } from '../../shared/ui';

interface Props {
  packageName: string;
  label: string;
  showLabel: boolean;
  iconSize: number;
  width: number;
}

export const AppTile = memo(function AppTileView({
  packageName,
  label,
  showLabel,
  iconSize,
  width,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const launch = useAsyncAction(async () => {
    if (!(await dispatch(launchApp(packageName)))) {
      showToast('error', t('home.launchFailed', { label }));
    }
  });

  return (
    <FlatPressable aria-label={label} onPress={launch.run} style={[styles.tile, { width }]}>
      <AppIcon packageName={packageName} size={iconSize} />
      {showLabel && (
        <AppText variant="caption" numberOfLines={2} isCentered>
          {label}
        </AppText>
      )}
    </FlatPressable>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 8, paddingVertical: 12, borderRadius: CORNER_RADIUS },
});
