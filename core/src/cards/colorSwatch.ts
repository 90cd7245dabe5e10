import { z } from 'zod';
import { defineCardKind } from './definition';
import { joined, labelled, lineField } from './wording';

export const colorSwatch = defineCardKind({
  schema: z.strictObject({
    name: lineField,
    hex: z
      .string()
      .regex(/^#[\da-f]{6}$/i, 'Expected a colour such as #8a9a7b')
      .toLowerCase()
      .nullable()
      .default(null),
  }),
  size: { w: 200, h: 136 },
  toText: ({ name, hex }) => joined([name, hex && hex.toUpperCase()]),
  toMarkdown: ({ name, hex }) => labelled(name, hex && `\`${hex.toUpperCase()}\``),
});
