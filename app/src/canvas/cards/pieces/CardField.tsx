import type { CardKindName } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useStartAlignment } from '../../../components/useStartAlignment';
import { CardInput, type CardInputProps } from '../../parts/CardInput';
import { CardText, CardWords } from '../../parts/CardWords';
import type { CardViewProps } from '../cardView';

export interface Part {
  name: string;
  isEditing: boolean;
  hasCaret: boolean;
  onFocus: () => void;
}

/** Ties a card's fields to its editing session. `first` gets the caret unless another was asked for. */
export function partsOf(
  { isEditing, field, onEdit }: Pick<CardViewProps<CardKindName>, 'isEditing' | 'field' | 'onEdit'>,
  first: string,
): (name: string) => Part {
  return name => ({
    name,
    isEditing,
    hasCaret: (field ?? first) === name,
    onFocus() {
      if (field !== name) onEdit(name);
    },
  });
}

export interface CardFieldProps extends Part, Omit<CardInputProps, keyof Part> {
  /** Shown in place of `value` while the card is not being edited. */
  shown?: string;
}

/** Words that become a field while their card is edited. They line up with the card's direction. */
export function CardField({
  name,
  isEditing,
  shown,
  style,
  ...input
}: CardFieldProps): ReactElement {
  const look = [useStartAlignment(), style];
  const { value, label, placeholder = label, boxStyle, numberOfLines } = input;
  if (isEditing)
    return (
      <CardInput {...input} numberOfLines={undefined} placeholder={placeholder} style={look} />
    );
  return (
    <CardWords text="" field={name} style={boxStyle}>
      <CardText isHint={!value} numberOfLines={numberOfLines} style={look}>
        {value ? (shown ?? value) : placeholder}
      </CardText>
    </CardWords>
  );
}
