import { lateWork } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../components/Badge';
import { useAppSelector } from '../store/hooks';
import { selectTables } from '../store/selectors';
import { useDueClock } from './useDueClock';

export function LateCount({ projectId }: { projectId: string }): ReactElement | null {
  const { t } = useTranslation('board');
  const tables = useAppSelector(state => selectTables(state, projectId));
  const count = lateWork(tables, useDueClock(Object.values(tables['work-cards']))).length;
  return count > 0 ? <Badge color="red" label={t('lateCount', { count })} /> : null;
}
