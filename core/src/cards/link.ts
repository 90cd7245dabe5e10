import { z } from 'zod';
import { escapeMarkdown } from '../markdown';
import { defineCardKind } from './definition';
import { parseAddress } from './typed/address';
import { joined, labelled, lineField, proseField } from './wording';

export const link = defineCardKind({
  /** The address is kept as it was typed. */
  schema: z.strictObject({ url: proseField, title: lineField }),
  size: { w: 240, h: 64 },
  toText: ({ title, url }) => joined([title, url]),
  toMarkdown({ title, url }) {
    const href = parseAddress(url)?.href;
    if (!href) return labelled(title, escapeMarkdown(url));
    return title.trim()
      ? `[${escapeMarkdown(title)}](${href.replace(/[\\()]/g, '\\$&')})`
      : `<${href}>`;
  },
  // Other tools need the scheme that people leave out.
  toNode: ({ url }) => ({
    type: 'link',
    url: /^https?:/.test(url) ? url : (parseAddress(url)?.href ?? url),
  }),
});
