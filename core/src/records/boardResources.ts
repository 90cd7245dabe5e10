import {
  needsPlacing,
  objectToDeleting,
  settleColumns,
  settleLabels,
  settleWorkCards,
} from '../board/rules';
import type { Definitions, ResourceDefinition } from './definition';
import {
  columnSchema,
  labelSchema,
  workCardSchema,
  workUpdateSchema,
  type BoardLabel,
  type Column,
  type WorkCard,
  type WorkUpdate,
} from '../board/records';

export interface BoardRecords {
  columns: Column;
  labels: BoardLabel;
  'work-cards': WorkCard;
  updates: WorkUpdate;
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
    reads: ['columns', 'work-cards'],
    settle: settleColumns,
    objectionToDeleting: objectToDeleting,
  },
  labels: {
    ...onBoard,
    noun: 'label',
    schema: labelSchema,
    writable: Object.keys(labelSchema.shape),
    reads: ['labels'],
    settle: settleLabels,
  },
  'work-cards': {
    ...onBoard,
    noun: 'workcard',
    eventVerb: 'update',
    schema: workCardSchema,
    writable: Object.keys(workCardSchema.shape),
    guarded: ['title', 'description', 'checklist'],
    references: [{ field: 'columnId', to: 'columns', onDelete: 'clear' }],
    countsToward: 'elements',
    reads: ['columns'],
    alsoReads: (fields, found) => (needsPlacing(fields, found) ? ['work-cards'] : []),
    settle: settleWorkCards,
  },
  updates: {
    ...onBoard,
    noun: 'update',
    eventVerb: 'new',
    schema: workUpdateSchema,
    writable: Object.keys(workUpdateSchema.shape),
    ignored: ['authorId'],
    references: [{ field: 'workCardId', to: 'work-cards', onDelete: 'cascade' }],
    appendOnly: true,
    listedBy: 'workCardId',
    settle: (written, { userId }) => written.map(({ record }) => ({ ...record, authorId: userId })),
  },
};
