import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getAllowanceKey,
  getAllowanceScope,
  removeAllowance,
  selectAllowances,
} from '../../entities/allowed-app';
import { AppIcon } from '../../entities/installed-app';
import { useAppSelector } from '../../shared/state';
import { GlyphButton, ListRow, SectionLabel, useSaveChanges } from '../../shared/ui';

export function AllowanceList(): ReactElement | null {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const allowances = useAppSelector(selectAllowances);

  if (allowances.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel text={t('blocked.allowancesSection')} />
      {allowances.map(allowance => {
        const { packageName, label, className } = allowance;
        const scope = getAllowanceScope(t, className);
        return (
          <ListRow
            key={getAllowanceKey(allowance)}
            title={label}
            detail={scope}
            leading={<AppIcon packageName={packageName} />}
            trailing={
              <GlyphButton
                glyph="close"
                label={t('blocked.remove', { label, scope })}
                onPress={() => void saveChanges(removeAllowance(allowance))}
              />
            }
          />
        );
      })}
    </>
  );
}
