import type { CardKindName } from '@corkloom/core';
import type { CardView } from './cardView';
import { FileCard } from './files/FileCard';
import { ImageCard } from './files/ImageCard';
import { LinkCard } from './LinkCard';
import { NoteCard } from './NoteCard';

export const CARD_VIEWS: { [Kind in CardKindName]: CardView<Kind> } = {
  note: { View: NoteCard, icon: 'note-outline', frame: 'padded' },
  image: { View: ImageCard, icon: 'image-outline', frame: 'flush' },
  link: { View: LinkCard, icon: 'link-variant', frame: 'padded' },
  file: { View: FileCard, icon: 'file-document-outline', frame: 'padded' },
};

/** The kinds that have a button of their own on a wide screen. */
export const QUICK_KINDS: CardKindName[] = ['note', 'image'];
