import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Fade } from '../../components/Fade';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { OnlyScreen } from '../../navigation/OnlyScreen';
import { useServices } from '../../services';
import { useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/selectors';
import { HEADER_HEIGHT, PAGE_MARGIN, READING_WIDTH } from '../../theme/layout';
import { TEXT_GROWTH, TextGrowthContext } from '../../theme/textScale';
import { makeStyles } from '../../theme/theme';
import { useClientTables } from '../useClientRecords';
import type { Lock } from './ClientViewLock';
import { LateRecord } from './LateRecord';
import { LeaveButton } from './LeaveButton';
import { useClientViewLock } from './lockContext';

export function ClientViewScreen({ lock }: { lock: Lock }): ReactElement {
  const { t } = useTranslation('site');
  return (
    <OnlyScreen title={t('clientView.name')}>
      <LockedPage lock={lock} />
    </OnlyScreen>
  );
}

function LockedPage({ lock }: { lock: Lock }): ReactElement {
  const { t } = useTranslation(['site', 'common']);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { reminders } = useServices().device;
  const keeper = useClientViewLock();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const client = useClientTables().clients[lock.clientId ?? ''];

  // A tap that nothing took would be held, and followed after the owner has left.
  useEffect(() => reminders.taps.listen(() => undefined), [reminders]);
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, []);

  return (
    <View role="main" style={styles.page}>
      <View style={[styles.header, { paddingTop: top + 4, minHeight: top + HEADER_HEIGHT }]}>
        <Fade />
        <TextGrowthContext value={TEXT_GROWTH.slight}>
          <View style={[styles.column, styles.headerLine]}>
            <Text type="label" color="greyText" numberOfLines={2} style={styles.title}>
              {t('clientView.name')}
            </Text>
            <LeaveButton lock={lock} />
          </View>
        </TextGrowthContext>
      </View>
      <ScrollView contentContainerStyle={styles.scroll}>
        <View
          style={[
            styles.column,
            styles.content,
            { paddingTop: top + HEADER_HEIGHT, paddingBottom: bottom + 32 },
          ]}
        >
          {client && !isSignedIn && <Notice tone="plain" message={t('clientView.sessionEnded')} />}
          {client ? (
            <LateRecord client={client} />
          ) : (
            <EmptyState
              icon="lock-outline"
              title={t('clientView.handBack')}
              description={t(lock.clientId ? 'clientView.gone' : 'clientView.unreadable')}
            >
              {!lock.clientId && (
                <Button
                  look="well"
                  label={t('common:retry')}
                  onPress={() => void keeper.refresh()}
                />
              )}
            </EmptyState>
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  column: { width: '100%', maxWidth: READING_WIDTH, paddingHorizontal: PAGE_MARGIN },
  headerLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, marginStart: 16 },
  scroll: { flexGrow: 1, alignItems: 'center' },
  content: { flexGrow: 1, gap: 20 },
}));
