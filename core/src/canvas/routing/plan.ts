import { inflate, SIDES } from '../geometry';
import { freeGates, openGate, portOf, type Gate } from './gates';
import { clearPlainLine, lineAlong, plainLine, type Line } from './lines';
import { ENDS, LEAST_GAP, sideToward, type Both, type End, type Pair } from './pair';
import { findWay, type Terminal, type Way } from './search';
import { BENDING_GAP, bluntSides, naturalSides, parted, settled } from './sides';
import type { Survey } from './Survey';
import { ROOMY, Terrain, type Manner } from './Terrain';
import { advanced, entryInto } from './vectors';

const TIGHT: Manner = { clearance: 4, excused: [] };
/** In units of length. A detour keeps the sides it would have had, unless others are clearly better. */
const SIDE_COST = { unnatural: 40, cramped: 200 };
const TURNING_ROOM = 150;

/** Which gates an arrow takes, and how it would run if it were the only arrow. */
export interface Plan {
  gates: Both<Gate>;
  manner: Manner;
  /** At most one of these is known. With neither, the arrow avoids nothing. */
  direct?: Line;
  detour?: Way;
}

function planDirect(terrain: Terrain): Plan | undefined {
  const { pair } = terrain;
  const hasChoice = !pair.isLoop && !pair.outer && !(pair.pins.from && pair.pins.to);
  const gap = hasChoice ? sideToward(pair.from, pair.to).gap : Infinity;
  if (gap < LEAST_GAP) return undefined;

  for (const sides of naturalSides(pair)) {
    const arrivals = freeGates(terrain, 'to', sides.to, true);
    for (const from of freeGates(terrain, 'from', sides.from, true)) {
      for (const to of arrivals) {
        const gates = settled(pair, { from, to });
        const hasRoom = gap >= BENDING_GAP || gates.from.at === gates.to.at;
        const direct = hasRoom && clearPlainLine(terrain, gates);
        if (direct) return { gates, manner: terrain.manner, direct };
      }
    }
  }
  return undefined;
}

function terminalsAt(terrain: Terrain, end: End): Terminal[] {
  const pin = terrain.pair.pins[end];
  const natural = bluntSides(terrain.pair)[end];
  return (pin ? [pin] : SIDES)
    .flatMap(side => freeGates(terrain, end, side))
    .map(gate => (terrain.pair.isLoop ? parted(gate, end) : gate))
    .map(gate => {
      const port = portOf(gate);
      const ahead = advanced(port, gate.out, TURNING_ROOM);
      const card = terrain.firstHit(port, ahead, 0);
      const crampedness = card ? 1 - Math.min(1, entryInto(card, 0, port, ahead)) : 0;
      const cost =
        (gate.side === natural ? 0 : SIDE_COST.unnatural) + crampedness * SIDE_COST.cramped;
      return { gate, cost };
    });
}

function planDetour(terrain: Terrain): Plan | undefined {
  const detour = findWay(terrain, {
    from: terminalsAt(terrain, 'from'),
    to: terminalsAt(terrain, 'to'),
  });
  return detour && { gates: detour.gates, manner: terrain.manner, detour };
}

function planAvoiding(pair: Pair, survey: Survey): Plan | undefined {
  const attempt = (terrain: Terrain): Plan | undefined =>
    planDirect(terrain) ?? planDetour(terrain);
  const roomy = attempt(new Terrain(survey, pair, ROOMY));
  if (roomy) return roomy;

  // An end that is walled in passes under its neighbours, and still goes round everything else.
  const tight = new Terrain(survey, pair, TIGHT);
  const excused = ENDS.filter(end => terminalsAt(tight, end).length === 0).map(end =>
    inflate(pair[end], 2 * ROOMY.clearance),
  );
  return attempt(excused.length > 0 ? new Terrain(survey, pair, { ...ROOMY, excused }) : tight);
}

function planBlunt(pair: Pair): Plan {
  const sides = bluntSides(pair);
  const gates = { from: openGate(pair, 'from', sides.from), to: openGate(pair, 'to', sides.to) };
  return { gates: settled(pair, gates), manner: ROOMY };
}

export function planFor(pair: Pair, survey: Survey): Plan {
  return (pair.style !== 'straight' && planAvoiding(pair, survey)) || planBlunt(pair);
}

/** The line of a plan, once its ends have made room for other arrows. */
export function lineFor(plan: Plan, gates: Both<Gate>, terrain: Terrain): Line {
  const { direct, detour } = plan;
  const hasMoved = gates.from.at !== plan.gates.from.at || gates.to.at !== plan.gates.to.at;
  if (hasMoved && (direct || detour)) {
    const line = clearPlainLine(terrain, gates);
    if (line) return line;
    const way = findWay(terrain, {
      from: [{ gate: gates.from, cost: 0 }],
      to: [{ gate: gates.to, cost: 0 }],
    });
    if (way) return lineAlong(terrain, way);
  }
  if (detour) return clearPlainLine(terrain, plan.gates) ?? lineAlong(terrain, detour);
  return direct ?? plainLine(terrain, gates);
}
