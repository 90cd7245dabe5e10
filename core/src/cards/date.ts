import { z } from 'zod';
import { defineCardKind } from './definition';
import { joined, labelled, lineField } from './wording';

export const date = defineCardKind({
  schema: z.strictObject({
    label: lineField,
    /** A day on the calendar and a time on the wall, which read the same in every time zone. */
    date: z.iso.date().nullable().default(null),
    time: z.iso.time({ precision: -1 }).nullable().default(null),
  }),
  size: { w: 220, h: 76 },
  toText: content => joined([content.label, joined([content.date, content.time], ' ')]),
  toMarkdown: content => labelled(content.label, joined([content.date, content.time], ' ')),
  date: content => content.date,
});
