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
  const isPending = useAppSelector(state => selectPendingIds(state).has(id));
  return isPending ? <PendingBadge style={style} /> : null;
}

function PendingBadge({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <Badge label={useTranslation('sync').t('pending')} style={style} />;
}
