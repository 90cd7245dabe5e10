import RBush, { type BBox } from 'rbush';
import { toBox, type Rect } from '../geometry';

export interface OwnedBox extends BBox {
  id: string;
}

export type Lookup<Box = OwnedBox> = (area: Rect) => Box[];

export function boxOf(id: string, rect: Rect): OwnedBox {
  const { minX, minY, maxX, maxY } = toBox(rect);
  return { minX, minY, maxX, maxY, id };
}

export function rectOf({ minX, minY, maxX, maxY }: BBox): Rect {
  return { x: minX, y: minY, w: maxX - minX, h: maxY - minY };
}

/** A spatial index in which the boxes of one owner are replaced together. */
export class BoxIndex<Box extends OwnedBox = OwnedBox> {
  private readonly tree = new RBush<Box>();
  private readonly byOwner = new Map<string, Box[]>();

  readonly within: Lookup<Box> = area => this.tree.search(toBox(area));

  of(id: string): Box[] {
    return this.byOwner.get(id) ?? [];
  }

  replace(changes: ReadonlyMap<string, Box[]>): void {
    changes.forEach((boxes, id) => {
      for (const box of this.of(id)) this.tree.remove(box);
      if (boxes.length > 0) this.byOwner.set(id, boxes);
      else this.byOwner.delete(id);
    });
    this.tree.load([...changes.values()].flat());
  }

  /** Answers as if `replace` had been called, and changes nothing. */
  supposing(changes: ReadonlyMap<string, Box[]>): Lookup<Box> {
    const added = new RBush<Box>().load([...changes.values()].flat());
    return area =>
      this.within(area)
        .filter(({ id }) => !changes.has(id))
        .concat(added.search(toBox(area)));
  }
}
