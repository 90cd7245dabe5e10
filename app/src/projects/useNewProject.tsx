import { creation, newId } from '@corkloom/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '../components/NameSheet';
import { useServices } from '../services';
import { useUser } from '../store/hooks';
import { selectOwnedProjectCount } from '../store/selectors';

export interface NewProject {
  /** Asks for a name, or opens Upgrade when the plan has no room. */
  start: () => void;
  sheet: ReactNode;
}

export function useNewProject(onNavigate?: () => void): NewProject {
  const { t } = useTranslation('projects');
  const { workspace } = useServices();
  const navigation = useNavigation();
  const { limits } = useUser();
  const [isAsking, setAsking] = useState(false);

  const start = (): void => {
    if (selectOwnedProjectCount(workspace.store.getState()) < limits.projects)
      return setAsking(true);
    navigation.navigate('Upgrade', { limit: 'projects' });
    onNavigate?.();
  };

  const create = (name: string): void => {
    const projectId = newId();
    const { ok } = workspace.write(projectId, [
      creation('projects', projectId, { name, kind: 'canvas' }),
    ]);
    if (ok) navigation.dispatch(StackActions.push('Project', { projectId }));
    onNavigate?.();
  };

  const sheet = isAsking && (
    <NameSheet
      title={t('new')}
      action={t('create')}
      placeholder={t('namePlaceholder')}
      onSubmit={create}
      onClose={() => setAsking(false)}
    />
  );
  return { start, sheet };
}
