import { z } from 'zod';
import { CAPS } from '../caps';
import { textField } from '../records/fields';
import { defineCardKind } from './definition';

export const note = defineCardKind({
  schema: z.strictObject({ text: textField(CAPS.textLength).default('') }),
  size: { w: 200, h: 88 },
  toText: ({ text }) => text,
  toMarkdown: ({ text }) => text,
});
