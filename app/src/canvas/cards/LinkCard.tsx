import type { ReactElement } from 'react';
import { CardText } from '../parts/CardWords';
import type { CardViewProps } from './cardView';

export function LinkCard({ content }: CardViewProps<'link'>): ReactElement {
  return <CardText>{content.title || content.url}</CardText>;
}
