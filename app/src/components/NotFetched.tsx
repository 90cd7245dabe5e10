import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { useTheme } from '../theme/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Stands in for records that this device has never had: loading, or unable to. */
export function NotFetched(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { workspace } = useServices();
  const { colors } = useTheme();
  const isOffline = useAppSelector(state => state.status.connection === 'offline');
  if (!isOffline)
    return (
      <ActivityIndicator aria-label={t('loading')} color={colors.greyText} style={styles.loading} />
    );
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('notFetched.title')}
      description={t('notFetched.description')}
    >
      <Button look="well" label={t('common:retry')} onPress={() => void workspace.refresh()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1 } });
