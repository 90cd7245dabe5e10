import {
  containsRect,
  inflate,
  overlaps,
  sameRect,
  translate,
  type Point,
  type Rect,
} from '../geometry';
import type { Lookup } from './BoxIndex';
import { reversed } from './vectors';

/** A probe takes in a little more than was asked, since the next question is usually next door. */
const SURPLUS = 40;
const RECENT_PROBES = 64;

export interface Obstacle extends Rect {
  id: string;
}

interface Probe {
  area: Rect;
  found: Obstacle[];
}

/** Whether an answer might have been different, had this card come or gone. */
type Concern = (card: Obstacle) => boolean;

export interface Notes {
  probes: Probe[];
  concerns: Concern[];
}

const NO_NOTES: Notes = { probes: [], concerns: [] };

/**
 * One arrow's only view of the cards, measured from its own origin. It notes what was seen and what
 * mattered, so whatever was worked out from it can be kept for as long as those notes hold.
 */
export class Survey {
  private readonly probes: Probe[] = [];
  private readonly concerns: Concern[] = [];

  constructor(
    private readonly lookup: Lookup,
    private readonly origin: Point,
    private readonly earlier = NO_NOTES,
  ) {}

  /** Every card that touches the area, and perhaps some near it, always in the same order. */
  around(asked: Rect): Obstacle[] {
    const oldest = Math.max(0, this.probes.length - RECENT_PROBES);
    for (let position = this.probes.length - 1; position >= oldest; position--) {
      const probe = this.probes[position] as Probe;
      if (containsRect(probe.area, asked)) return probe.found;
    }
    const area = inflate(asked, SURPLUS);
    const found = this.look(area).sort((a, b) => a.x - b.x || a.y - b.y || (a.id < b.id ? -1 : 1));
    this.probes.push({ area, found });
    return found;
  }

  mind(concern: Concern): void {
    this.concerns.push(concern);
  }

  notes(): Notes {
    return {
      probes: this.earlier.probes.concat(this.probes),
      concerns: this.earlier.concerns.concat(this.concerns),
    };
  }

  /** `disturbed`, if given, is the only part of the canvas that can look different from here. */
  stillHolds(disturbed?: Rect): boolean {
    const { probes, concerns } = this.earlier;
    const suspect = disturbed && inflate(translate(disturbed, reversed(this.origin)), 1);
    const changed: Obstacle[] = [];
    for (const { area, found } of probes) {
      if (suspect && !overlaps(suspect, area)) continue;
      const gone = new Map(found.map(card => [card.id, card]));
      for (const card of this.look(area)) {
        const before = gone.get(card.id);
        if (before && sameRect(before, card)) gone.delete(card.id);
        else changed.push(card);
      }
      gone.forEach(card => changed.push(card));
    }
    return !changed.some(card => concerns.some(concern => concern(card)));
  }

  private look(area: Rect): Obstacle[] {
    return this.lookup(translate(area, this.origin)).map(({ id, minX, minY, maxX, maxY }) => ({
      x: minX - this.origin.x,
      y: minY - this.origin.y,
      w: maxX - minX,
      h: maxY - minY,
      id,
    }));
  }
}
