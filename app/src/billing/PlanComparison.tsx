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
import { useIsTextLarge } from '../theme/textScale';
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
  const isStacked = useIsTextLarge();
  const name = [styles.name, isStacked ? styles.ownLine : styles.growing];
  const cell = [styles.cell, isStacked && styles.half];
  const amount = (limits: Limits, limit: LimitName): string =>
    limit === 'storage' ? byteSize(limits[limit]) : String(limits[limit] || '–');

  return (
    <Group>
      <View style={[styles.row, styles.top]}>
        <View style={name} />
        {PLAN_NAMES.map(plan => (
          <View key={plan} style={cell}>
            <Text type="heading" centred>
              {t(`plans.${plan}`)}
            </Text>
            {plan === current && <Badge label={t('upgrade.yourPlan')} />}
          </View>
        ))}
      </View>
      {LIMIT_NAMES.map(limit => (
        <View key={limit} style={styles.row}>
          <View style={name}>
            <Text type="small">{t(`limits.${limit}`)}</Text>
            {usage[limit] > 0 && (
              <Text type="caption" color="greyText">
                {t(`usage.${limit}`, { used: amount(usage, limit) })}
              </Text>
            )}
            {limit === reached && <Badge color="amber" label={t('upgrade.reached')} />}
          </View>
          <Text color="greyText" centred style={cell}>
            {amount(PLAN_LIMITS.free, limit)}
          </Text>
          <Text type="heading" centred style={cell}>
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
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    paddingVertical: 10,
    paddingStart: 16,
    paddingEnd: 8,
  },
  top: { alignItems: 'flex-start' },
  growing: { flex: 1 },
  ownLine: { width: '100%' },
  name: { alignItems: 'flex-start', gap: 4 },
  cell: { width: 80, alignItems: 'center', gap: 2 },
  half: { width: '50%' },
});
