import { timerEnd } from '@corkloom/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../components/Prompts';
import { isolate } from '../../i18n/direction';
import { useServices } from '../../services';
import { selectProjects, selectTables } from '../../store/selectors';

/** `setTimeout` fires at once when it is asked to wait for weeks. */
const LONGEST_WAIT_MS = 60_000;
/** So that typing does not search every canvas on each key. */
const AFTER_CHANGE_MS = 1_000;

/** Signals the end of a countdown on any canvas, whichever screen is open. */
export function TimerWatcher(): null {
  const { t } = useTranslation('cards');
  const { toast } = usePrompts();
  const {
    device,
    workspace: { store },
  } = useServices();

  useEffect(() => {
    let checkedAt = Date.now();
    let isStale = false;
    let alarm: ReturnType<typeof setTimeout> | undefined;

    const check = (): void => {
      const now = Date.now();
      const state = store.getState();
      const cards = selectProjects(state).flatMap(({ id }) =>
        Object.values(selectTables(state, id).cards),
      );
      const countdowns = cards.flatMap(({ kind, content }) =>
        kind === 'timer'
          ? { label: content.label || t('kinds.timer'), end: timerEnd(content) ?? 0 }
          : [],
      );
      const ended = countdowns.filter(({ end }) => end > checkedAt && end <= now);
      const waits = countdowns.map(({ end }) => end - now).filter(wait => wait > 0);
      checkedAt = now;
      isStale = false;
      clearTimeout(alarm);
      if (waits.length > 0) alarm = setTimeout(check, Math.min(LONGEST_WAIT_MS, ...waits));
      if (ended.length === 0) return;
      device.haptics.play('complete');
      toast(t('timer.signal', { label: ended.map(({ label }) => isolate(label)).join(' · ') }));
    };

    check();
    const unsubscribe = store.subscribe(() => {
      if (isStale) return;
      isStale = true;
      clearTimeout(alarm);
      alarm = setTimeout(check, AFTER_CHANGE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(alarm);
    };
  }, [device, store, t, toast]);

  return null;
}
