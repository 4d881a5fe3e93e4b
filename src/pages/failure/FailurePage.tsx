import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmergencyCallButton } from '../../features/call-emergency';
import { ActionButton, AppText, Glyph, PromptPage } from '../../shared/ui';

interface Props {
  cause: 'startup' | 'render';
  onRetry: () => void;
}

/** Changes neither the mode nor the watcher, so a locked kiosk stays locked behind it. */
export function FailurePage({ cause, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PromptPage
      message={
        <>
          <Glyph name="caution" size={84} tone="warningText" />
          <AppText role="heading" aria-live="assertive" variant="title" isCentered>
            {t(`failure.${cause}.title`)}
          </AppText>
          <AppText tone="secondaryText" isCentered>
            {t(`failure.${cause}.message`)}
          </AppText>
        </>
      }
      controls={<ActionButton label={t('common.retry')} onPress={onRetry} />}
      footer={<EmergencyCallButton />}
    />
  );
}
