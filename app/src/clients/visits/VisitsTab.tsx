import { ofClient, type Client, type Visit } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { AddOffer } from '../parts/AddOffer';
import { BoundedGroup } from '../parts/BoundedGroup';
import { useClientTables } from '../useClientRecords';
import { VisitRow } from './VisitRow';
import { VisitSheet } from './VisitSheet';

export function VisitsTab({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('site');
  const now = useNow();
  const [editing, setEditing] = useState<{ visit?: Visit } | null>(null);
  const visits = [...ofClient(useClientTables().visits, client.id)].sort(
    (a, b) => Date.parse(b.at) - Date.parse(a.at),
  );
  return (
    <>
      <BoundedGroup
        items={visits}
        renderRow={visit => (
          <VisitRow key={visit.id} visit={visit} now={now} onPress={() => setEditing({ visit })} />
        )}
      />
      <AddOffer
        empty={
          visits.length === 0 && {
            icon: 'map-marker-outline',
            title: t('visits.empty.title'),
            description: t('visits.empty.description'),
          }
        }
        label={t('visits.add')}
        onPress={() => setEditing({})}
      />
      {editing && <VisitSheet clientId={client.id} {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}
