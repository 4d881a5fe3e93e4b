import type { ReactElement } from 'react';
import { AppText } from './AppText';

/** An error inside a dialog or a form, announced by TalkBack. */
export function ErrorText({ text }: { text: string }): ReactElement {
  return (
    <AppText role="alert" aria-live="polite" variant="detail" tone="errorText">
      {text}
    </AppText>
  );
}
