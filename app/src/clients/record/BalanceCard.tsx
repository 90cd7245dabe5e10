import { balanceOf, localDay, ofClient, type Client } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Group } from '../../components/Group';
import { Text } from '../../components/Text';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useIsTextLarge } from '../../theme/textScale';
import { ClientViewButton } from '../clientView/ClientViewButton';
import { ReachButtons } from '../contacts/ReachButtons';
import { useClientTables } from '../useClientRecords';
import { useWording } from '../useWording';

export function BalanceCard({ client, now }: { client: Client; now: number }): ReactElement {
  const { t } = useTranslation('clients');
  const { money } = useWording();
  const payments = ofClient(useClientTables().payments, client.id);
  const { owed, overdueCount } = balanceOf(payments, localDay(now));
  const { isWide } = useLayoutClass();
  const isInRow = !useIsTextLarge() && isWide;
  const filling = !isInRow && styles.growing;
  return (
    <Group>
      <View style={[styles.card, isInRow && styles.inRow]}>
        <View
          role="group"
          aria-label={t('balance.total')}
          style={[styles.totals, isInRow && styles.growing]}
        >
          <View style={styles.line}>
            <Text type="caption" color="greyText" style={filling}>
              {t('balance.total')}
            </Text>
            {overdueCount > 0 && (
              <Badge color="red" label={t('balance.overdueCount', { count: overdueCount })} />
            )}
          </View>
          {owed.length === 0 && <Text type="title">{t('balance.nothing')}</Text>}
          {owed.map((total, position) => (
            <Text key={total.currency} selectable type={position === 0 ? 'display' : 'heading'}>
              {money(total)}
            </Text>
          ))}
        </View>
        <View style={styles.line}>
          <View style={filling}>
            <ClientViewButton client={client} />
          </View>
          <ReachButtons people={[client, ...client.contacts]} />
        </View>
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 16 },
  inRow: { flexDirection: 'row', alignItems: 'center' },
  totals: { gap: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  growing: { flex: 1 },
});
