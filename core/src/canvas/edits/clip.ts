import { z } from 'zod';
import { idSchema, newId } from '../../ids';
import { arrowEndId, arrowSchema } from '../../records/arrow';
import { cardSchema } from '../../records/card';
import {
  RESOURCES,
  writableFields,
  type AnyRecord,
  type Fields,
  type ResourceName,
} from '../../records/resources';
import { sectionSchema } from '../../records/section';
import { strokeSchema } from '../../records/stroke';
import { boundsOf, translate, type Point, type Rect } from '../geometry';
import { strokeBounds } from '../ink';
import { sectionUnder } from '../membership';
import type { Scene } from '../Scene';
import type { Edit } from './Edit';
import { makeRoomFor } from './makeRoom';

/** Part of a canvas, by id, whose references all point within it. Copying and importing both make one. */
export const clipSchema = z.object({
  sections: z.record(idSchema, sectionSchema),
  cards: z.record(idSchema, cardSchema),
  arrows: z.record(idSchema, arrowSchema),
  strokes: z.record(idSchema, strokeSchema),
});

export type Clip = z.output<typeof clipSchema>;

export function countElements(clip: Clip): number {
  return Object.values(clip).reduce((count, records) => count + Object.keys(records).length, 0);
}

export function clipBounds({ sections, cards, strokes }: Clip): Rect | undefined {
  return boundsOf([
    ...Object.values(sections),
    ...Object.values(cards),
    ...Object.values(strokes).map(stroke => strokeBounds(stroke)),
  ]);
}

function withReferences(
  resource: ResourceName,
  fields: Fields,
  replace: (id: string) => string | undefined,
): Fields {
  const replaced = RESOURCES[resource].references.map(
    ({ field }) => [field, replace(fields[field] as string) ?? null] as const,
  );
  return { ...fields, ...Object.fromEntries(replaced) };
}

/** Nodes with their contents, and the arrows that have both ends among them. */
export function copyClip(scene: Scene, ids: Iterable<string>): Clip {
  const nodes = scene.withContents(ids);
  const copiedIds = new Set(nodes.map(({ id }) => id));
  const clip: Record<keyof Clip, Record<string, Fields>> = {
    sections: {},
    cards: {},
    arrows: {},
    strokes: {},
  };
  const take = (resource: keyof Clip, record: AnyRecord): void => {
    clip[resource][record.id] = withReferences(resource, writableFields(resource, record), id =>
      copiedIds.has(id) ? id : undefined,
    );
  };
  for (const { resource, record, id } of nodes) {
    take(resource, record);
    for (const arrow of scene.arrowsOf(id)) {
      if (copiedIds.has(arrowEndId(arrow, 'from')) && copiedIds.has(arrowEndId(arrow, 'to')))
        take('arrows', arrow);
    }
  }
  return clip as Clip;
}

/**
 * Adds a copy of a clip under new ids, moved by `offset`. Gives the ids of its outermost nodes,
 * which join the given section, or else those that they land in.
 */
export function pasteClip(edit: Edit, clip: Clip, offset: Point, sectionId?: string): string[] {
  const placed = (['sections', 'cards'] as const)
    .flatMap(resource =>
      Object.entries<Rect & Fields & { z: number }>(clip[resource]).map(([id, fields]) => ({
        resource,
        id,
        fields,
      })),
    )
    .sort((a, b) => a.fields.z - b.fields.z);
  const newIds = new Map(placed.map(({ id }) => [id, newId()]));
  const renamed = (resource: ResourceName, fields: Fields): Fields =>
    withReferences(resource, fields, id => newIds.get(id));

  const outermost: string[] = [];
  for (const { resource, id, fields } of placed) {
    const rect = translate(fields, offset);
    const copy = renamed(resource, { ...fields, ...rect, z: edit.nextZ() });
    const node = edit.create(resource, copy, newIds.get(id));
    if (copy.sectionId ?? copy.parentId) continue;
    edit.file(node, sectionId ?? sectionUnder(edit.scene, { resource, rect })?.id ?? null);
    outermost.push(node.id);
  }
  for (const arrow of Object.values(clip.arrows)) edit.create('arrows', renamed('arrows', arrow));
  for (const stroke of Object.values(clip.strokes)) {
    edit.create('strokes', {
      ...stroke,
      points: stroke.points.map(([x, y]) => [x + offset.x, y + offset.y]),
    });
  }
  if (sectionId) makeRoomFor(edit, sectionId);
  return outermost;
}
