import { CAPS, copyContents } from '@corkloom/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../components/Prompts';
import { useDescribeError } from '../i18n/useDescribeError';
import { useServices } from '../services';
import { useUser } from '../store/hooks';
import {
  selectElementCount,
  selectIsLoaded,
  selectProject,
  selectTables,
} from '../store/selectors';
import { useCreateProject } from './useCreateProject';

/** Copies a project into the user's own, all of it or nothing. */
export function useDuplicateProject(projectId: string): () => Promise<void> {
  const { t } = useTranslation(['projects', 'account', 'sync']);
  const { workspace } = useServices();
  const { confirm, toast } = usePrompts();
  const navigation = useNavigation();
  const user = useUser();
  const describe = useDescribeError();
  const { ensureRoom, create } = useCreateProject();

  return async () => {
    const state = workspace.store.getState();
    const source = selectProject(state, projectId);
    if (!source || !ensureRoom()) return;
    if (!selectIsLoaded(state, projectId)) return toast(t('sync:notFetched.description'));

    const room = { used: selectElementCount(state, projectId), allowed: user.limits.elements };
    if (room.used > room.allowed) {
      const question = {
        title: t('duplicate.tooBig'),
        message: t('duplicate.counts', room),
        action: t('account:upgrade.title'),
      };
      if (await confirm(question)) navigation.navigate('Upgrade', { limit: 'elements' });
      return;
    }
    const contents = copyContents(selectTables(state, projectId), user.id);
    const hasRoom = await workspace.files
      ?.hasRoomToCopy(projectId, contents)
      .catch((error: unknown) => toast(describe(error)));
    if (!hasRoom) return;
    const longest = CAPS.nameLength - t('duplicate.name', { name: '' }).length;
    const name = t('duplicate.name', { name: source.name.slice(0, longest) });
    create({ name, kind: source.kind }, contents);
  };
}
