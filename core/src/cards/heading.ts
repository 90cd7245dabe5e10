import { z } from 'zod';
import { escapeMarkdown } from '../markdown';
import { defineCardKind } from './definition';
import { lineField } from './wording';

export const HEADING_LEVELS = [1, 2, 3] as const;

export const heading = defineCardKind({
  schema: z.strictObject({ text: lineField, level: z.literal(HEADING_LEVELS).default(1) }),
  size: { w: 300, h: 46 },
  toText: ({ text }) => text,
  toMarkdown: ({ text, level }) =>
    text.trim() && `${'#'.repeat(level)} ${escapeMarkdown(text.trim())}`,
});
