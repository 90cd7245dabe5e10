import { z } from 'zod';
import { CAPS } from '../caps';
import { textField } from '../records/fields';
import { defineCardKind } from './definition';

export const link = defineCardKind({
  schema: z.strictObject({
    url: textField(CAPS.textLength).default(''),
    title: textField(CAPS.lineLength).default(''),
  }),
  size: { w: 240, h: 72 },
  toText: ({ title, url }) => [title, url].filter(Boolean).join('\n'),
  toMarkdown: ({ title, url }) => (title ? `[${title}](${url})` : url),
  toNode: ({ url }) => ({ type: 'link', url }),
});
