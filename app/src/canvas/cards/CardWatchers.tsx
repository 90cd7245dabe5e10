import { timerEnd } from '@corkloom/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../components/Prompts';
import { isolate } from '../../i18n/direction';
import { useEditor } from '../context';

/** `setTimeout` fires at once when it is asked to wait for weeks. */
const LONGEST_WAIT_MS = 60_000;

/** What cards do even when they are off screen: a countdown signals its end. Mounted once for a canvas. */
export function CardWatchers(): null {
  const { t } = useTranslation('cards');
  const { toast } = usePrompts();
  const editor = useEditor();

  useEffect(() => {
    let checkedAt = Date.now();
    let alarm: ReturnType<typeof setTimeout> | undefined;

    const check = (): void => {
      const now = Date.now();
      const countdowns = Object.values(editor.scene.tables.cards).flatMap(({ kind, content }) =>
        kind === 'timer'
          ? { label: content.label || t('kinds.timer'), end: timerEnd(content) ?? 0 }
          : [],
      );
      const ended = countdowns.filter(({ end }) => end > checkedAt && end <= now);
      const waits = countdowns.map(({ end }) => end - now).filter(wait => wait > 0);
      checkedAt = now;
      clearTimeout(alarm);
      if (waits.length > 0) alarm = setTimeout(check, Math.min(LONGEST_WAIT_MS, ...waits));
      if (ended.length === 0) return;
      editor.host.device.haptics.play('complete');
      toast(t('timer.signal', { label: ended.map(({ label }) => isolate(label)).join(' · ') }));
    };

    check();
    const unsubscribe = editor.picture.subscribe(check);
    return () => {
      unsubscribe();
      clearTimeout(alarm);
    };
  }, [editor, t, toast]);

  return null;
}
