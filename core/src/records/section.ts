import { z } from 'zod';
import { CAPS } from '../caps';
import { placedFields, referenceField, sizeField, textField } from './fields';
import type { InProject } from './stamps';

export const sectionSchema = z.strictObject({
  ...placedFields,
  title: textField(CAPS.lineLength).default(''),
  w: sizeField.default(480),
  h: sizeField.default(320),
  parentId: referenceField,
});

export type SectionFields = z.output<typeof sectionSchema>;
export type Section = SectionFields & InProject;

export function liesInsideItself(
  section: Section,
  find: (id: string) => Section | undefined,
): boolean {
  for (let id = section.parentId; id; id = find(id)?.parentId ?? null) {
    if (id === section.id) return true;
  }
  return false;
}
