import PriorityQueue from 'fastpriorityqueue';
import type { Point } from '../geometry';
import type { Obstacle } from './Survey';
import type { Terrain } from './Terrain';
import { portOf, type Gate } from './gates';
import type { Both } from './pair';
import { advanced, dot, headingOf, lengthBetween, lengthOf, reversed } from './vectors';

/** The length that a way would go to save a turn of 60 degrees. */
const TURN_COST = 90;
/** A curve is smoother for each corner that it does not have to touch. */
const CORNER_COST = 40;
/** A way that is too short to turn in would be a hook. */
const HOOK = { length: 56, cost: 300 };
/**
 * First the best way is sought. If that takes long, any good one will do, sought from the other
 * end, which soon shows if that end is shut in. Then the search gives up.
 */
const EFFORTS: Effort[] = [
  { haste: 1, doubt: 0, legs: 200, legsAmongFew: 400, isBackward: false },
  { haste: 2.5, doubt: 800, legs: 700, legsAmongFew: 2000, isBackward: true },
];
const FEW_CARDS = 40;
/** In a heap of cards a way is unlikely, and would hardly be seen. */
const LEGS_IN_HEAP = 32;
/** Lets a way run exactly along the margin of a card. */
const GRAZE = 0.01;
const DIAGONALS = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

interface Effort {
  /** How much more the distance left counts than the distance gone. */
  haste: number;
  /** Counts against a stop for each card that has barred the way from it. */
  doubt: number;
  legs: number;
  /** A small maze is worth solving to the end. */
  legsAmongFew: number;
  isBackward: boolean;
}

export interface Terminal {
  gate: Gate;
  cost: number;
}

export interface Waypoint extends Point {
  /** The diagonal that leads away from the card whose corner this is. */
  away?: Point;
}

/** It runs from just outside one gate to just outside the other. */
export interface Way {
  gates: Both<Gate>;
  points: Waypoint[];
}

interface Stop extends Waypoint {
  card: Obstacle | undefined;
  terminal: Terminal | undefined;
  arrivals: Leg[];
}

interface Leg {
  before: Leg | undefined;
  /** Where an elbow turns on its way to the stop. */
  bend: Point | undefined;
  stop: Stop;
  heading: Point;
  cost: number;
  /** Such a leg is never taken, but it shows which card is in the way. */
  doublesBack: boolean;
  /** The cards whose corners were already tried from here. */
  met: string[] | undefined;
}

function turnCost(a: Point, b: Point): number {
  return TURN_COST * lengthBetween(a, b);
}

function areOpposed(a: Point, b: Point): boolean {
  return dot(a, b) < -0.999;
}

function stopAt({ x, y }: Point, { away, card, terminal }: Partial<Stop>): Stop {
  return { x, y, away, card, terminal, arrivals: [] };
}

function isOutdone(stop: Stop, heading: Point, cost: number): boolean {
  return stop.arrivals.some(other => other.cost + turnCost(other.heading, heading) <= cost);
}

function swapped<Value>({ from, to }: Both<Value>): Both<Value> {
  return { from: to, to: from };
}

function wayTo(last: Leg): Way {
  const points: Waypoint[] = [];
  let first = last;
  for (let leg: Leg | undefined = last; leg; leg = leg.before) {
    points.push({ x: leg.stop.x, y: leg.stop.y, away: leg.stop.away });
    if (leg.bend) points.push(leg.bend);
    first = leg;
  }
  const gateOf = ({ stop }: Leg): Gate => (stop.terminal as Terminal).gate;
  return { gates: { from: gateOf(first), to: gateOf(last) }, points: points.reverse() };
}

/**
 * A* that builds no graph. It heads for the goal, and only when a card is in the way does it try
 * that card's corners, so its work grows with the cards that it meets and not with the canvas.
 */
class Search {
  private readonly queue = new PriorityQueue<{ leg: Leg; rank: number }>((a, b) => a.rank < b.rank);
  private readonly corners = new Map<string, Stop[]>();
  private readonly goals: Stop[];
  private isInHeap = false;
  private readonly isSquare: boolean;

  constructor(
    private readonly terrain: Terrain,
    terminals: Both<Terminal[]>,
    private readonly effort: Effort,
  ) {
    const outside = (terminal: Terminal): Stop =>
      stopAt(advanced(portOf(terminal.gate), terminal.gate.out, terrain.clearance), { terminal });
    this.isSquare = terrain.pair.style === 'elbow';
    this.goals = terminals.to.map(outside);
    for (const start of terminals.from)
      this.offer({
        before: undefined,
        bend: undefined,
        stop: outside(start),
        heading: start.gate.out,
        cost: start.cost,
        doublesBack: false,
        met: undefined,
      });
  }

