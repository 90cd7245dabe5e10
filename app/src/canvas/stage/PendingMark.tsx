import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { Badge } from '../../components/Badge';

/** Apart, so that the hundreds of views that never show it do not each subscribe to the language. */
export function PendingMark({ style }: { style?: ViewStyle }): ReactElement {
  return <Badge label={useTranslation('sync').t('pending')} style={style} />;
}
