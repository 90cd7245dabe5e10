import equal from 'fast-deep-equal';
import { centredOn, sameRect, translate, type Point, type Rect } from '../geometry';
import { labelSize } from '../labels';
import type { BoxIndex, Lookup } from './BoxIndex';
import { centred, runsOf, type Run } from './elbows';
import type { Gate } from './gates';
import { labelPlace } from './labelling';
import { laneShifts, tracksOf, type Track } from './lanes';
import { inLanes, type Line } from './lines';
import { ENDS, pairOf, type Both, type Pair } from './pair';
import { lineFor, planFor, type Plan } from './plan';
import { placed, shapeOf, type Shape } from './shapes';
import { straightened } from './sides';
import { spread, type Landing } from './spread';
import { Survey, type Notes } from './Survey';
import { Terrain } from './Terrain';
import type { ArrowRoute, RoutingLink, RoutingNode } from './types';
import { reversed } from './vectors';

const MOST_LABELS_AVOIDED = 8;

/** One arrow's route, with the stages that led to it. A stage's notes include those before it. */
export interface Routed {
  link: RoutingLink;
  origin: Rect;
  pair: Pair;
  plan: Plan;
  notes: Notes;
  gates: Both<Gate>;
  traced: { line: Line; runs: Run[]; notes: Notes } | undefined;
  shifts: number[];
  drawn: { shape: Shape; labelAt: Point; taken: Rect[]; notes: Notes } | undefined;
  route: ArrowRoute | undefined;
}

/** The canvas as it is to be, and the routes as they were. */
export interface World {
  nodeOf(id: string): RoutingNode | undefined;
  obstacles: Lookup;
  links: ReadonlyMap<string, RoutingLink>;
  linkIdsAt(nodeId: string): Iterable<string>;
  routed: ReadonlyMap<string, Routed>;
  tracks: BoxIndex<Track>;
}

/**
 * Works out what follows when some arrows may be out of date, and changes nothing in the world.
 * An edit keeps the result and a preview drops it, which is why the two always agree.
 */
export class Revision {
  /** Undefined stands for an arrow that has gone. */
  readonly routed = new Map<string, Routed | undefined>();
  readonly tracks = new Map<string, Track[]>();
  private readonly surveys = new Map<string, Survey>();
  private readonly unsettledNodeIds = new Set<string>();

  constructor(
    private readonly world: World,
    staleIds: Iterable<string>,
    private readonly disturbed?: Rect,
  ) {
    for (const id of staleIds) this.replan(id);
    this.unsettledNodeIds.forEach(id => this.spreadEnds(id));
    this.routed.forEach((arrow, id) => this.trace(id, arrow));
    if (this.tracks.size > 0) this.assignLanes();
    const drawnIds = new Set<string>();
    this.routed.forEach((arrow, id) => {
      if (arrow && !drawnIds.has(id)) this.drawWithTwins(arrow, drawnIds);
    });
  }

  private current(id: string): Routed | undefined {
    return (this.routed.has(id) ? this.routed : this.world.routed).get(id);
  }

  private editable(id: string): Routed {
    const arrow = this.routed.get(id) ?? { ...(this.world.routed.get(id) as Routed) };
    this.routed.set(id, arrow);
    return arrow;
  }

  private surveyFor({ link, origin }: Routed, earlier: Notes): Survey {
    return this.surveys.get(link.id) ?? new Survey(this.world.obstacles, origin, earlier);
  }

  private replan(id: string): void {
    const { world } = this;
    const before = world.routed.get(id);
    const link = world.links.get(id);
    const from = link && world.nodeOf(link.from);
    const to = link && world.nodeOf(link.to);
    if (from && to) {
      const origin = from.rect;
      const pair = pairOf(link, from, to);
      const isSame =
        before?.link === link &&
        ENDS.every(end => sameRect(before.pair[end], pair[end])) &&
        new Survey(world.obstacles, origin, before.drawn?.notes).stillHolds(
          sameRect(before.origin, origin) ? this.disturbed : undefined,
        );
      if (isSame) {
        this.editable(id).origin = origin;
        return;
      }
      const survey = new Survey(world.obstacles, origin);
      this.surveys.set(id, survey);
      const plan = planFor(pair, survey);
      this.routed.set(id, {
        link,
        origin,
        pair,
        plan,
        notes: survey.notes(),
        gates: plan.gates,
        traced: undefined,
        shifts: before?.shifts ?? [],
        drawn: undefined,
        route: before?.route,
      });
      this.unsettledNodeIds.add(link.from).add(link.to);
    } else {
      this.routed.set(id, undefined);
    }
    if (before) this.unsettledNodeIds.add(before.link.from).add(before.link.to);
    // Other labels may have been keeping off the one that it had.
    if (before?.link.label)
      for (const twinId of this.labelledBetween(before.link)) this.editable(twinId);
  }

