import { z } from 'zod';
import { nameField } from './fields';
import type { Stamped } from './stamps';
import { UNSHARED, type Sharing } from '../sharing';

export const PROJECT_KINDS = ['canvas', 'board'] as const;
export type ProjectKind = (typeof PROJECT_KINDS)[number];

export const projectSchema = z.strictObject({
  name: nameField,
  kind: z.enum(PROJECT_KINDS).default('canvas'),
});

export type ProjectFields = z.output<typeof projectSchema>;

export interface Project extends ProjectFields, Stamped, Sharing {
  ownerId: string;
  memberIds: string[];
  elementCount: number;
  /** From the owner's plan, which a collaborator cannot otherwise see. */
  elementLimit: number;
}

/** What a new project gets from its owner. */
export function projectOwnership(
  ownerId: string,
  elementLimit: number,
): Omit<Project, keyof ProjectFields | keyof Stamped> {
  return { ownerId, memberIds: [], elementCount: 0, elementLimit, ...UNSHARED };
}
