import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { selectPendingIds } from '../store/selectors';
import { Badge } from './Badge';

/** Shows while the record with this id has a write that the server has not got. */
export function PendingChip({
  id,
  style,
}: {
  id: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation('sync');
  const isPending = useAppSelector(state => selectPendingIds(state).has(id));
  return isPending ? <Badge label={t('pending')} style={style} /> : null;
}
