import type { TextInput } from 'react-native';

export function focusAtEnd(input: TextInput): void {
  const field = input as unknown as HTMLTextAreaElement;
  field.focus();
  field.setSelectionRange(field.value.length, field.value.length);
}
