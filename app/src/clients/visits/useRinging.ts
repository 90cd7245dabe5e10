import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../components/Prompts';
import type { Reminder, TimedReminder } from '../../device/reminders';
import { isolate } from '../../i18n/direction';
import { useServices } from '../../services';

export interface FollowUp {
  id: string;
  at: number;
  clientId: string;
  name: string;
  summary: string;
}

interface Ringing {
  word: (followUp: FollowUp) => TimedReminder;
  /** Through the system where it is allowed, and otherwise inside the app. */
  ring: (due: Reminder[], isAllowed: boolean) => Promise<void>;
}

const QUOTED = /^[^]{0,200}/u;
const MOST_AT_ONCE = 3;

export function useRinging(isDiscreet: boolean): Ringing {
  const { t } = useTranslation('site');
  const { reminders } = useServices().device;
  const { toast } = usePrompts();

  return useMemo(() => {
    const category = t('reminders.category');
    const unnamed = (count: number): Reminder => ({
      id: 'several',
      category,
      title: t('reminders.due', { count }),
      body: '',
    });
    const atMost = (most: number, due: Reminder[]): Reminder[] =>
      due.length > most ? [unnamed(due.length)] : due;
    const showInApp = (due: Reminder[]): void => {
      const [shown] = atMost(1, due);
      if (!shown) return;
      const open = { label: t('reminders.open'), onPress: () => reminders.taps.report(shown) };
      toast(shown.title, isDiscreet ? undefined : open);
    };

    return {
      word: ({ name, summary, ...followUp }) => ({
        ...(isDiscreet
          ? unnamed(1)
          : {
              category,
              title: t('reminders.title', { name: isolate(name) }),
              body: QUOTED.exec(summary)?.[0] ?? '',
            }),
        ...followUp,
      }),
      async ring(due, isAllowed) {
        if (!isAllowed) return showInApp(due);
        try {
          for (const reminder of atMost(MOST_AT_ONCE, due)) await reminders.show(reminder);
        } catch {
          // Chrome on Android shows none until the service worker is installed, whatever its permission.
          showInApp(due);
        }
      },
    };
  }, [t, reminders, toast, isDiscreet]);
}
