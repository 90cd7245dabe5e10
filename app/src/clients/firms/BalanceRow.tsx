import type { Balance } from '@corkloom/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PendingChip } from '../../components/PendingChip';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsTextLarge } from '../../theme/textScale';
import { makeStyles } from '../../theme/theme';
import { useWording } from '../useWording';

interface BalanceRowProps {
  record: { id: string; name: string };
  balance: Balance;
  caption?: string;
  /** A line under the rest. */
  footer?: ReactNode;
  isOpen?: boolean;
  onPress: () => void;
}

/** A firm or a client in a list, with what it owes and what of that is overdue. */
export function BalanceRow(props: BalanceRowProps): ReactElement {
  const { record, balance, caption, footer, isOpen = false, onPress } = props;
  const styles = useStyles();
  const { t } = useTranslation('clients');
  const { money } = useWording();
  const isStacked = useIsTextLarge();
  const owed = (
    <View style={!isStacked && styles.owed}>
      {balance.owed.map((total, position) => (
        <Text
          key={total.currency}
          type={position === 0 ? 'heading' : 'captionStrong'}
          style={styles.total}
        >
          {money(total)}
        </Text>
      ))}
      {balance.owed.length === 0 && (
        <Text type="caption" color="greyText">
          {t('balance.nothing')}
        </Text>
      )}
    </View>
  );
  return (
    <Touchable
      aria-current={isOpen && 'page'}
      style={[styles.row, isOpen && styles.open]}
      onPress={onPress}
    >
      <View style={styles.words}>
        <View style={styles.title}>
          <Text numberOfLines={1} style={styles.name}>
            {record.name}
          </Text>
          <PendingChip id={record.id} />
        </View>
        {isStacked && owed}
        {caption && (
          <Text type="caption" color="greyText" numberOfLines={1}>
            {caption}
          </Text>
        )}
        {balance.overdueCount > 0 && (
          <Text type="caption" color="red">
            {t('balance.overdue', { amount: balance.overdue.map(money).join(' + ') })}
          </Text>
        )}
        {footer}
      </View>
      {!isStacked && owed}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: 16,
  },
  open: { backgroundColor: colors.well },
  words: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1, fontWeight: '500' },
  owed: { maxWidth: '55%', alignItems: 'flex-end' },
  total: { maxWidth: '100%' },
}));
