import type { ReactElement } from 'react';
import { CardText } from '../../parts/CardWords';
import type { CardViewProps } from '../cardView';

export function ImageCard({ content }: CardViewProps<'image'>): ReactElement {
  return <CardText>{content.caption || content.name}</CardText>;
}
