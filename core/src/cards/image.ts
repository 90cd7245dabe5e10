import { z } from 'zod';
import { clamp, type Size } from '../canvas/geometry';
import { CAPS } from '../caps';
import { escapeMarkdown } from '../markdown';
import { referenceField, textField } from '../records/fields';
import { defineCardKind } from './definition';

export const PICTURE_RATIOS = { least: 0.01, most: 100 };
/** A card's two edges. */
const FRAME = 2;

/** The height of a card that shows a whole picture and no caption. */
export function pictureHeight(w: number, aspectRatio: number): number {
  return Math.round((w - FRAME) / aspectRatio) + FRAME;
}

/** Gives tall and wide pictures about the same area. */
export function pictureCardSize(aspectRatio: number): Size {
  const w = clamp(Math.round(Math.sqrt(aspectRatio) * 10) * 24, 120, 480);
  return { w, h: pictureHeight(w, aspectRatio) };
}

export const image = defineCardKind({
  schema: z.strictObject({
    /** The uploaded picture. Null while there is none. */
    path: referenceField,
    name: textField(CAPS.lineLength).default(''),
    /** Width over height. */
    aspectRatio: z.number().min(PICTURE_RATIOS.least).max(PICTURE_RATIOS.most).default(1.5),
    caption: textField(CAPS.lineLength).default(''),
  }),
  size: { w: 240, h: 160 },
  toText: ({ caption, name }) => caption || name,
  toMarkdown: ({ caption, name }) => escapeMarkdown(caption || name),
  toNode: ({ name }) => ({ type: 'file', file: name }),
});
