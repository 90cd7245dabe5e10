import { asAscii, type Parsed } from './parsed';

export const LONGEST_SECONDS = 100 * 3600 - 1;

const AMOUNT = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const unit = (names: string): string => `(?:${AMOUNT} ?(?:${names}) ?)?`;
const IN_WORDS = new RegExp(
  `^${unit('h|hrs?|hours?|س|ساعة|ساعات')}${unit('m|mins?|minutes?|د|دقيقة|دقائق')}${unit('s|secs?|seconds?|ث|ثانية|ثوان|ثواني')}${AMOUNT}?$`,
);
const AS_CLOCK = /^(?:(\d+):)?(\d+):([0-5]?\d)?$/;

function secondsIn(text: string): number | undefined {
  const match = text ? (AS_CLOCK.exec(text) ?? IN_WORDS.exec(text)) : null;
  if (!match) return undefined;
  const [, hours, minutes, seconds, bare] = match;
  if (seconds && bare) return undefined;
  // A number without a unit is minutes, as in "12" and "1h30", unless it follows minutes.
  const rest = Number(bare ?? 0) * (minutes ? 1 : 60);
  return Number(hours ?? 0) * 3600 + Number(minutes ?? 0) * 60 + Number(seconds ?? 0) + rest;
}

/** In whole seconds. */
export function parseDuration(typed: string): Parsed<number> {
  const seconds = secondsIn(asAscii(typed).toLowerCase().replaceAll(',', '.'));
  if (seconds === undefined) return { problem: 'notDuration' };
  const value = Math.round(seconds);
  return value >= 1 && value <= LONGEST_SECONDS ? { value } : { problem: 'durationOutOfRange' };
}

/** As in "12:00" and "1:02:03". */
export function formatDuration(seconds: number): string {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return [...(hours ? [hours] : []), minutes, seconds % 60]
    .map((part, position) => String(part).padStart(position ? 2 : 1, '0'))
    .join(':');
}
