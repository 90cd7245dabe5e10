import { arrowSchema, type Arrow } from './arrow';
import { cardSchema, cardShape, type Card } from './card';
import type { Definitions, Fields, ResourceDefinition } from './definition';
import { liesInsideItself, sectionSchema, type Section } from './section';
import { strokeSchema, type Stroke } from './stroke';

export interface CanvasRecords {
  sections: Section;
  cards: Card;
  arrows: Arrow;
  strokes: Stroke;
}

const element = {
  fixed: ['projectId'],
  guarded: [],
  countsToward: 'elements',
  livesIn: 'canvas',
} satisfies Partial<ResourceDefinition>;

export const CANVAS_RESOURCES: Definitions<CanvasRecords> = {
  sections: {
    ...element,
    noun: 'section',
    schema: sectionSchema,
    writable: Object.keys(sectionSchema.shape),
    references: [{ field: 'parentId', to: 'sections', onDelete: 'clear' }],
    reads: ['sections'],
    objection: (section, find) =>
      liesInsideItself(section, id => find('sections', id))
        ? { field: 'parentId', message: 'A section cannot lie inside itself' }
        : undefined,
  },
  cards: {
    ...element,
    noun: 'card',
    schema: cardSchema,
    writable: Object.keys(cardShape.shape),
    guarded: ['content'],
    filePaths: ({ content }) => [(content as Fields | undefined)?.path],
    references: [{ field: 'sectionId', to: 'sections', onDelete: 'clear' }],
  },
  arrows: {
    ...element,
    noun: 'arrow',
    schema: arrowSchema,
    writable: Object.keys(arrowSchema.shape),
    alternatives: [
      ['fromCardId', 'fromSectionId'],
      ['toCardId', 'toSectionId'],
    ],
    references: [
      { field: 'fromCardId', to: 'cards', onDelete: 'cascade' },
      { field: 'toCardId', to: 'cards', onDelete: 'cascade' },
      { field: 'fromSectionId', to: 'sections', onDelete: 'cascade' },
      { field: 'toSectionId', to: 'sections', onDelete: 'cascade' },
    ],
  },
  strokes: {
    ...element,
    noun: 'stroke',
    eventVerb: 'append',
    schema: strokeSchema,
    writable: Object.keys(strokeSchema.shape),
    references: [],
    appendOnly: true,
  },
};
