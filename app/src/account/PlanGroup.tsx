import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlanWording } from '../billing/usePlanWording';
import { Group } from '../components/Group';
import { Meter } from '../components/Meter';
import { Row } from '../components/Row';
import { selectStorageUsed } from '../files/quota';
import { useByteSize } from '../i18n/useByteSize';
import { useAppSelector, useUser } from '../store/hooks';
import { LeadingRow } from './LeadingRow';

export function PlanGroup(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const byteSize = useByteSize();
  const used = useAppSelector(selectStorageUsed);
  const allowed = useUser().limits.storage;
  return (
    <Group>
      <LeadingRow
        icon="star-outline"
        label={t('settings.plan')}
        caption={usePlanWording()}
        onPress={() => navigation.navigate('Upgrade')}
      />
      <Row
        icon="cloud-outline"
        label={t('limits.storage')}
        caption={t('settings.storageUsed', { used: byteSize(used), allowed: byteSize(allowed) })}
        trailing={
          <View style={styles.meter}>
            <Meter used={used} allowed={allowed} label={t('limits.storage')} />
          </View>
        }
      />
    </Group>
  );
}

const styles = StyleSheet.create({ meter: { width: '22%' } });
