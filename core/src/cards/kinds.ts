import type { z } from 'zod';
import { checklist } from './checklist';
import { colorSwatch } from './colorSwatch';
import { counter } from './counter';
import { date } from './date';
import type { CardKind } from './definition';
import { file } from './file';
import { heading } from './heading';
import { image } from './image';
import { link } from './link';
import { map } from './map';
import { note } from './note';
import { quote } from './quote';
import { table } from './table';
import { text } from './text';
import { timer } from './timer';

/** In the order that the picker shows them. */
export const CARD_KINDS = {
  note,
  checklist,
  heading,
  text,
  image,
  file,
  link,
  table,
  date,
  timer,
  counter,
  map,
  quote,
  colorSwatch,
};

export type CardKindName = keyof typeof CARD_KINDS;
export const CARD_KIND_NAMES = Object.keys(CARD_KINDS) as CardKindName[];

export type CardContent<Kind extends CardKindName = CardKindName> = z.output<
  (typeof CARD_KINDS)[Kind]['schema']
>;

/** A kind with content of that kind. */
export type CardBody = {
  [Kind in CardKindName]: { kind: Kind; content: CardContent<Kind> };
}[CardKindName];

export function kindOf({ kind }: Pick<CardBody, 'kind'>): CardKind<unknown> {
  return CARD_KINDS[kind];
}

export function cardText(card: CardBody): string {
  return kindOf(card).toText(card.content);
}

export function cardMarkdown(card: CardBody): string {
  return kindOf(card).toMarkdown(card.content);
}
