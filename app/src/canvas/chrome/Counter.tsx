import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectElementCount, selectProject, selectUnsent } from '../../store/selectors';
import { useEditor } from '../context';

const SYNC_ICONS = {
  saved: 'cloud-check-outline',
  saving: 'cloud-upload-outline',
  offline: 'cloud-off-outline',
} as const;

/** How many elements the canvas holds of those allowed, and whether the server has them all. */
export function Counter({ small }: { small?: boolean }): ReactElement {
  const { t } = useTranslation(['projects', 'sync']);
  const { projectId } = useEditor().host;
  const used = useAppSelector(state => selectElementCount(state, projectId));
  const allowed = useAppSelector(state => selectProject(state, projectId)?.elementLimit ?? 0);
  const sync = useAppSelector(state => {
    if (state.status.connection === 'offline') return 'offline';
    return selectUnsent(state).length > 0 ? 'saving' : 'saved';
  });
  const color = small ? 'greyText' : 'softText';
  return (
    <View testID="counter" style={[styles.counter, !small && styles.roomy]}>
      <View accessible role="img" aria-label={t(`sync:${sync}`)}>
        <Icon name={SYNC_ICONS[sync]} size={small ? 14 : 18} color={color} />
      </View>
      <Text
        type={small ? 'tiny' : 'caption'}
        color={color}
        role="status"
        aria-label={t('elements', { used, allowed })}
      >{`${used}/${allowed}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center', gap: 4, pointerEvents: 'none' },
  roomy: { gap: 6, paddingVertical: 7, paddingHorizontal: 12 },
});
