import type { ReactElement } from 'react';
import { Platform, type TextStyle } from 'react-native';
import { TextField, type TextFieldProps } from '../../components/TextField';

// A browser fills a password field with the owner's saved password, whatever `autocomplete` says.
const HIDDEN =
  Platform.OS === 'web'
    ? { style: { WebkitTextSecurity: 'disc' } as TextStyle }
    : { secureTextEntry: true };

/** For a secret that has to be typed, since whoever holds the device may be the client. */
export function SecretField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      autoComplete="off"
      importantForAutofill="no"
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      {...HIDDEN}
      {...props}
    />
  );
}
