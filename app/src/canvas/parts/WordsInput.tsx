import { useState, type ReactElement } from 'react';
import { useEditor } from '../context';
import { CardInput, type CardInputProps } from './CardInput';

/** Edits a section's title or an arrow's label, saving as it goes. */
export function WordsInput({
  initial,
  ...props
}: Omit<CardInputProps, 'value'> & { initial: string }): ReactElement {
  const { typing } = useEditor();
  const [text, setText] = useState(initial);
  return (
    <CardInput
      hasCaret
      placeholder={props.label}
      enterKeyHint="done"
      {...props}
      value={text}
      onEnter={() => typing.stop()}
      onChangeText={typed => typing.changeWords(typed) && setText(typed)}
    />
  );
}
