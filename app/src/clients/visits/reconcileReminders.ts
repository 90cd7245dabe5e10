import { isEqual } from '@corkloom/core';
import type { Device } from '../../device/device';
import type { TimedReminder } from '../../device/reminders';
import { Shelf } from '../../store/Shelf';

/** By id, the time of each reminder that has rung here or that the system has undertaken to ring. */
const HANDLED = 'reminders';
/** What Android holds. */
const MOST_WAITING = 50;

type Timed = Pick<TimedReminder, 'id' | 'at'>;

interface Outcome {
  isAllowed: boolean;
  /** Due, and never rung on this device. Each is given out once. */
  missed: TimedReminder[];
}

/** Brings the device's reminders in line with the open follow-ups, which come soonest first. */
export async function reconcileReminders<FollowUp extends Timed>(
  { reminders, storage }: Pick<Device, 'reminders' | 'storage'>,
  followUps: readonly FollowUp[],
  word: (followUp: FollowUp) => TimedReminder,
): Promise<Outcome> {
  const shelf = new Shelf(storage);
  const before = ((await shelf.read([HANDLED])).values.get(HANDLED) ?? {}) as Record<
    string,
    number
  >;
  const isAllowed = await reminders.isAllowed();

  const times = new Map(followUps.map(({ id, at }) => [id, at]));
  const outdated = Object.keys(before).filter(id => before[id] !== times.get(id));
  // With the last of them goes the one that stands for several.
  if (outdated.length > 0) await reminders.dismiss(times.size > 0 ? outdated : undefined);

  const now = Date.now();
  const due = followUps.filter(({ at }) => at <= now);
  const coming =
    isAllowed && reminders.schedule ? followUps.slice(due.length, due.length + MOST_WAITING) : [];
  const withdrawn = (await reminders.schedule?.(coming.map(word))) ?? [];

  const after = Object.fromEntries([...due, ...coming].map(({ id, at }) => [id, at]));
  // On a full device a reminder may ring twice, which is better than never.
  if (!isEqual(before, after))
    await shelf.write({ [HANDLED]: times.size > 0 ? after : undefined }).catch(() => undefined);

  // An inexact alarm may still have been waiting, well past its time.
  const missed = due.filter(({ id, at }) => before[id] !== at || withdrawn.includes(id));
  return { isAllowed, missed: missed.map(word) };
}
