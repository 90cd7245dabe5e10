import { z } from 'zod';
import { defineCardKind } from './definition';
import { blocksText, noteBlocks } from './noteBlocks';
import { proseField } from './wording';

export const note = defineCardKind({
  schema: z.strictObject({ text: proseField }),
  size: { w: 200, h: 88 },
  toText({ text }) {
    const blocks = noteBlocks(text);
    return blocks ? blocksText(blocks) : text;
  },
  toMarkdown: ({ text }) => text,
});
