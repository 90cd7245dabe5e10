import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { useNow } from '../../hooks/useNow';
import { useAgenda } from './useAgenda';

export function LateBadge(): ReactElement | null {
  const { t } = useTranslation('clients');
  const count = useAgenda(useNow()).lateCount;
  return count > 0 ? <Badge color="red" label={t('today.lateCount', { count })} /> : null;
}
