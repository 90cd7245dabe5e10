import type { z } from 'zod';
import type { LimitName } from '../plans';
import { arrowSchema, type Arrow } from './arrow';
import { cardSchema, cardShape, type Card } from './card';
import { projectSchema, type Project, type ProjectKind } from './project';
import { liesInsideItself, sectionSchema, type Section } from './section';
import { strokeSchema, type Stroke } from './stroke';

export interface RecordTypes {
  projects: Project;
  sections: Section;
  cards: Card;
  arrows: Arrow;
  strokes: Stroke;
}

export type ResourceName = keyof RecordTypes;
export type AnyRecord = RecordTypes[ResourceName];
export type Fields = Record<string, unknown>;
export type FindRecord = <R extends ResourceName>(
  resource: R,
  id: string,
) => RecordTypes[R] | undefined;

export interface Reference {
  field: string;
  to: ResourceName;
  /** What happens to the referring record when its target is deleted. */
  onDelete: 'cascade' | 'clear';
}

export interface ResourceDefinition<Shape = AnyRecord> {
  /** Singular, as in the socket event `card:upsert`. */
  noun: string;
  /** Checks a whole set of writable fields and fills in the defaults. */
  schema: z.ZodType<Fields>;
  writable: string[];
  /** Fields that never change after creation. */
  fixed: string[];
  /** Fields that are merged, and kept on the record when an unseen value is overwritten. */
  guarded: string[];
  references: Reference[];
  /** Created and deleted, but never changed. */
  appendOnly?: boolean;
  /** The paths of the uploaded files that these fields name. They may be only some fields, and unchecked. */
  filePaths?(fields: Fields): unknown[];
  countsToward?: LimitName;
  /** The kind of project that holds these records. */
  livesIn?: ProjectKind;
  /** Resources that `objection` may read beyond the record's own references. */
  reads?: ResourceName[];
  /** Names a field whose value cannot stand beside the other records. */
  objection?(record: Shape, find: FindRecord): { field: string; message: string } | undefined;
}

const canvasElement = {
  fixed: ['projectId'],
  countsToward: 'elements',
  livesIn: 'canvas',
} satisfies Partial<ResourceDefinition>;

const definitions: { [R in ResourceName]: ResourceDefinition<RecordTypes[R]> } = {
  projects: {
    noun: 'project',
    schema: projectSchema,
    writable: Object.keys(projectSchema.shape),
    fixed: ['kind', 'ownerId'],
    guarded: [],
    references: [],
    countsToward: 'projects',
  },
  sections: {
    ...canvasElement,
    noun: 'section',
    schema: sectionSchema,
    writable: Object.keys(sectionSchema.shape),
    guarded: [],
    references: [{ field: 'parentId', to: 'sections', onDelete: 'clear' }],
    reads: ['sections'],
    objection: (section, find) =>
      liesInsideItself(section, id => find('sections', id))
        ? { field: 'parentId', message: 'A section cannot lie inside itself' }
        : undefined,
  },
  cards: {
    ...canvasElement,
    noun: 'card',
    schema: cardSchema,
    writable: Object.keys(cardShape.shape),
    guarded: ['content'],
    filePaths: ({ content }) => [(content as Fields | undefined)?.path],
    references: [{ field: 'sectionId', to: 'sections', onDelete: 'clear' }],
  },
  arrows: {
    ...canvasElement,
    noun: 'arrow',
    schema: arrowSchema,
    writable: Object.keys(arrowSchema.shape),
    guarded: [],
    references: [
      { field: 'fromCardId', to: 'cards', onDelete: 'cascade' },
      { field: 'toCardId', to: 'cards', onDelete: 'cascade' },
      { field: 'fromSectionId', to: 'sections', onDelete: 'cascade' },
      { field: 'toSectionId', to: 'sections', onDelete: 'cascade' },
    ],
  },
  strokes: {
    ...canvasElement,
    noun: 'stroke',
    schema: strokeSchema,
    writable: Object.keys(strokeSchema.shape),
    guarded: [],
    references: [],
    appendOnly: true,
  },
};

export const RESOURCES: Record<ResourceName, ResourceDefinition> = definitions;
export const RESOURCE_NAMES = Object.keys(RESOURCES) as ResourceName[];
export const PROJECT_CONTENTS = RESOURCE_NAMES.filter(name => RESOURCES[name].livesIn);

/** A record seen by field name, for code that serves every resource. */
export function fieldsOf(record: AnyRecord): Fields {
  return record as unknown as Fields;
}

export function pickFields(fields: Fields, names: readonly string[]): Fields {
  const picked: Fields = {};
  for (const name of names) if (fields[name] !== undefined) picked[name] = fields[name];
  return picked;
}

export function writableFields(resource: ResourceName, record: AnyRecord): Fields {
  return pickFields(fieldsOf(record), RESOURCES[resource].writable);
}

export function filesNamedIn(resource: ResourceName, fields: Fields): string[] {
  return (RESOURCES[resource].filePaths?.(fields) ?? []).filter(path => typeof path === 'string');
}
