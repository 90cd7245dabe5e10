import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardViewProps } from '../cardView';
import { CardField, type CardFieldProps, type Part } from './CardField';
import { useCardStyles } from './cardStyles';

type LabelledKind = 'counter' | 'timer' | 'map' | 'date';

interface CardLabelProps<Kind extends LabelledKind>
  extends Part, Pick<CardFieldProps, 'style' | 'onEnter'> {
  view: CardViewProps<Kind>;
}

/** The line that says what a figure, a place or a date is. */
export function CardLabel<Kind extends LabelledKind>({
  view,
  ...field
}: CardLabelProps<Kind>): ReactElement {
  const { t } = useTranslation('cards');
  return (
    <CardField
      label={t('label')}
      placeholder={t('addLabel')}
      value={view.content.label}
      style={useCardStyles().caption}
      onChangeText={label => view.onChange({ ...view.content, label })}
      onEnter={view.onDone}
      {...field}
    />
  );
}
