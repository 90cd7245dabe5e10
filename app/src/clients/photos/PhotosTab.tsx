import { ofClient, type Client, type PhotoPair } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddOffer } from '../parts/AddOffer';
import { useClientTables } from '../useClientRecords';
import { PairGrid } from './PairGrid';
import { PairSheet } from './PairSheet';

export function PhotosTab({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('site');
  const [editing, setEditing] = useState<{ pair?: PhotoPair } | null>(null);
  const pairs = ofClient(useClientTables()['photo-pairs'], client.id);
  return (
    <>
      {pairs.length > 0 && <PairGrid pairs={pairs} onEdit={pair => setEditing({ pair })} />}
      <AddOffer
        empty={
          pairs.length === 0 && {
            icon: 'camera-outline',
            title: t('photos.empty.title'),
            description: t('photos.empty.description'),
          }
        }
        label={t('photos.add')}
        onPress={() => setEditing({})}
      />
      {editing && <PairSheet clientId={client.id} {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}
