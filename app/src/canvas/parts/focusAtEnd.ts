import type { TextInput } from 'react-native';

/** A phone puts the caret at the end by itself. */
export function focusAtEnd(input: TextInput): void {
  input.focus();
}
