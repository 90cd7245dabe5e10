import { z } from 'zod';
import { SIDES } from '../canvas/geometry';
import { CAPS } from '../caps';
import { coordinateField, PALETTE_NAMES, type PaletteName } from '../records/fields';
import { ownCardOf } from './cardNodes';

// JSON Canvas 1.0, read leniently where other tools are known to stray: ids as numbers, numbers as
// text, and null for a key that is left out.

const id = z.union([z.string().min(1), z.number()], 'Expected an id').transform(String);
const numeric = (schema: z.ZodNumber): z.ZodType<number> =>
  z.preprocess(
    value =>
      typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value.trim()) ? Number(value) : value,
    schema,
  );
const length = numeric(z.number().min(0).max(CAPS.size));
const line = z.string().max(CAPS.lineLength);

/** What the format cannot say, such as a card's kind. Other tools pass it by. */
const extension = z.record(z.string(), z.unknown()).catch({});

const anyNode = z.object({
  id,
  x: numeric(coordinateField),
  y: numeric(coordinateField),
  width: length,
  height: length,
  color: z.unknown().optional(),
  corkloom: extension,
});

/** One of our own cards can be longer as Markdown than a note may be. */
const textNode = anyNode
  .extend({ type: z.literal('text'), text: z.string().nullish() })
  .superRefine(({ text, corkloom }, context) => {
    if (text && text.length > CAPS.textLength && !ownCardOf({ type: 'text', text }, corkloom))
      context.addIssue({
        code: 'too_big',
        origin: 'string',
        maximum: CAPS.textLength,
        inclusive: true,
        path: ['text'],
      });
  });

export const nodeSchema = z.discriminatedUnion(
  'type',
  [
    textNode,
    anyNode.extend({ type: z.literal('file'), file: line, subpath: line.nullish() }),
    anyNode.extend({ type: z.literal('link'), url: z.string().max(CAPS.textLength) }),
    anyNode.extend({ type: z.literal('group'), label: line.nullish() }),
  ],
  'Expected text, file, link or group',
);

const side = z.enum(SIDES).nullable().catch(null);
const ending = z.enum(['none', 'arrow']);

export const edgeSchema = z.object({
  fromNode: id.nullish(),
  toNode: id.nullish(),
  fromSide: side,
  toSide: side,
  fromEnd: ending.catch('none'),
  toEnd: ending.catch('arrow'),
  color: z.unknown().optional(),
  label: line.nullish(),
  corkloom: extension,
});

export const documentSchema = z.object({
  nodes: z.array(z.unknown()).nullish(),
  edges: z.array(z.unknown()).nullish(),
  corkloom: z.object({ strokes: z.array(z.unknown()) }).catch({ strokes: [] }),
});

export type CanvasNode = z.output<typeof nodeSchema>;
export type CanvasEdge = z.output<typeof edgeSchema>;

/** The presets 1 to 6 are our palette, in order. What is neither a preset nor hex is no colour. */
export function colorFromFormat(value: unknown): string | null {
  const text = typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
  if (/^#[0-9a-f]{3}$/i.test(text)) return text.replace(/\w/g, '$&$&');
  return /^#[0-9a-f]{6}([0-9a-f]{2})?$/i.test(text)
    ? text.slice(0, 7)
    : (PALETTE_NAMES[Number(text) - 1] ?? null);
}

export function colorToFormat(color: string | null): string | undefined {
  if (!color) return undefined;
  return color.startsWith('#') ? color : String(PALETTE_NAMES.indexOf(color as PaletteName) + 1);
}
