import { awaitingFollowUp, isEqual } from '@corkloom/core';
import { createSelector } from '@reduxjs/toolkit';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useReducer,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useServices } from '../../services';
import type { AppState } from '../../store/createStore';
import { useAppSelector } from '../../store/hooks';
import { CLIENT_RECORDS } from '../../store/recordsSlice';
import { selectTables } from '../../store/selectors';
import { reconcileReminders } from './reconcileReminders';
import { useRinging, type FollowUp } from './useRinging';

interface ReminderPermission {
  isOff: boolean;
  ask: () => Promise<boolean>;
}

/** A timer stands still while the device sleeps, so none is trusted for longer than this. */
const LONGEST_WAIT_MS = 60_000;

const PermissionContext = createContext<ReminderPermission | null>(null);

export function useReminderPermission(): ReminderPermission {
  const permission = useContext(PermissionContext);
  if (!permission) throw new Error('useReminderPermission needs a RemindersProvider');
  return permission;
}

const selectFollowUps = createSelector(
  (state: AppState) => selectTables(state, CLIENT_RECORDS).visits,
  visits => awaitingFollowUp(Object.values(visits)),
);

const selectNamedFollowUps = createSelector(
  selectFollowUps,
  (state: AppState) => selectTables(state, CLIENT_RECORDS).clients,
  (visits, clients) =>
    visits.map(({ id, clientId, summary, followUpAt }): FollowUp => ({
      id,
      clientId,
      summary,
      at: Date.parse(followUpAt),
      name: clients[clientId]?.name ?? '',
    })),
);

// Outside the provider, which is mounted afresh for Client view while its last run may be unfinished.
let lastRun = Promise.resolve();

/** Keeps this device's reminders in step with the visits. Discreet ones name no client and quote nothing. */
export function RemindersProvider({
  isDiscreet,
  children,
}: PropsWithChildren<{ isDiscreet: boolean }>): ReactElement {
  const { device } = useServices();
  const { word, ring } = useRinging(isDiscreet);
  const followUps = useAppSelector(selectNamedFollowUps, isEqual);
  // An expired session has not read its queue, so a visit that is still unsent would look deleted.
  const isPaused = useAppSelector(({ session }) => session.expired);
  const [isOff, setOff] = useState(false);
  const [round, checkAgain] = useReducer((count: number) => count + 1, 0);

  useEffect(() => device.lifecycle.onWake(checkAgain), [device]);

  useEffect(() => {
    if (isDiscreet) lastRun = lastRun.then(() => device.reminders.dismiss()).catch(() => undefined);
  }, [device, isDiscreet]);

  useEffect(() => {
    if (isPaused) return undefined;
    let isCurrent = true;
    const run = async (): Promise<void> => {
      if (!isCurrent) return;
      const { isAllowed, missed } = await reconcileReminders(device, followUps, word);
      setOff(!isAllowed);
      await ring(missed, isAllowed);
    };
    // What fails is tried again in the next round.
    lastRun = lastRun.then(() => device.tabs.exclusively('reminders', run)).catch(() => undefined);

    const next = followUps.find(({ at }) => at > Date.now());
    const timer = next && setTimeout(checkAgain, Math.min(next.at - Date.now(), LONGEST_WAIT_MS));
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [device, followUps, word, ring, isPaused, round]);

  const permission = useMemo(
    () => ({ isOff, ask: () => device.reminders.askPermission().finally(checkAgain) }),
    [device, isOff],
  );
  return <PermissionContext value={permission}>{children}</PermissionContext>;
}
