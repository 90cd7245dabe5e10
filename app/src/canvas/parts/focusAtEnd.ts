import type { TextInput } from 'react-native';

/** A phone puts the caret at the end, or selects the text, by itself. */
export const focusAtEnd: (input: TextInput, selectsAll?: boolean) => void = input => input.focus();
