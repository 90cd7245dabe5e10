import { z } from 'zod';
import { CAPS } from '../caps';
import { escapeMarkdown } from '../markdown';
import { referenceField, textField } from '../records/fields';
import { defineCardKind } from './definition';

export const image = defineCardKind({
  schema: z.strictObject({
    /** The uploaded picture. Null while there is none. */
    path: referenceField,
    name: textField(CAPS.lineLength).default(''),
    /** Width over height. */
    aspectRatio: z.number().min(0.01).max(100).default(1.5),
    caption: textField(CAPS.lineLength).default(''),
  }),
  size: { w: 240, h: 160 },
  toText: ({ caption, name }) => caption || name,
  toMarkdown: ({ caption, name }) => escapeMarkdown(caption || name),
  toNode: ({ name }) => ({ type: 'file', file: name }),
});
