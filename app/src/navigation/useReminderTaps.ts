import {
  useNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../services';
import type { Routes } from './routes';

/** Props for the navigation container, which then opens whatever a tapped reminder is about. */
export function useReminderTaps(): {
  ref: NavigationContainerRefWithCurrent<Routes>;
  onReady: () => void;
} {
  const { taps } = useServices().device.reminders;
  const ref = useNavigationContainerRef<Routes>();
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    if (!isReady) return undefined;
    return taps.listen(({ clientId }) =>
      clientId ? ref.navigate('Client', { clientId, tab: 'visits' }) : ref.navigate('Today'),
    );
  }, [isReady, taps, ref]);
  return { ref, onReady: () => setReady(true) };
}
