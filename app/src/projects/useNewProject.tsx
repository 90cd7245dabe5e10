import { startingColumns, type Language, type ProjectKind } from '@corkloom/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '../components/NameSheet';
import { KindChoices } from './KindChoices';
import { useCreateProject } from './useCreateProject';

export interface NewProject {
  /** Asks for a name and a type, or opens Upgrade when the plan has no room. */
  start: () => void;
  sheet: ReactNode;
}

export function useNewProject(onNavigate?: () => void): NewProject {
  const { t, i18n } = useTranslation('projects');
  const { ensureRoom, create } = useCreateProject(onNavigate);
  const [kind, setKind] = useState<ProjectKind>();
  return {
    start: () => void (ensureRoom() && setKind('canvas')),
    sheet: kind && (
      <NameSheet
        title={t('new')}
        action={t('create')}
        placeholder={t('namePlaceholder')}
        onSubmit={name =>
          create({ name, kind }, kind === 'board' ? startingColumns(i18n.language as Language) : [])
        }
        onClose={() => setKind(undefined)}
      >
        <KindChoices chosen={kind} onChange={setKind} />
      </NameSheet>
    ),
  };
}
