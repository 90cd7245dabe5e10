import type { TextInput } from 'react-native';

/** `selectTextOnFocus` selects only after a pause here, which would swallow a quick first letter. */
export function focusAtEnd(input: TextInput, selectsAll?: boolean): void {
  const field = input as unknown as HTMLTextAreaElement;
  field.focus();
  field.setSelectionRange(selectsAll ? 0 : field.value.length, field.value.length);
}
