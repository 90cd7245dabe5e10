import { pointOn } from '../axes';
import { clamp, rectBetween, toBox, type Point, type Rect } from '../geometry';
import type { Lookup, OwnedBox } from './BoxIndex';
import type { Run } from './elbows';
import { toEighths } from './vectors';

const LANE = 12;
const SPACINGS = [LANE, 9, 6, 4];
const LEAST_SPACING = 3;
/** More runs than this cannot be told apart in one corridor, so they are left as they lie. */
const MOST_RUNS = 64;

/** A run of an elbow, on the canvas. */
export interface Track extends Run, OwnedBox {
  position: number;
}

function stripOf(
  { axis, start, stop, at }: Pick<Run, 'axis' | 'start' | 'stop' | 'at'>,
  reach: number,
): Rect {
  return rectBetween(pointOn(axis, start, at - reach), pointOn(axis, stop, at + reach));
}

export function tracksOf(id: string, runs: readonly Run[], origin: Point): Track[] {
  return runs.map((run, position) => {
    const { axis, startTurn, stopTurn } = run;
    const start = run.start + origin[axis.at];
    const stop = run.stop + origin[axis.at];
    const at = run.at + origin[axis.crossAt];
    const least = run.least + origin[axis.crossAt];
    const most = run.most + origin[axis.crossAt];
    const { minX, minY, maxX, maxY } = toBox(stripOf({ axis, start, stop, at }, 0));
    // prettier-ignore
    return { minX, minY, maxX, maxY, id, position, axis, start, stop, at, least, most, startTurn, stopTurn };
  });
}

function isAtEnd({ startTurn, stopTurn }: Track): boolean {
  return startTurn === 0 || stopTurn === 0;
}

/** Runs that meet end to end count too, since they would read as one line. */
function areAbreast(a: Track, b: Track): boolean {
  return a.axis === b.axis && a.id !== b.id && a.start <= b.stop && b.start <= a.stop;
}

/** Ends are spread already, so they give way only to a run that all but covers them. */
function shareCorridor(a: Track, b: Track): boolean {
  return areAbreast(a, b) && (Math.abs(a.at - b.at) < LEAST_SPACING || !isAtEnd(a) || !isAtEnd(b));
}

/** Positive if `a` crosses `b` less on its far side: a run belongs on the side to which it turns off. */
function pullOf(a: Track, b: Track): number {
  const isBeside = (at: number): boolean => at >= b.start && at <= b.stop;
  return (isBeside(a.start) ? a.startTurn : 0) + (isBeside(a.stop) ? a.stopTurn : 0);
}

function inOrder(corridor: Track[]): Track[] {
  const leanOf = (a: Track, b: Track): number => {
    const canBeBeyond = a.most - b.least >= LANE / 2;
    const canBeBefore = b.most - a.least >= LANE / 2;
    if (canBeBeyond !== canBeBefore) return canBeBeyond ? 1 : -1;
    return Math.sign(pullOf(a, b) - pullOf(b, a));
  };
  const waiting = corridor
    .sort((a, b) => a.at - b.at || a.position - b.position || (a.id < b.id ? -1 : 1))
    .map(track => ({
      track,
      after: new Set(
        corridor.filter(other => areAbreast(track, other) && leanOf(track, other) > 0),
      ),
    }));
  return corridor.map(() => {
    const next = waiting.reduce((best, other) =>
      other.after.size < best.after.size ? other : best,
    );
    waiting.splice(waiting.indexOf(next), 1);
    for (const { after } of waiting) after.delete(next.track);
    return next.track;
  });
}

/** Where each track lies when all are pushed one way, each just clear of those before it. */
function packed(
  tracks: Track[],
  step: number,
  startOf: (track: Track) => number,
): Map<Track, number> {
  const further = step > 0 ? Math.max : Math.min;
  const places = new Map<Track, number>();
  for (const track of step > 0 ? tracks : tracks.slice().reverse()) {
    let place = startOf(track);
    places.forEach((taken, other) => {
      if (areAbreast(track, other)) place = further(place, taken + step);
    });
    places.set(track, place);
  }
  return places;
}

function layOut(corridor: Track[], shifts: Map<Track, number>): void {
  const tracks = inOrder(corridor);
  const lowestAt = (spacing: number): Map<Track, number> =>
    packed(tracks, spacing, ({ least }) => least);
  const spacing =
    SPACINGS.find(tried => [...lowestAt(tried)].every(([{ most }, place]) => place <= most)) ??
    LEAST_SPACING;
  const lowest = lowestAt(spacing);
  const highest = packed(tracks, -spacing, ({ most }) => most);
  const wishOf = (track: Track): number =>
    clamp(track.at, lowest.get(track) as number, highest.get(track) as number);
  const pushedBack = packed(tracks, -spacing, wishOf);
  packed(tracks, spacing, wishOf).forEach((pushedOn, track) => {
    const place = (pushedOn + (pushedBack.get(track) as number)) / 2;
    shifts.set(track, toEighths(clamp(place, track.least, track.most) - track.at));
  });
}

/** How far each track must move aside, in every corridor that a track has joined or left. */
export function laneShifts(
  joined: Track[],
  left: Track[],
  lookup: Lookup<Track>,
): Map<Track, number> {
  const shifts = new Map<Track, number>();
  const neighboursOf = (track: Track): Track[] =>
    lookup(stripOf(track, 2 * LANE)).filter(
      other => !shifts.has(other) && shareCorridor(track, other),
    );
  const settle = (seed: Track): void => {
    if (shifts.has(seed)) return;
    const corridor = [seed];
    shifts.set(seed, 0);
    for (const track of corridor) {
      for (const other of neighboursOf(track)) {
        shifts.set(other, 0);
        corridor.push(other);
      }
    }
    if (corridor.length > 1 && corridor.length <= MOST_RUNS) layOut(corridor, shifts);
  };
  joined.forEach(settle);
  for (const track of left) neighboursOf(track).forEach(settle);
  return shifts;
}
