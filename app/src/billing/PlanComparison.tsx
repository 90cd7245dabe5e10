import {
  PLAN_LIMITS,
  PLAN_NAMES,
  type LimitName,
  type Limits,
  type PlanName,
} from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Badge } from '../components/Badge';
import { Group } from '../components/Group';
import { Text } from '../components/Text';
import { useByteSize } from '../i18n/useByteSize';
import { useAppSelector } from '../store/hooks';
import { selectUsage } from './usage';

export const LIMIT_NAMES = Object.keys(PLAN_LIMITS.free) as LimitName[];

export function PlanComparison({
  current,
  reached,
}: {
  current: PlanName;
  reached?: LimitName;
}): ReactElement {
  const { t } = useTranslation('account');
  const byteSize = useByteSize();
  const usage = useAppSelector(selectUsage, shallowEqual);
  const amount = (limits: Limits, limit: LimitName): string =>
    limit === 'storage' ? byteSize(limits[limit]) : String(limits[limit] || '–');

  return (
    <Group>
      <View style={[styles.row, styles.top]}>
        <View style={styles.name} />
        {PLAN_NAMES.map(plan => (
          <View key={plan} style={styles.cell}>
            <Text type="heading" centred>
              {t(`plans.${plan}`)}
            </Text>
            {plan === current && <Badge label={t('upgrade.yourPlan')} />}
          </View>
        ))}
      </View>
      {LIMIT_NAMES.map(limit => (
        <View key={limit} style={styles.row}>
          <View style={styles.name}>
            <Text type="small">{t(`limits.${limit}`)}</Text>
            {usage[limit] > 0 && (
              <Text type="caption" color="greyText">
                {t(`usage.${limit}`, { used: amount(usage, limit) })}
              </Text>
            )}
            {limit === reached && <Badge color="amber" label={t('upgrade.reached')} />}
          </View>
          <Text color="greyText" centred style={styles.cell}>
            {amount(PLAN_LIMITS.free, limit)}
          </Text>
          <Text type="heading" centred style={styles.cell}>
            {amount(PLAN_LIMITS.pro, limit)}
          </Text>
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingStart: 16,
    paddingEnd: 8,
  },
  top: { alignItems: 'flex-start' },
  name: { flex: 1, alignItems: 'flex-start', gap: 4 },
  cell: { width: 80, alignItems: 'center', gap: 2 },
});
