import { z } from 'zod';
import { clamp } from '../canvas/geometry';
import { defineCardKind } from './definition';
import { LARGEST_NUMBER } from './typed/number';
import { joined, labelled, lineField } from './wording';

export const counter = defineCardKind({
  schema: z.strictObject({
    label: lineField,
    /** Under this key, changes made at the same time add up. */
    count: z.number().min(-LARGEST_NUMBER).max(LARGEST_NUMBER).default(0),
    step: z.number().positive().max(LARGEST_NUMBER).default(1),
  }),
  size: { w: 220, h: 82 },
  toText: ({ label, count }) => joined([label, String(count)]),
  toMarkdown: ({ label, count }) => labelled(label, String(count)),
});

/** Adds as on paper, so that 0.1 and 0.2 make 0.3. */
export function stepped(count: number, by: number): number {
  const wholeDigits = String(Math.trunc(Math.abs(count) + Math.abs(by))).length;
  return clamp(
    Number((count + by).toFixed(15 - wholeDigits)) || 0,
    -LARGEST_NUMBER,
    LARGEST_NUMBER,
  );
}
