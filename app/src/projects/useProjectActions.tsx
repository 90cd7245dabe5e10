import { deletion, update, type Project } from '@corkloom/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuGroup } from '../components/Menu';
import { NameSheet } from '../components/NameSheet';
import { usePrompts } from '../components/Prompts';
import { isolate } from '../i18n/direction';
import { useServices } from '../services';
import { useSharingActions } from '../sharing/useSharingActions';
import { useUser } from '../store/hooks';
import { useDuplicateProject } from './useDuplicateProject';

/** The menu items of a project itself, and the sheet that they may open. */
export function useProjectActions({
  id,
  name,
  ownerId,
}: Pick<Project, 'id' | 'name' | 'ownerId'>): { items: MenuGroup; sheet: ReactNode } {
  const { t } = useTranslation(['projects', 'common']);
  const { workspace } = useServices();
  const { confirm } = usePrompts();
  const navigation = useNavigation();
  const isOwner = useUser().id === ownerId;
  const [isRenaming, setRenaming] = useState(false);
  const sharing = useSharingActions(id);
  const duplicate = useDuplicateProject(id);

  const remove = async (): Promise<void> => {
    const question = {
      title: t('delete.title', { name: isolate(name) }),
      message: t('delete.message'),
      action: t('common:delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    navigation.navigate('Projects', undefined, { pop: true });
    workspace.write(id, [deletion('projects', id)]);
  };

  return {
    items: [
      isOwner && {
        icon: 'pencil-outline',
        label: t('common:rename'),
        onPress: () => setRenaming(true),
      },
      { icon: 'content-copy', label: t('duplicate.action'), onPress: () => void duplicate() },
      ...sharing.items,
      isOwner && {
        icon: 'trash-can-outline',
        label: t('delete.action'),
        destructive: true,
        onPress: () => void remove(),
      },
    ],
    sheet: (
      <>
        {sharing.sheet}
        {isRenaming && (
          <NameSheet
            title={t('rename')}
            action={t('common:save')}
            initialName={name}
            onSubmit={newName => workspace.write(id, [update('projects', id, { name: newName })])}
            onClose={() => setRenaming(false)}
          />
        )}
      </>
    ),
  };
}
