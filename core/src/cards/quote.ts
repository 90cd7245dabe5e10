import { z } from 'zod';
import { defineCardKind } from './definition';
import { joined, lineField, literally, proseField } from './wording';

export const quote = defineCardKind({
  schema: z.strictObject({ text: proseField, source: lineField }),
  size: { w: 250, h: 100 },
  toText: ({ text, source }) => joined([text, source]),
  toMarkdown({ text, source }) {
    const words = literally(joined([text, source.trim() && `— ${source}`], '\n\n'));
    return words && words.replace(/^/gm, '> ');
  },
});
