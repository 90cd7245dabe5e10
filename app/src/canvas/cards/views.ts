import type { CardKindName } from '@corkloom/core';
import type { CardView } from './cardView';
import { ChecklistCard } from './checklist/ChecklistCard';
import { CounterCard } from './CounterCard';
import { DateCard } from './DateCard';
import { FileCard } from './files/FileCard';
import { ImageCard } from './files/ImageCard';
import { HeadingCard } from './HeadingCard';
import { LinkCard } from './LinkCard';
import { MapCard } from './map/MapCard';
import { NoteCard } from './note/NoteCard';
import { QuoteCard } from './QuoteCard';
import { SwatchCard } from './swatch/SwatchCard';
import { TableCard } from './table/TableCard';
import { TextCard } from './TextCard';
import { TimerCard } from './timer/TimerCard';

export const CARD_VIEWS: { [Kind in CardKindName]: CardView<Kind> } = {
  note: { View: NoteCard, icon: 'note-outline', frame: 'padded' },
  image: { View: ImageCard, icon: 'image-outline', frame: 'flush' },
  link: { View: LinkCard, icon: 'link-variant', frame: 'padded' },
  file: { View: FileCard, icon: 'file-document-outline', frame: 'padded' },
  checklist: { View: ChecklistCard, icon: 'format-list-checks', frame: 'padded' },
  heading: { View: HeadingCard, icon: 'format-header-pound', frame: 'bare' },
  text: { View: TextCard, icon: 'format-text', frame: 'bare' },
  table: { View: TableCard, icon: 'table', frame: 'flush' },
  date: { View: DateCard, icon: 'calendar-outline', frame: 'padded' },
  timer: { View: TimerCard, icon: 'timer-outline', frame: 'padded' },
  counter: { View: CounterCard, icon: 'plus-minus-variant', frame: 'padded' },
  map: { View: MapCard, icon: 'map-marker-outline', frame: 'flush' },
  quote: { View: QuoteCard, icon: 'format-quote-open-outline', frame: 'padded' },
  colorSwatch: { View: SwatchCard, icon: 'palette-swatch-outline', frame: 'flush' },
};

/** The kinds that have a button of their own on a wide screen. */
export const QUICK_KINDS: CardKindName[] = ['note', 'checklist', 'image'];