  private spreadEnds(nodeId: string): void {
    const landings: Landing[] = [];
    for (const id of this.world.linkIdsAt(nodeId)) {
      const arrow = this.current(id);
      for (const end of ENDS) {
        if (arrow?.link[end] === nodeId)
          landings.push({ id, end, label: arrow.link.label, pair: arrow.pair, plan: arrow.plan });
      }
    }
    spread(landings, ({ id, end }, gate) => {
      if (equal(this.current(id)?.gates[end], gate)) return;
      const arrow = this.editable(id);
      arrow.gates = { ...arrow.gates, [end]: gate };
      arrow.traced = undefined;
    });
  }

  private trace(id: string, arrow: Routed | undefined): void {
    if (arrow && !arrow.traced) {
      const survey = this.surveyFor(arrow, arrow.notes);
      const terrain = new Terrain(survey, arrow.pair, arrow.plan.manner);
      let line = lineFor(arrow.plan, straightened(arrow.gates), terrain);
      const isElbow = arrow.pair.style === 'elbow';
      if (isElbow) line = { ...line, corners: centred(line.corners, terrain) };
      const runs = isElbow ? runsOf(line.corners, arrow.gates, terrain) : [];
      arrow.traced = { line, runs, notes: survey.notes() };
      // Runs that come out the same keep their lanes. Any others are about to be given new ones.
      arrow.shifts = runs.map((_, position) => arrow.shifts[position] ?? 0);
      arrow.drawn = undefined;
    }
    const tracks = arrow?.traced ? tracksOf(id, arrow.traced.runs, arrow.origin) : [];
    if (!equal(tracks, this.world.tracks.of(id))) this.tracks.set(id, tracks);
  }

  private assignLanes(): void {
    const joined = [...this.tracks.values()].flat();
    const left = [...this.tracks.keys()].flatMap(id => this.world.tracks.of(id));
    laneShifts(joined, left, this.world.tracks.supposing(this.tracks)).forEach(
      (shift, { id, position }) => {
        if (this.current(id)?.shifts[position] === shift) return;
        const arrow = this.editable(id);
        arrow.shifts = arrow.shifts.map((kept, at) => (at === position ? shift : kept));
        arrow.drawn = undefined;
      },
    );
  }

  private labelledBetween({ from, to }: RoutingLink): string[] {
    return [...this.world.linkIdsAt(from)]
      .filter(id => {
        const link = this.current(id)?.link;
        return link?.label && (link.from === from ? link.to : link.from) === to;
      })
      .sort();
  }

  /** Labels between one pair of cards are placed one after another, each off the ones before. */
  private drawWithTwins(arrow: Routed, drawnIds: Set<string>): void {
    if (!arrow.link.label) return this.draw(arrow, []);
    const labels: Rect[] = [];
    for (const id of this.labelledBetween(arrow.link)) {
      const twin = this.editable(id);
      this.draw(twin, labels.slice(-MOST_LABELS_AVOIDED));
      labels.push(
        centredOn((twin.route as ArrowRoute).labelAt, labelSize(twin.link.label as string)),
      );
      drawnIds.add(id);
    }
  }

  private draw(arrow: Routed, labels: Rect[]): void {
    const taken = labels.map(rect => translate(rect, reversed(arrow.origin)));
    if (!arrow.drawn || !equal(arrow.drawn.taken, taken)) {
      const { line, notes } = arrow.traced as NonNullable<Routed['traced']>;
      const survey = this.surveyFor(arrow, notes);
      const terrain = new Terrain(survey, arrow.pair, arrow.plan.manner);
      const shape = shapeOf(inLanes(line, arrow.shifts));
      const labelAt = labelPlace(
        shape.points,
        arrow.link.label,
        area => terrain.within(area),
        taken,
      );
      arrow.drawn = { shape, labelAt, taken, notes: survey.notes() };
    }
    const route = placed(arrow.drawn.shape, arrow.drawn.labelAt, arrow.origin);
    if (route.path !== arrow.route?.path || !equal(route, arrow.route)) arrow.route = route;
  }
}
