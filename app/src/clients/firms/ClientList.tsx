import {
  awaitingFollowUp,
  balanceOf,
  inNameOrder,
  isEqual,
  localDay,
  ofClient,
  type Balance,
  type Client,
} from '@corkloom/core';
import { memo, useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { BoundedGroup } from '../parts/BoundedGroup';
import { useClientTables } from '../useClientRecords';
import { useWording } from '../useWording';
import { BalanceRow } from './BalanceRow';

interface ClientListProps {
  clients: readonly Client[];
  namesFirms?: boolean;
  openId?: string;
  onOpen: (clientId: string) => void;
}

export function ClientList({ clients, namesFirms, openId, onOpen }: ClientListProps): ReactElement {
  const { language } = useTranslation().i18n;
  const { firms, payments, visits } = useClientTables();
  const now = useNow();
  const latestOnOpen = useRef(onOpen);
  latestOnOpen.current = onOpen;
  const open = useCallback((id: string) => latestOnOpen.current(id), []);
  return (
    <BoundedGroup
      items={inNameOrder(clients, language)}
      first={namesFirms ? 20 : undefined}
      renderRow={({ id, name, firmId }) => (
        <ClientRow
          key={id}
          client={{ id, name }}
          firmName={namesFirms ? firms[firmId]?.name : undefined}
          balance={balanceOf(ofClient(payments, id), localDay(now))}
          followUpAt={awaitingFollowUp(ofClient(visits, id))[0]?.followUpAt}
          now={now}
          isOpen={id === openId}
          onOpen={open}
        />
      )}
    />
  );
}

interface ClientRowProps {
  client: Pick<Client, 'id' | 'name'>;
  firmName?: string;
  balance: Balance;
  followUpAt?: string;
  now: number;
  isOpen: boolean;
  onOpen: (clientId: string) => void;
}

// Compared by value, so that typing a note beside the list redraws none of it.
const ClientRow = memo(function ClientRowContents(props: ClientRowProps): ReactElement {
  const { client, firmName, balance, followUpAt, now, isOpen, onOpen } = props;
  const { t } = useTranslation('clients');
  const { time } = useWording();
  const isPast = !!followUpAt && Date.parse(followUpAt) < now;
  const color = isPast ? 'red' : 'greyText';
  const followUp = followUpAt && (
    <View style={styles.followUp}>
      <Icon name={isPast ? 'bell-ring-outline' : 'bell-outline'} size={14} color={color} />
      <Text
        type="caption"
        color={color}
        aria-label={t('nextFollowUp', { time: time(followUpAt, now) })}
        style={styles.time}
      >
        {time(followUpAt, now)}
      </Text>
    </View>
  );
  return (
    <BalanceRow
      record={client}
      balance={balance}
      caption={firmName}
      footer={followUp}
      isOpen={isOpen}
      onPress={() => onOpen(client.id)}
    />
  );
}, isEqual);

const styles = StyleSheet.create({
  followUp: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  time: { flexShrink: 1 },
});
