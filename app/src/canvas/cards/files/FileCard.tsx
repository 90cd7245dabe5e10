import type { ReactElement } from 'react';
import { CardText } from '../../parts/CardWords';
import type { CardViewProps } from '../cardView';

export function FileCard({ content }: CardViewProps<'file'>): ReactElement {
  return <CardText>{content.name}</CardText>;
}