  run(): Way | undefined {
    for (let tried = 0; tried < this.mostLegs() && !this.isHopeless();) {
      const leg = this.queue.poll()?.leg as Leg;
      const { before, stop } = leg;
      if (isOutdone(stop, leg.heading, leg.cost)) continue;
      if (++tried === LEGS_IN_HEAP) this.isInHeap = this.terrain.hasEndInHeap();
      const card = before && this.cardAcross(before.stop, leg);
      if (card) {
        this.goRound(card, before);
        // The stop before may have a straighter way to the same corners.
        if (before.before) this.goRound(card, before.before);
      } else if (!leg.doublesBack) {
        if (before && stop.terminal) return wayTo(leg);
        stop.arrivals.push(leg);
        for (const goal of this.goals) this.headFor(goal, leg);
        // Following a wall is the quick way out of a dead end.
        if (stop.card) this.goRound(stop.card, leg);
      }
    }
    return undefined;
  }

  isHopeless(): boolean {
    return this.queue.isEmpty() || this.isInHeap;
  }

  private mostLegs(): number {
    return this.corners.size <= FEW_CARDS ? this.effort.legsAmongFew : this.effort.legs;
  }

  private cardAcross(from: Point, { bend, stop }: Leg): Obstacle | undefined {
    const margin = this.terrain.clearance - GRAZE;
    return (
      (bend && this.terrain.firstHit(from, bend, margin)) ??
      this.terrain.firstHit(bend ?? from, stop, margin)
    );
  }

  private goRound(card: Obstacle, from: Leg): void {
    if ((from.met ??= []).includes(card.id)) return;
    from.met.push(card.id);
    for (const corner of this.cornersOf(card)) {
      const away = corner.away as Point;
      const dx = corner.x - from.stop.x;
      const dy = corner.y - from.stop.y;
      const isOnOutline = dx * away.x * dy * away.y <= 0;
      if ((dx !== 0 || dy !== 0) && (this.isSquare || isOnOutline)) this.headFor(corner, from);
    }
  }

  private cornersOf(card: Obstacle): Stop[] {
    const { id, x, y, w, h } = card;
    let corners = this.corners.get(id);
    if (!corners) {
      corners = DIAGONALS.map(away => {
        const corner = { x: away.x < 0 ? x : x + w, y: away.y < 0 ? y : y + h };
        return stopAt(advanced(corner, away, this.terrain.clearance), { away, card });
      });
      this.corners.set(id, corners);
    }
    return corners;
  }

  private headFor(stop: Stop, before: Leg): void {
    const { x, y } = before.stop;
    if (!this.isSquare || x === stop.x || y === stop.y) return this.travel(before, undefined, stop);
    this.travel(before, { x: stop.x, y }, stop);
    this.travel(before, { x, y: stop.y }, stop);
  }

  private travel(before: Leg, bend: Point | undefined, stop: Stop): void {
    const setOff = headingOf(before.stop, bend ?? stop, before.heading);
    const heading = bend ? headingOf(bend, stop, setOff) : setOff;
    const onward = stop.terminal ? reversed(stop.terminal.gate.out) : heading;
    const length = this.lengthOf(stop.x - before.stop.x, stop.y - before.stop.y);
    const turns =
      turnCost(before.heading, setOff) + turnCost(setOff, heading) + turnCost(heading, onward);
    const toll = stop.terminal?.cost ?? (this.isSquare ? 0 : CORNER_COST);
    const isHook = stop.terminal && !before.before && turns > 0 && length < HOOK.length;
    const cost = before.cost + length + turns + toll + (isHook ? HOOK.cost : 0);
    const doublesBack = areOpposed(before.heading, setOff) || areOpposed(heading, onward);
    if (!isOutdone(stop, heading, cost))
      this.offer({ before, bend, stop, heading, cost, doublesBack, met: undefined });
  }

  private offer(leg: Leg): void {
    const left = leg.before && leg.stop.terminal ? 0 : this.leastLeft(leg.stop, leg.heading);
    const doubt = this.effort.doubt * (leg.before?.met?.length ?? 0);
    this.queue.add({ leg, rank: leg.cost + this.effort.haste * left + doubt });
  }

  private leastLeft(from: Stop, heading: Point): number {
    let least = Infinity;
    for (const goal of this.goals) {
      const { gate, cost } = goal.terminal as Terminal;
      const { x, y } = headingOf(from, goal, heading);
      const turns =
        lengthOf(x - heading.x, y - heading.y) + lengthOf(x + gate.out.x, y + gate.out.y);
      // Two half turns add up to a little more than the one corner that an elbow would make.
      const turning = TURN_COST * turns * 0.92;
      least = Math.min(least, cost + turning + this.lengthOf(goal.x - from.x, goal.y - from.y));
    }
    return least;
  }

  private lengthOf(dx: number, dy: number): number {
    return this.isSquare ? Math.abs(dx) + Math.abs(dy) : lengthOf(dx, dy);
  }
}

/** A short way with few turns, from any of the gates at one end to any at the other. */
export function findWay(terrain: Terrain, terminals: Both<Terminal[]>): Way | undefined {
  if (terminals.from.length === 0 || terminals.to.length === 0) return undefined;
  for (const effort of EFFORTS) {
    const search = new Search(terrain, effort.isBackward ? swapped(terminals) : terminals, effort);
    const way = search.run();
    if (way && effort.isBackward)
      return { gates: swapped(way.gates), points: way.points.reverse() };
    if (way || search.isHopeless()) return way;
  }
  return undefined;
}
