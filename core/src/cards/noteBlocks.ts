import { Marked, type MarkedToken, type Token } from 'marked';
import { recogniseAddress } from './typed/address';

export interface Span {
  text: string;
  marks: ('strong' | 'em' | 'del' | 'codespan')[];
  /** Only ever an address that is safe to open. */
  href?: string;
}

export type NoteBlock =
  | { type: 'paragraph'; spans: Span[] }
  | { type: 'heading'; level: number; spans: Span[] }
  | { type: 'code'; text: string }
  | { type: 'quote'; blocks: NoteBlock[] }
  | { type: 'list'; start?: number; items: { done?: boolean; blocks: NoteBlock[] }[] }
  | { type: 'table'; rows: Span[][][] }
  | { type: 'rule' };

// With these rules off, HTML and indented lines are ordinary text.
const off = (): undefined => undefined;
const markdown = new Marked({ tokenizer: { html: off, tag: off, code: off } });

const MAY_BE_MARKED = /[*_`~[\\|@]|:\/\/|www\.|<tel:|^[ \t]*(?:[#>+=-]|\d+[.)](?:\s|$))/im;

const DEEPEST = 8;

// Search, the outline and panning all ask for the same notes again and again.
const parsed = new Map<string, NoteBlock[] | null>();
const MOST_KEPT = 600;

function spansOf(tokens: Token[], look: Omit<Span, 'text'> = { marks: [] }): Span[] {
  return (tokens as MarkedToken[]).flatMap((token): Span[] => {
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        return spansOf(token.tokens, { ...look, marks: [...look.marks, token.type] });
      case 'codespan':
        return [{ ...look, text: token.text, marks: [...look.marks, token.type] }];
      case 'link':
      case 'image': {
        const href = recogniseAddress(token.href)?.href;
        if (!href) return [{ ...look, text: token.raw }];
        return token.text
          ? spansOf(token.tokens, { ...look, href })
          : [{ ...look, href, text: token.href }];
      }
      case 'br':
        return [{ ...look, text: '\n' }];
      default:
        return [{ ...look, text: 'text' in token ? token.text : '' }];
    }
  });
}

function asTyped({ raw }: Token): NoteBlock {
  return { type: 'paragraph', spans: [{ text: raw.trim(), marks: [] }] };
}

function blocksOf(tokens: Token[], depth: number): NoteBlock[] {
  if (depth > DEEPEST) return tokens.map(asTyped);
  return (tokens as MarkedToken[]).flatMap((token): NoteBlock | [] => {
    switch (token.type) {
      case 'space':
      case 'checkbox':
        return [];
      case 'hr':
        return { type: 'rule' };
      case 'code':
        return { type: 'code', text: token.text };
      case 'heading':
        return { type: 'heading', level: token.depth, spans: spansOf(token.tokens) };
      case 'blockquote':
        return { type: 'quote', blocks: blocksOf(token.tokens, depth + 1) };
      case 'table':
        return {
          type: 'table',
          rows: [token.header, ...token.rows].map(row => row.map(cell => spansOf(cell.tokens))),
        };
      case 'list':
        return {
          type: 'list',
          start: token.ordered ? Number(token.start) : undefined,
          items: token.items.map(item => ({
            done: item.checked,
            blocks: blocksOf(item.tokens, depth + 1),
          })),
        };
      case 'paragraph':
      case 'text':
        return { type: 'paragraph', spans: spansOf(token.tokens ?? [token]) };
      default:
        return asTyped(token);
    }
  });
}

function parse(text: string): NoteBlock[] | null {
  try {
    return blocksOf(markdown.lexer(text), 0);
  } catch {
    // Marks nested thousands deep overflow the lexer's stack. Such a note is shown as it was typed.
    return null;
  }
}

/** A note's Markdown, ready to draw. Null for plain text, which never meets the parser. */
export function noteBlocks(text: string): NoteBlock[] | null {
  if (!MAY_BE_MARKED.test(text)) return null;
  if (parsed.size > MOST_KEPT) parsed.clear();
  if (!parsed.has(text)) parsed.set(text, parse(text));
  return parsed.get(text) ?? null;
}

export function blocksText(blocks: NoteBlock[]): string {
  const words = (spans: Span[]): string => spans.map(({ text }) => text).join('');
  return blocks
    .flatMap(block => {
      if ('spans' in block) return words(block.spans);
      if (block.type === 'code') return block.text;
      if (block.type === 'quote') return blocksText(block.blocks);
      if (block.type === 'list') return block.items.map(item => blocksText(item.blocks));
      return block.type === 'table' ? block.rows.map(row => row.map(words).join(' · ')) : [];
    })
    .join('\n');
}
