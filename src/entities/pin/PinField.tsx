import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../shared/ui';

/** Has no length limit or filter, so that invalid input gets an error and is not altered. */
export function PinField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      secureTextEntry
      inputMode="numeric"
      autoComplete="off"
      importantForAutofill="no"
      {...props}
    />
  );
}
