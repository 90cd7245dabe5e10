import { clamp, type Point } from '../geometry';
import { labelSize } from '../labels';
import { axisAlong, portOf, runsClockwise, withSlot, type Gate } from './gates';
import { OTHER_END, type End, type Pair } from './pair';
import type { Plan } from './plan';
import { aheadBy, toEighths } from './vectors';

const SPACING = 20;
const LEAST_SPACING = 12;
const LABEL_SPACING = 6;
/** An arrow that is dead straight holds its place against the others. */
const STRAIGHT_WEIGHT = 1000;

/** One end of an arrow, on the card that it touches. */
export interface Landing {
  id: string;
  end: End;
  label: string | null;
  pair: Pair;
  plan: Plan;
}

interface Claim {
  landing: Landing;
  /** Measured from the card's own corner, since each arrow has an origin of its own. */
  gate: Gate;
  corner: number;
  otherId: string;
  /** Where the arrow heads first, and where it ends. */
  bearing: number;
  finalBearing: number;
  /** Arrows between one pair go clockwise round one end and back round the other, or they would cross. */
  winding: number;
}

/** Rises with the angle at which a point is seen from the middle of a gate. */
function bearingOf(gate: Gate, point: Point): number {
  const along = point[axisAlong(gate.side).at] - (gate.least + gate.most) / 2;
  const ahead = aheadBy(portOf(gate), gate.out, point);
  const share = along / (Math.abs(along) + Math.abs(ahead) || 1);
  return ahead >= 0 ? share : Math.sign(along) * 2 - share;
}

function claimOf(landing: Landing): Claim {
  const { end, pair, plan } = landing;
  const gate = plan.gates[end];
  const target = portOf(plan.gates[OTHER_END[end]]);
  const way = plan.detour?.points.slice(1, -1) ?? [];
  const isAside = (point: Point): boolean => point[axisAlong(gate.side).at] !== gate.at;
  const firstTurn = (end === 'from' ? way : way.reverse()).find(isAside);
  const otherId = pair[OTHER_END[end]].id;
  const isFirst = otherId === pair[end].id ? end === 'from' : pair[end].id < otherId;
  const corner = pair[end][axisAlong(gate.side).at];
  return {
    landing,
    gate: withSlot(gate, gate.at - corner, gate.least - corner, gate.most - corner),
    corner,
    otherId,
    bearing: bearingOf(gate, firstTurn ?? target),
    finalBearing: bearingOf(gate, target),
    winding: isFirst === runsClockwise(gate.side) ? 1 : -1,
  };
}

function inOrder(claims: Claim[]): Claim[] {
  // Arrows between one pair share a bearing, whichever way each points.
  const bundles = new Map<string, Claim>();
  for (const claim of claims) {
    const { plan, end } = claim.landing;
    const key = claim.otherId + plan.gates[OTHER_END[end]].side;
    const first = bundles.get(key) ?? claim;
    bundles.set(key, first);
    claim.bearing = first.bearing;
    claim.finalBearing = first.finalBearing;
  }
  return claims.sort(
    (a, b) =>
      a.bearing - b.bearing ||
      a.finalBearing - b.finalBearing ||
      a.winding - b.winding ||
      (a.landing.id < b.landing.id ? -a.winding : a.winding),
  );
}

/** Those whose gates overlap, in the order in which they are to lie. */
function crowdsOf(claims: Claim[]): Claim[][] {
  const crowds: Claim[][] = [];
  const nameOf = ({ landing }: Claim): string => landing.id + landing.end;
  claims.sort((a, b) => {
    if (a.gate.side !== b.gate.side) return a.gate.side < b.gate.side ? -1 : 1;
    return a.gate.most - b.gate.most || (nameOf(a) < nameOf(b) ? -1 : 1);
  });
  for (const claim of claims) {
    const crowd = crowds[crowds.length - 1];
    const first = crowd?.[0]?.gate;
    if (first?.side === claim.gate.side && claim.gate.least <= first.most) crowd?.push(claim);
    else crowds.push([claim]);
  }
  return crowds.map(inOrder);
}

function spacingBetween(a: Claim, b: Claim): number {
  const { size } = axisAlong(a.gate.side);
  const half = ({ landing: { label } }: Claim): number => (label ? labelSize(label)[size] / 2 : 0);
  return a.otherId === b.otherId ? Math.max(SPACING, half(a) + half(b) + LABEL_SPACING) : SPACING;
}

/** The nearest numbers to these that never fall: neighbours that are out of order share their mean. */
function pooled(wishes: { value: number; weight: number }[]): number[] {
  const pools: { value: number; weight: number; count: number }[] = [];
  for (let { value, weight } of wishes) {
    let count = 1;
    for (let last = pools.at(-1); last && last.value > value; last = pools.at(-1)) {
      value = (value * weight + last.value * last.weight) / (weight + last.weight);
      weight += last.weight;
      count += last.count;
      pools.pop();
    }
    pools.push({ value, weight, count });
  }
  return pools.flatMap(({ value, count }) => Array<number>(count).fill(value));
}

function placesOf(crowd: Claim[]): number[] {
  const least = crowd.reduce((limit, { gate }) => Math.max(limit, gate.least), -Infinity);
  const most = crowd.reduce((limit, { gate }) => Math.min(limit, gate.most), Infinity);
  let breadth = 0;
  const steps = crowd.map(
    (claim, at) => (breadth += at && spacingBetween(crowd[at - 1] as Claim, claim)),
  );
  const squeeze = Math.min(1, (most - least) / breadth);
  const offsetAt = (at: number): number => (steps[at] as number) * squeeze;
  const wishes = crowd.map(({ gate, landing: { plan } }, at) => ({
    value: gate.at - offsetAt(at),
    weight: !plan.detour && plan.gates.from.at === plan.gates.to.at ? STRAIGHT_WEIGHT : 1,
  }));
  return pooled(wishes).map((start, at) =>
    toEighths(clamp(start, least, most - breadth * squeeze) + offsetAt(at)),
  );
}

/** Gives each end on one card its own part of its gate, in an order in which they do not cross. */
export function spread(landings: Landing[], place: (landing: Landing, gate: Gate) => void): void {
  const sideOf = ({ plan, end }: Landing): string => plan.gates[end].side;
  const claims: Claim[] = [];
  for (const landing of landings) {
    if (landings.some(other => other !== landing && sideOf(other) === sideOf(landing)))
      claims.push(claimOf(landing));
    else place(landing, landing.plan.gates[landing.end]);
  }
  for (const crowd of crowdsOf(claims)) {
    const places = crowd.length > 1 ? placesOf(crowd) : [];
    crowd.forEach(({ landing, gate, corner }, position) => {
      const at = places[position] ?? gate.at;
      const playToward = (neighbour = Infinity): number =>
        toEighths(Math.max(0, Math.abs(neighbour - at) - LEAST_SPACING) / 2);
      const least = Math.max(gate.least, at - playToward(places[position - 1]));
      const most = Math.min(gate.most, at + playToward(places[position + 1]));
      place(landing, withSlot(gate, corner + at, corner + least, corner + most));
    });
  }
}
