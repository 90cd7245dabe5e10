import { z } from 'zod';
import { defineCardKind } from './definition';
import { formatDuration, LONGEST_SECONDS } from './typed/duration';
import { joined, labelled, lineField } from './wording';

export const TIMER_MODES = ['countdown', 'stopwatch'] as const;

const schema = z.strictObject({
  label: lineField,
  mode: z.enum(TIMER_MODES).default('countdown'),
  /** The length of a countdown. */
  seconds: z.int().min(1).max(LONGEST_SECONDS).default(300),
  /** When the present run began, in milliseconds since 1970. Null while it is stopped. */
  startedAt: z.int().min(0).nullable().default(null),
  /** What earlier runs add up to. */
  elapsedMs: z.int().min(0).default(0),
});

type Timer = z.output<typeof schema>;

export interface TimerReading {
  state: 'ready' | 'running' | 'paused' | 'ended';
  /** What the face shows. */
  seconds: number;
  elapsedMs: number;
}

export function readTimer(content: Timer, now: number): TimerReading {
  const { mode, startedAt } = content;
  // The device that started it may have a clock that is ahead of this one.
  const elapsedMs = content.elapsedMs + (startedAt === null ? 0 : Math.max(0, now - startedAt));
  const passed = Math.floor(elapsedMs / 1000);
  const seconds = mode === 'stopwatch' ? passed : Math.max(0, content.seconds - passed);
  if (mode === 'countdown' && seconds === 0) return { state: 'ended', seconds, elapsedMs };
  if (startedAt !== null) return { state: 'running', seconds, elapsedMs };
  return { state: elapsedMs > 0 ? 'paused' : 'ready', seconds, elapsedMs };
}

/** When a countdown that has been started reaches zero. */
export function timerEnd({ mode, seconds, startedAt, elapsedMs }: Timer): number | undefined {
  return mode === 'countdown' && startedAt !== null
    ? startedAt + seconds * 1000 - elapsedMs
    : undefined;
}

/** Starts a stopped timer, and pauses a running one. */
export function toggledTimer(content: Timer, now: number): Timer {
  return {
    ...content,
    startedAt: content.startedAt === null ? now : null,
    elapsedMs: readTimer(content, now).elapsedMs,
  };
}

export function resetTimer(content: Timer): Timer {
  return { ...content, startedAt: null, elapsedMs: 0 };
}

/** Does not depend on the clock, so that an export of the same card is always the same. */
function restingFace({ mode, seconds, elapsedMs }: Timer): string {
  return formatDuration(mode === 'countdown' ? seconds : Math.floor(elapsedMs / 1000));
}

export const timer = defineCardKind({
  schema,
  size: { w: 220, h: 82 },
  toText: content => joined([content.label, restingFace(content)]),
  toMarkdown: content => labelled(content.label, restingFace(content)),
});
