import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Page } from '../../components/Page';
import { PendingChip } from '../../components/PendingChip';
import { SubjectContext } from '../../hooks/useKeptWords';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useNow } from '../../hooks/useNow';
import type { Routes } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { SIDEBAR_WIDTH } from '../../theme/layout';
import { FirmPane } from '../firms/FirmPane';
import { AddButton, type AddAction } from '../parts/AddButton';
import { FloatingAddContext } from '../parts/FloatingAdd';
import { MissingPage } from '../parts/MissingPage';
import { useClientTables } from '../useClientRecords';
import { DueFollowUps } from '../visits/DueFollowUps';
import { BalanceCard } from './BalanceCard';
import { ClientMenu } from './ClientMenu';
import { ClientTabs } from './ClientTabs';

const LEAST_WIDTH_FOR_TWO_PANES = 960;

export function ClientPage({
  route: { params },
  navigation,
}: NativeStackScreenProps<Routes, 'Client'>): ReactElement {
  const now = useNow();
  const { clients, firms } = useClientTables();
  const { isWide, hasSidebar } = useLayoutClass();
  const isSidebarShown = useAppSelector(state => hasSidebar && state.preferences.sidebarOpen);
  const width = useWindowDimensions().width - (isSidebarShown ? SIDEBAR_WIDTH : 0);
  const [add, setAdd] = useState<AddAction | null>(null);

  const client = clients[params.clientId];
  const firm = client && firms[client.firmId];
  if (!firm) return <MissingPage kind="client" />;

  return (
    <View style={styles.panes}>
      {isWide && width >= LEAST_WIDTH_FOR_TWO_PANES && (
        <FirmPane
          firm={firm}
          openId={client.id}
          onOpen={clientId => navigation.setParams({ clientId })}
        />
      )}
      <SubjectContext value={client.name}>
        <Page
          key={client.id}
          leads="back"
          title={client.name}
          subtitle={<PendingChip id={client.id} />}
          end={<ClientMenu client={client} />}
          floating={add && <AddButton {...add} />}
        >
          <BalanceCard client={client} now={now} />
          <DueFollowUps client={client} />
          <FloatingAddContext value={setAdd}>
            <ClientTabs
              client={client}
              now={now}
              tab={params.tab}
              onChange={tab => navigation.setParams({ tab })}
            />
          </FloatingAddContext>
        </Page>
      </SubjectContext>
    </View>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } });
