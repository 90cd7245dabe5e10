import { z } from 'zod';
import { CARD_KIND_NAMES, CARD_KINDS, type CardBody, type CardKindName } from '../cards/kinds';
import { placedFields, referenceField, sizeField } from './fields';
import type { Guarded, InProject } from './stamps';

export const cardShape = z.strictObject({
  ...placedFields,
  kind: z.enum(CARD_KIND_NAMES).default('note'),
  content: z.unknown().default({}),
  w: sizeField.optional(),
  h: sizeField.optional(),
  sectionId: referenceField,
});

export type CardFields = Required<Omit<z.output<typeof cardShape>, 'kind' | 'content'>> & CardBody;
export type Card = CardFields & InProject & Guarded;
export type CardOfKind<Kind extends CardKindName> = Extract<Card, { kind: Kind }>;

export const cardSchema = cardShape.transform((card, context): CardFields => {
  const { schema, size } = CARD_KINDS[card.kind];
  const content = schema.safeParse(card.content);
  for (const { message, path } of content.error?.issues ?? []) {
    context.addIssue({ code: 'custom', message, path: ['content', ...path] });
  }
  return { ...card, w: card.w ?? size.w, h: card.h ?? size.h, content: content.data } as CardFields;
});
