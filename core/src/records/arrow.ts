import { z } from 'zod';
import { CAPS } from '../caps';
import { SIDES } from '../canvas/geometry';
import { colorField, referenceField, textField } from './fields';
import type { InProject } from './stamps';

export const ARROW_ROUTES = ['curved', 'straight', 'elbow'] as const;
export const ARROW_HEADS = ['none', 'end', 'start', 'both'] as const;

/** Null lets the end choose its own side. */
const pinnedSide = z.enum(SIDES).nullable().default(null);

export const arrowSchema = z
  .strictObject({
    fromCardId: referenceField,
    fromSectionId: referenceField,
    toCardId: referenceField,
    toSectionId: referenceField,
    fromSide: pinnedSide,
    toSide: pinnedSide,
    route: z.enum(ARROW_ROUTES).default('curved'),
    heads: z.enum(ARROW_HEADS).default('end'),
    dash: z.boolean().default(false),
    color: colorField,
    label: textField(CAPS.lineLength).nullable().default(null),
  })
  .refine(
    arrow => !arrow.fromCardId !== !arrow.fromSectionId,
    'Give either fromCardId or fromSectionId',
  )
  .refine(arrow => !arrow.toCardId !== !arrow.toSectionId, 'Give either toCardId or toSectionId');

export type ArrowFields = z.output<typeof arrowSchema>;
export type Arrow = ArrowFields & InProject;
export type ArrowStyle = Pick<Arrow, 'route' | 'heads' | 'dash' | 'color'>;
export type ArrowEnd = 'from' | 'to';

/** The id of the card or section at one end. */
export function arrowEndId(arrow: ArrowFields, end: ArrowEnd): string {
  return (
    end === 'from'
      ? (arrow.fromCardId ?? arrow.fromSectionId)
      : (arrow.toCardId ?? arrow.toSectionId)
  ) as string;
}

/** The fields that attach one end to a card or a section. */
export function arrowEndFields(
  end: ArrowEnd,
  resource: 'cards' | 'sections',
  id: string,
): Partial<ArrowFields> {
  return {
    [`${end}CardId`]: resource === 'cards' ? id : null,
    [`${end}SectionId`]: resource === 'sections' ? id : null,
  };
}
