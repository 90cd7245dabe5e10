import { useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuGroup } from '../components/Menu';
import { Attendance } from './Attendance';
import { PeopleSheet } from './PeopleSheet';
import { useParting } from './useParting';
import { useSharing } from './useSharing';

/** A project's menu items for sharing, and what they open. On its own screen, that also attends the project. */
export function useSharingActions(projectId: string): { items: MenuGroup; sheet: ReactNode } {
  const { t } = useTranslation('sharing');
  const sharing = useSharing(projectId);
  const { leave } = useParting(sharing);
  const isOwnScreen = useRoute().name === 'Project';
  const [isOpen, setOpen] = useState(false);

  return {
    items: [
      { icon: 'account-plus-outline', label: t('menu'), onPress: () => setOpen(true) },
      sharing.role === 'collaborator' && {
        icon: 'exit-to-app',
        label: t('leave.label'),
        destructive: true,
        onPress: () => void leave(),
      },
    ],
    sheet: (
      <>
        {isOwnScreen && <Attendance projectId={projectId} />}
        {isOpen && <PeopleSheet projectId={projectId} onClose={() => setOpen(false)} />}
      </>
    ),
  };
}
