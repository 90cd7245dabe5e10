import { z } from 'zod';
import { CAPS } from '../caps';
import { escapeMarkdown } from '../markdown';
import { referenceField, textField } from '../records/fields';
import { defineCardKind } from './definition';

export const file = defineCardKind({
  schema: z.strictObject({
    /** The uploaded file. Null while there is none, as after an import that only names one. */
    path: referenceField,
    name: textField(CAPS.lineLength).default(''),
    /** The heading or block that an imported node pointed at. */
    subpath: textField(CAPS.lineLength).default(''),
    mimeType: textField(CAPS.nameLength).default(''),
    bytes: z.int().min(0).default(0),
  }),
  size: { w: 240, h: 64 },
  toText: ({ name }) => name,
  toMarkdown: ({ name }) => escapeMarkdown(name),
  toNode: ({ name, subpath }) => ({ type: 'file', file: name, ...(subpath ? { subpath } : {}) }),
});
