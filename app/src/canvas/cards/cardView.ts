import type { CardContent, CardKindName } from '@corkloom/core';
import type { ComponentType } from 'react';
import type { IconName } from '../../components/Icon';
import type { ContentChange } from '../editor/Typing';

export interface CardViewProps<Kind extends CardKindName> {
  id: string;
  projectId: string;
  content: CardContent<Kind>;
  /** The card's colour. A framed card already has it as its fill. */
  color: string | null;
  isEditing: boolean;
  /** The part that should have the caret: one that the view named in `CardWords` or `onEdit`, or none. */
  field?: string;
  /** Saves at once, whether or not the card is being edited. */
  onChange: (content: CardContent<Kind>, change?: ContentChange) => void;
  onEdit: (field?: string) => void;
  onDone: () => void;
}

/**
 * How a kind of card looks. The view is laid out at its natural height, and may grow (`flexGrow`) to
 * fill a taller card. It is also drawn in the outline, in pictures, and unseen to be measured, so it
 * must do nothing merely because it is mounted.
 */
export interface CardView<Kind extends CardKindName> {
  View: ComponentType<CardViewProps<Kind>>;
  icon: IconName;
  /** `padded` is the usual card, `flush` has the frame but no padding, and `bare` has no frame. */
  frame: 'padded' | 'flush' | 'bare';
}
