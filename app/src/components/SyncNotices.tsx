import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { selectNotSaved, selectUnsent } from '../store/selectors';
import { storageFaultChanged } from '../store/statusSlice';
import { makeStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Says when the device is offline, when something was not saved, and when its storage fails. */
export function SyncNotices({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation(['sync', 'common']);
  const { workspace } = useServices();
  const navigation = useNavigation();
  const isListShown = useRoute().name === 'NotSaved';
  const waiting = useAppSelector(state =>
    state.status.connection === 'offline'
      ? selectUnsent(state).filter(({ upload }) => !upload).length
      : null,
  );
  const notSaved = useAppSelector(state => (isListShown ? 0 : selectNotSaved(state).length));
  const fault = useAppSelector(state => state.status.storageFault);
  if (waiting === null && notSaved === 0 && !fault) return null;

  const clearFault = (): void => {
    workspace.store.dispatch(storageFaultChanged(null));
    void workspace.flush();
  };
  return (
    <View aria-live="polite" style={[styles.notices, style]}>
      {waiting !== null && (
        <Pill
          icon="cloud-off-outline"
          label={waiting > 0 ? t('offlineWaiting', { count: waiting }) : t('offline')}
          onPress={() => void workspace.refresh()}
        />
      )}
      {notSaved > 0 && (
        <Pill
          isAlarm
          icon="alert-circle-outline"
          label={t('notSavedCount', { count: notSaved })}
          onPress={() => navigation.navigate('NotSaved')}
        />
      )}
      {fault && (
        <View style={styles.fault}>
          <Notice
            message={t(`storageFault.${fault}`)}
            action={{
              label: fault === 'write' ? t('common:retry') : t('common:ok'),
              onPress: clearFault,
            }}
          />
        </View>
      )}
    </View>
  );
}

function Pill({
  icon,
  label,
  isAlarm,
  onPress,
}: {
  icon: IconName;
  label: string;
  isAlarm?: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const color = isAlarm ? 'red' : 'softText';
  return (
    <Touchable feedback="fade" style={styles.target} onPress={onPress}>
      <View style={[styles.pill, isAlarm && styles.alarm]}>
        <Icon name={icon} size={16} color={color} />
        <Text type="captionStrong" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  notices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    pointerEvents: 'box-none',
  },
  target: { maxWidth: '100%', minHeight: 44, justifyContent: 'center', borderRadius: 22 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 7,
    paddingHorizontal: 12,
    borderRadius: 16,
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
  label: { flexShrink: 1 },
  alarm: { backgroundColor: colors.redFill },
  fault: { width: '100%', maxWidth: 688 },
}));
