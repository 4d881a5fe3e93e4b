import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  addAllowance,
  getAllowanceScope,
  selectAllowances,
  selectAllowedPackageNames,
  type Allowance,
} from '../../entities/allowed-app';
import { selectFeaturePackages } from '../../entities/device-feature';
import { selectDeviceStatus } from '../../entities/device-status';
import { AppIcon, useAppLabel } from '../../entities/installed-app';
import {
  CLASS_NAME_PATTERN,
  isBrowserTabClass,
  isProtectedPackage,
} from '../../shared/android-packages';
import { formatDateTime } from '../../shared/i18n';
import { useAppSelector } from '../../shared/state';
import { SIDE_MARGIN } from '../../shared/theme';
import { ActionButton, ActionRow, AppText, ListRow, Tag, useSaveChanges } from '../../shared/ui';
import type { BlockGroup } from './groupBlocks';

interface AllowRowProps {
  allowance: Allowance;
  isAllowed: boolean;
}

function AllowRow({ allowance, isAllowed }: AllowRowProps): ReactElement {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const scope = getAllowanceScope(t, allowance.className);
  const action = isAllowed ? (
    <Tag text={t('blocked.allowed')} tone="foreground" />
  ) : (
    <ActionButton
      variant="compact"
      label={t('blocked.allow')}
      accessibleLabel={t('blocked.allowScope', { label: allowance.label, scope })}
      onPress={() => void saveChanges(addAllowance(allowance))}
    />
  );
  return (
    <ActionRow action={action}>
      <AppText variant="detail" style={styles.scope}>
        {scope}
      </AppText>
    </ActionRow>
  );
}

export function BlockGroupRows({ group }: { group: BlockGroup }): ReactElement {
  const { packageName, blockCount, lastTimestamp } = group;
  const { t, i18n } = useTranslation();
  const label = useAppLabel(packageName);
  const { uses24HourClock } = useAppSelector(selectDeviceStatus);
  const isSettingsApp = useAppSelector(state =>
    selectFeaturePackages(state, 'settings').includes(packageName),
  );
  const isBrowser = useAppSelector(state =>
    selectFeaturePackages(state, 'browser').includes(packageName),
  );
  const hasTile = useAppSelector(selectAllowedPackageNames).includes(packageName);
  const allowedClassNames = useAppSelector(selectAllowances)
    .filter(allowance => allowance.packageName === packageName)
    .map(allowance => allowance.className);

  const classNames = group.classNames.filter(className => CLASS_NAME_PATTERN.test(className));
  const isAppAllowed = hasTile || allowedClassNames.includes(null);
  const time = formatDateTime(lastTimestamp, i18n.language, uses24HourClock);

  return (
    <View>
      <ListRow
        title={label}
        detail={t('blocked.summary', { count: blockCount, time })}
        leading={<AppIcon packageName={packageName} />}
      />
      {isProtectedPackage(packageName) || isSettingsApp ? (
        <AppText variant="detail" tone="secondaryText" style={styles.options}>
          {t('blocked.protected')}
        </AppText>
      ) : (
        <View style={styles.options}>
          {(isBrowser || classNames.some(isBrowserTabClass)) && (
            <AppText variant="detail" tone="warningText">
              {t('blocked.browserWarning')}
            </AppText>
          )}
          {[null, ...classNames].map(className => (
            <AllowRow
              key={className}
              allowance={{ packageName, label, className }}
              isAllowed={isAppAllowed || allowedClassNames.includes(className)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Lines up with the app's label, after its icon.
  options: { gap: 8, paddingLeft: SIDE_MARGIN + 52, paddingRight: SIDE_MARGIN, paddingBottom: 12 },
  scope: { marginRight: 8 },
});
