import { z } from 'zod';
import { defineCardKind } from './definition';
import { literally, proseField } from './wording';

export const text = defineCardKind({
  schema: z.strictObject({ text: proseField }),
  size: { w: 200, h: 32 },
  toText: content => content.text,
  toMarkdown: content => literally(content.text),
});
