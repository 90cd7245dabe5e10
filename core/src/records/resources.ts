import { BOARD_RESOURCES, type BoardRecords } from './boardResources';
import { CANVAS_RESOURCES, type CanvasRecords } from './canvasResources';
import { CLIENT_RESOURCES, type ClientRecords } from './clientResources';
import type { Fields, ResourceDefinition } from './definition';
import { projectSchema, type Project } from './project';

export type { Fields };

export interface RecordTypes extends CanvasRecords, BoardRecords, ClientRecords {
  projects: Project;
}

export type ResourceName = keyof RecordTypes;
export type AnyRecord = RecordTypes[ResourceName];

/** A resource is listed after those that it refers to. */
export const RESOURCES: Record<ResourceName, ResourceDefinition> = {
  projects: {
    noun: 'project',
    schema: projectSchema,
    writable: Object.keys(projectSchema.shape),
    // Tells the server that the creator sends a board's columns itself.
    ignored: ['blank'],
    fixed: ['kind', 'ownerId'],
    guarded: [],
    references: [],
    countsToward: 'projects',
  },
  ...CANVAS_RESOURCES,
  ...BOARD_RESOURCES,
  ...CLIENT_RESOURCES,
};

export const RESOURCE_NAMES = Object.keys(RESOURCES) as ResourceName[];

export function resourcesIn(...places: ResourceDefinition['livesIn'][]): ResourceName[] {
  return RESOURCE_NAMES.filter(name => places.includes(RESOURCES[name].livesIn));
}

export const PROJECT_CONTENTS = resourcesIn('canvas', 'board');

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
