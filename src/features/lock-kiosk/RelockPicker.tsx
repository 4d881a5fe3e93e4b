import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AUTO_RELOCK_MINUTES,
  selectPreferences,
  updatePreferences,
} from '../../entities/kiosk-settings';
import { saveChanges, useAppDispatch, useAppSelector } from '../../shared/state';
import { ErrorText, SegmentedControl, Stack } from '../../shared/ui';

export function RelockPicker(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { autoRelockMinutes } = useAppSelector(selectPreferences);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function saveMinutes(minutes: typeof autoRelockMinutes): Promise<void> {
    const isSaved = await dispatch(saveChanges(updatePreferences({ autoRelockMinutes: minutes })));
    setHasSaveFailed(!isSaved);
  }

  return (
    <Stack gap={8}>
      <SegmentedControl
        label={t('relock.title')}
        values={AUTO_RELOCK_MINUTES}
        selectedValue={autoRelockMinutes}
        getLabel={minutes => (minutes === 0 ? t('common.off') : t('relock.minutes', { minutes }))}
        onSelect={minutes => void saveMinutes(minutes)}
      />
      {hasSaveFailed && <ErrorText text={t('errors.saveFailed')} />}
    </Stack>
  );
}
