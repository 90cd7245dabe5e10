import type { Invite, Person } from '@corkloom/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../api/ApiClient';
import { usePrompts } from '../components/Prompts';
import { isolate } from '../i18n/direction';
import { useDescribeError } from '../i18n/useDescribeError';
import { useServices } from '../services';
import { useUser } from '../store/hooks';
import type { SharingState } from './useSharing';

interface Parting {
  cancel: (invite: Invite) => Promise<void>;
  remove: (person: Person) => Promise<void>;
  leave: () => Promise<void>;
}

/** The ways out of a project, with their questions and their failures. */
export function useParting({ name, request }: SharingState): Parting {
  const { t } = useTranslation('sharing');
  const { workspace } = useServices();
  const { confirm, toast } = usePrompts();
  const navigation = useNavigation();
  const describeError = useDescribeError();
  const user = useUser();

  const ask = (about: 'remove' | 'leave', subject: string): Promise<boolean> =>
    confirm({
      title: t(`${about}.title`, { name: isolate(subject) }),
      message: t(`${about}.message`),
      action: t(`${about}.action`),
      destructive: true,
    });
  const end = async (route: string): Promise<boolean> => {
    try {
      await request('DELETE', route);
      return true;
    } catch (error) {
      const isGoneAnyway = isRefusal(error, 'not_found');
      if (!isGoneAnyway) toast(describeError(error));
      return isGoneAnyway;
    }
  };

  return {
    cancel: async ({ id }) => void (await end(`invites/${id}`)),
    remove: async ({ id, displayName }) => {
      if (await ask('remove', displayName)) await end(`members/${id}`);
    },
    leave: async () => {
      if (!(await ask('leave', name))) return;
      // Sends the last edits while they are still allowed.
      await workspace.refresh();
      if (await end(`members/${user.id}`))
        navigation.navigate('Projects', undefined, { pop: true });
    },
  };
}
