import type { Unsubscribe } from './device';

export interface Reminder {
  /** Another reminder with this id replaces it. */
  id: string;
  title: string;
  body: string;
  /** What the system's settings call these notifications. */
  category: string;
  /** Absent from one that stands for several clients. */
  clientId?: string;
}

export interface TimedReminder extends Reminder {
  at: number;
}

export type ReminderTap = Pick<Reminder, 'clientId'>;

export interface Reminders {
  isAllowed(): Promise<boolean>;
  /** The system shows its question only until it has been answered. */
  askPermission(): Promise<boolean>;
  openSettings?(): Promise<void>;
  /**
   * Makes these the only reminders that wait to ring, and gives the ids of those that it withdrew.
   * Absent where nothing rings while the app is closed.
   */
  schedule?(reminders: TimedReminder[]): Promise<string[]>;
  show(reminder: Reminder): Promise<void>;
  /** Takes away reminders that have rung: these, or all. */
  dismiss(ids?: string[]): Promise<void>;
  taps: TapRelay;
}

interface TapRelay {
  report(tap: ReminderTap): void;
  listen(listener: (tap: ReminderTap) => void): Unsubscribe;
}

/** Holds a tap until something listens, since a tap may be what started the app. */
export function createTapRelay(): TapRelay {
  let held: ReminderTap | undefined;
  let current: ((tap: ReminderTap) => void) | undefined;
  const report = (tap: ReminderTap): void => {
    held = current ? undefined : tap;
    current?.(tap);
  };
  return {
    report,
    listen(listener) {
      current = listener;
      if (held) report(held);
      return () => {
        if (current === listener) current = undefined;
      };
    },
  };
}
