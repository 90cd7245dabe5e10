import { z } from 'zod';
import { CAPS } from '../caps';
import { Refusal } from '../refusal';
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
  for (let id = section.parentId, depth = 1; id; id = find(id)?.parentId ?? null, depth++) {
    if (id === section.id) return true;
    if (depth >= CAPS.sectionDepth)
      throw new Refusal('invalid', `Sections nest at most ${CAPS.sectionDepth} deep.`);
  }
  return false;
}
