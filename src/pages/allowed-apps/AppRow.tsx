import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectAllowances } from '../../entities/allowed-app';
import { selectFeatures } from '../../entities/device-feature';
import { AppIcon } from '../../entities/installed-app';
import { toggleDraftEntry } from '../../entities/kiosk-settings';
import { useAppDispatch, useAppSelector } from '../../shared/state';
import { Tag, ToggleRow } from '../../shared/ui';
import { isAllowedInDraft, type AppEntry } from './appEntries';
import { selectDraft } from './selectDraft';

function selectOpensWithoutTile(state: RootState, packageName: string): boolean {
  return (
    selectFeatures(state).some(
      ({ allowed, packages }) => allowed && packages.includes(packageName),
    ) ||
    selectAllowances(state).some(row => row.packageName === packageName && row.className === null)
  );
}

export const AppRow = memo(function AppRowView({ entry }: { entry: AppEntry }): ReactElement {
  const { packageName, label, isMissing } = entry;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isAllowed = useAppSelector(state => isAllowedInDraft(entry, selectDraft(state)));
  const opensWithoutTile = useAppSelector(state => selectOpensWithoutTile(state, packageName));
  const installedTag = opensWithoutTile && !isAllowed ? t('allowedApps.noTile') : undefined;
  const tagText = isMissing ? t('allowedApps.missing') : installedTag;

  return (
    <ToggleRow
      title={label}
      detail={packageName}
      hint={tagText}
      isTruncated
      leading={<AppIcon packageName={packageName} />}
      tag={tagText && <Tag text={tagText} />}
      isChecked={isAllowed}
      onPress={() =>
        dispatch(
          toggleDraftEntry({ draftName: 'allowedApps', key: packageName, value: !isAllowed }),
        )
      }
    />
  );
});
