import { ofFirm, type Firm } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { HEADER_HEIGHT, PAGE_MARGIN } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { ClientSheet } from '../record/ClientSheet';
import { useClientTables } from '../useClientRecords';
import { ClientList } from './ClientList';
import { useRoomFor } from './useRoomFor';

interface FirmPaneProps {
  firm: Firm;
  openId: string;
  onOpen: (clientId: string) => void;
}

/** On a wide screen, the firm's clients beside the one that is open. */
export function FirmPane({ firm, openId, onOpen }: FirmPaneProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('clients');
  const insets = useSafeAreaInsets();
  const clients = ofFirm(useClientTables().clients, firm.id);
  const adding = useRoomFor('clients', clients.length);
  return (
    <View role="region" aria-label={firm.name} style={[styles.pane, { paddingTop: insets.top }]}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text type="title" numberOfLines={1}>
            {firm.name}
          </Text>
          <Text type="caption" color="greyText">
            {t('counts.clients', { count: clients.length })}
          </Text>
        </View>
        <IconButton icon="account-plus-outline" label={t('client.new')} onPress={adding.start} />
      </View>
      <ScrollView contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + 24 }]}>
        <ClientList clients={clients} openId={openId} onOpen={onOpen} />
      </ScrollView>
      {adding.isAsking && <ClientSheet firmId={firm.id} onSaved={onOpen} onClose={adding.stop} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pane: {
    width: 350,
    borderEndWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.page,
  },
  top: {
    zIndex: 1,
    minHeight: HEADER_HEIGHT - 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 4,
    paddingStart: 2 * PAGE_MARGIN,
    paddingEnd: PAGE_MARGIN,
  },
  words: { flex: 1 },
  list: { paddingTop: 2, paddingHorizontal: PAGE_MARGIN },
}));
