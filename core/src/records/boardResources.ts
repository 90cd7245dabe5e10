import { z } from 'zod';
import { CAPS } from '../caps';
import { idSchema } from '../ids';
import type { Definitions, ResourceDefinition } from './definition';
import { nameField, textField } from './fields';
import type { Guarded, InProject } from './stamps';
import { instantField } from './time';

export const columnSchema = z.strictObject({ title: nameField, order: z.int32().default(0) });

export const workCardSchema = z.strictObject({
  columnId: idSchema,
  order: z.number().default(0),
  title: nameField,
  description: textField(CAPS.textLength).default(''),
  dueAt: instantField.nullable().default(null),
  doneAt: instantField.nullable().default(null),
});

export type Column = z.output<typeof columnSchema> & InProject;
export type WorkCard = z.output<typeof workCardSchema> & InProject & Guarded;

export interface BoardRecords {
  columns: Column;
  'work-cards': WorkCard;
}

const onBoard = {
  livesIn: 'board',
  fixed: ['projectId'],
  guarded: [],
  references: [],
} satisfies Partial<ResourceDefinition>;

export const BOARD_RESOURCES: Definitions<BoardRecords> = {
  columns: {
    ...onBoard,
    noun: 'column',
    schema: columnSchema,
    writable: Object.keys(columnSchema.shape),
  },
  'work-cards': {
    ...onBoard,
    noun: 'workcard',
    eventVerb: 'update',
    schema: workCardSchema,
    writable: Object.keys(workCardSchema.shape),
    guarded: ['description'],
    references: [{ field: 'columnId', to: 'columns', onDelete: 'cascade' }],
    countsToward: 'elements',
  },
};
