import type { ProfileChange, User } from '@corkloom/core';
import { useEffect } from 'react';
import { bestLanguage } from '../i18n/i18n';
import { useServices, type Services } from '../services';
import { useAppSelector } from '../store/hooks';
import { choicesStored } from '../store/preferencesSlice';

const RETRY_MS = 15_000;

async function sendChoices({ workspace: { api, store }, device }: Services): Promise<void> {
  const sent = store.getState().preferences.unsent;
  if (Object.keys(sent).length === 0) return;
  const data: ProfileChange = { theme: sent.theme };
  if (sent.language !== undefined) {
    data.locale = sent.language ?? bestLanguage(device.locale.preferredLanguages());
    data.localeChosen = sent.language !== null;
  }
  const user = await api.request<User>({ method: 'PATCH', url: '/me', data });
  store.dispatch(choicesStored({ sent, user }));
}

/** Stores the language and theme on the user, as soon as the server can be reached. */
export function ChoicesSender(): null {
  const services = useServices();
  const unsent = useAppSelector(state => state.preferences.unsent);
  const isOnline = useAppSelector(state => state.status.connection === 'online');

  useEffect(() => {
    if (Object.keys(unsent).length === 0 || !isOnline) return undefined;
    // One request at a time, so that an earlier choice cannot overtake a later one.
    const send = (): void =>
      void services.device.tabs
        .exclusively('choices', () => sendChoices(services))
        .catch(() => undefined);
    send();
    const timer = setInterval(send, RETRY_MS);
    return () => clearInterval(timer);
  }, [services, unsent, isOnline]);

  return null;
}
