import { CAPS } from '../../caps';
import { newId } from '../../ids';
import { arrowEndFields } from '../../records/arrow';
import { fieldsOf, type Fields, type ResourceName } from '../../records/resources';
import type { Operation, Patch } from '../../writes/operation';
import { clamp, rectOf, translate, type Point, type Rect } from '../geometry';
import { sectionUnder } from '../membership';
import { grownToHold, type SceneNode } from '../nodes';
import type { Scene } from '../Scene';

export type NodeKey = Pick<SceneNode, 'resource' | 'id'>;

const PARENT_FIELD = { cards: 'sectionId', sections: 'parentId' } as const;

/** Collects one action's changes to a scene, and gives them as one operation for each record. */
export class Edit {
  private readonly byId = new Map<string, Operation>();
  private readonly extents = new Map<string, Rect>();
  private topZ?: number;

  constructor(readonly scene: Scene) {}

  operations(): Operation[] {
    return [...this.byId.values()].flatMap((operation): Operation[] => {
      const record = this.scene.tables[operation.resource][operation.id];
      if (operation.action !== 'update' || !record) return [operation];
      const changed = Object.entries(operation.fields).filter(
        ([field, value]) => fieldsOf(record)[field] !== value,
      );
      return changed.length > 0 ? [{ ...operation, fields: Object.fromEntries(changed) }] : [];
    });
  }

  create<R extends ResourceName>(
    resource: R,
    fields: Patch<R>,
    id = newId(),
  ): { resource: R; id: string } {
    this.byId.set(id, { action: 'create', resource, id, fields: { ...fields } });
    return { resource, id };
  }

  patch({ resource, id }: { resource: ResourceName; id: string }, fields: Fields): void {
    const earlier = this.byId.get(id) ?? { action: 'update', resource, id, fields: {} };
    if (earlier.action !== 'delete')
      this.byId.set(id, { ...earlier, fields: { ...earlier.fields, ...fields } });
  }

  delete({ resource, id }: { resource: ResourceName; id: string }): void {
    this.byId.set(id, { action: 'delete', resource, id });
  }

  /** Creates a card or section on top of the others. Unless told where, it joins the section under it. */
  add<R extends NodeKey['resource']>(
    resource: R,
    rect: Rect,
    fields: Patch<R>,
    parentId?: string | null,
  ): NodeKey {
    const whole = {
      x: Math.round(rect.x),
      y: Math.round(rect.y),
      w: Math.round(rect.w),
      h: Math.round(rect.h),
    };
    const node = this.create(resource, { ...fields, ...whole, z: this.nextZ() });
    this.file(
      node,
      parentId === undefined
        ? (sectionUnder(this.scene, { resource, rect })?.id ?? null)
        : parentId,
    );
    return node;
  }

  connect(from: NodeKey, to: NodeKey, fields: Patch<'arrows'>): string {
    const ends = {
      ...arrowEndFields('from', from.resource, from.id),
      ...arrowEndFields('to', to.resource, to.id),
    };
    return this.create('arrows', { ...fields, ...ends }).id;
  }

  /** Moves a node with everything in it. */
  move(node: SceneNode, by: Point): void {
    const within = (value: number): number =>
      clamp(Math.round(value * 100) / 100, -CAPS.coordinate, CAPS.coordinate);
    for (const moved of [node, ...this.scene.descendantsOf(node.id)]) {
      const { x, y } = translate({ ...moved.record, ...this.written(moved.id) }, by);
      this.patch(moved, { x: within(x), y: within(y) });
      this.extents.set(moved.id, translate(this.extentOf(moved.id), by));
    }
  }

  reshape(node: NodeKey, rect: Rect): void {
    this.patch(node, { ...rectOf(rect) });
    this.extents.set(node.id, rect);
  }

  /** Makes a node a member of a section, or of none, and grows the sections round it to hold it. */
  file(node: NodeKey, parentId: string | null): void {
    this.patch(node, { [PARENT_FIELD[node.resource]]: parentId });
    if (parentId === null) return;
    const parent = { resource: 'sections', id: parentId } as const;
    const before = this.extentOf(parentId);
    const grown = grownToHold(before, this.extentOf(node.id));
    if (grown.w === before.w && grown.h === before.h) return;
    this.reshape(parent, grown);
    const { parentId: outer = this.scene.nodes.get(parentId)?.parentId ?? null } =
      this.written(parentId);
    this.file(parent, outer as string | null);
  }

  /** The room that a node takes, after the changes so far. */
  extentOf(id: string): Rect {
    return (
      this.extents.get(id) ??
      this.scene.nodes.get(id)?.extent ??
      rectOf(this.written(id) as unknown as Rect)
    );
  }

  nextZ(): number {
    this.topZ ??= [...this.scene.nodes.values()].reduce(
      (top, { record }) => Math.max(top, record.z),
      0,
    );
    return ++this.topZ;
  }

  private written(id: string): Fields {
    const operation = this.byId.get(id);
    return operation && operation.action !== 'delete' ? operation.fields : {};
  }
}
