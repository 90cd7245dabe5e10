import type { z } from 'zod';
import type { Size } from '../canvas/geometry';

/** What other tools show of a card in a JSON Canvas. */
export type PortableNode =
  | { type: 'text'; text: string }
  | { type: 'link'; url: string }
  | { type: 'file'; file: string; subpath?: string };

/** Everything about a kind of card except its view. */
export interface CardKind<Content> {
  /** Accepts `{}`, which gives the empty card. */
  schema: z.ZodType<Content>;
  size: Size;
  /** The card's words, for search, the outline and screen readers. */
  toText(content: Content): string;
  toMarkdown(content: Content): string;
  /** Without this, the card is a text node that holds its Markdown. */
  toNode?(content: Content): PortableNode;
  /** What the card adds to its section's header. */
  progress?(content: Content): { done: number; total: number };
  date?(content: Content): string | null;
}

export function defineCardKind<Content>(kind: CardKind<Content>): CardKind<Content> {
  return kind;
}
