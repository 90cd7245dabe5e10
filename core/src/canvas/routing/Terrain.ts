import { containsRect, inflate, overlaps, rectBetween, type Point, type Rect } from '../geometry';
import type { Pair } from './pair';
import type { Obstacle, Survey } from './Survey';
import { advanced, boundsOfPoints, entryInto, lengthBetween, passesWithin } from './vectors';

/** A long line is looked at in stretches, so that it depends only on the cards along it. */
const STRETCH = 400;
const MOST_STRETCHES = 32;
/** More cards than this that lie on one another, within this reach, are a heap. */
const HEAP = { cards: 24, reach: 300 };

export interface Manner {
  /** How far a way keeps from cards, and how far it runs straight at each end. */
  clearance: number;
  /** Cards that touch these areas wall an end in, so the arrow may pass under them. */
  excused: Rect[];
}

export const ROOMY: Manner = { clearance: 10, excused: [] };

/** What one arrow has to keep off: other cards, and its own ends unless one holds the other. */
export class Terrain {
  readonly clearance: number;
  private readonly ends: Obstacle[];
  private latest?: { found: Obstacle[]; solids: Obstacle[] };

  constructor(
    private readonly survey: Survey,
    readonly pair: Pair,
    readonly manner: Manner,
  ) {
    this.clearance = manner.clearance;
    this.ends = [pair.from, pair.to].filter(end => end !== pair.outer);
  }

  within(area: Rect): Obstacle[] {
    this.survey.mind(card => overlaps(card, area));
    return this.around(area).filter(solid => overlaps(solid, area));
  }

  firstHit(from: Point, to: Point, margin: number): Obstacle | undefined {
    const count = Math.min(MOST_STRETCHES, Math.ceil(lengthBetween(from, to) / STRETCH));
    const whole = { x: to.x - from.x, y: to.y - from.y };
    for (let stretch = 1, a = from; stretch <= count; stretch++) {
      const b = advanced(from, whole, stretch / count);
      let first: Obstacle | undefined;
      let soonest = Infinity;
      for (const solid of this.around(inflate(rectBetween(a, b), margin))) {
        const entry = entryInto(solid, margin, a, b);
        if (entry >= soonest) continue;
        soonest = entry;
        first = solid;
      }
      if (first) {
        this.mindLine([from, advanced(a, whole, soonest / count)], margin);
        return first;
      }
      a = b;
    }
    this.mindLine([from, to], margin);
    return undefined;
  }

  /** `ownMargin` is kept from the arrow's own two ends. */
  isClear(points: readonly Point[], margin: number, ownMargin = margin): boolean {
    if (points.length < 2) return true;
    const area = inflate(boundsOfPoints(points), margin);
    if (points.length > 2 && Math.min(area.w, area.h) > STRETCH) {
      const middle = Math.floor(points.length / 2);
      return [points.slice(0, middle + 1), points.slice(middle)].every(half =>
        this.isClear(half, margin, ownMargin),
      );
    }
    const blocker = this.around(area).find(
      solid =>
        overlaps(solid, area) &&
        passesWithin(points, this.isOwn(solid) ? ownMargin : margin, solid),
    );
    if (blocker) this.survey.mind(card => card.id === blocker.id);
    else this.mindLine(points, margin);
    return !blocker;
  }

  hasEndInHeap(): boolean {
    return this.ends.some(end => {
      const near = this.within(inflate(end, HEAP.reach)).filter(card => !this.isOwn(card));
      let heaped = 0;
      return near.some(
        card =>
          near.some(other => other !== card && overlaps(other, card)) && ++heaped > HEAP.cards,
      );
    });
  }

  isOwn({ id }: Obstacle): boolean {
    return id === this.pair.from.id || id === this.pair.to.id;
  }

  private mindLine(points: readonly Point[], margin: number): void {
    this.survey.mind(card => passesWithin(points, margin + 1, card));
  }

  private around(area: Rect): Obstacle[] {
    const found = this.survey.around(area);
    if (this.latest?.found !== found)
      this.latest = {
        found,
        solids: this.ends.concat(found.filter(card => this.isInTheWay(card))),
      };
    return this.latest.solids;
  }

  private isInTheWay(card: Obstacle): boolean {
    return !(
      this.isOwn(card) ||
      containsRect(card, this.pair.from) ||
      containsRect(card, this.pair.to) ||
      this.manner.excused.some(area => overlaps(area, card))
    );
  }
}
