import { formatPhone, ofClient, promisesInOrder, promiseState, type Client } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { AgreementList, useAgreementsOf } from '../agreements/AgreementList';
import { AgreementSheet } from '../agreements/AgreementSheet';
import { BoundedGroup } from '../parts/BoundedGroup';
import { PairGrid } from '../photos/PairGrid';
import { useClientTables } from '../useClientRecords';
import { useWording } from '../useWording';

const PROMISE_ICONS = {
  open: 'clock-outline',
  kept: 'check-circle',
  missed: 'alert-circle-outline',
} as const;

/** All that a client may see of their record. */
export function SharedRecord({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation(['site', 'clients']);
  const { time, unmirrored } = useWording();
  const now = useNow();
  const tables = useClientTables();
  const [openId, setOpenId] = useState<string | null>(null);

  const { id, name, phone, email } = client;
  const contacts = [
    ...(phone || email ? [{ id, name, role: '', phone, email }] : []),
    ...client.contacts,
  ];
  const promises = promisesInOrder(ofClient(tables.promises, id));
  const pairs = ofClient(tables['photo-pairs'], id);
  const agreements = useAgreementsOf(id);

  return (
    <>
      <Text type="display" role="heading" style={styles.inset}>
        {name}
      </Text>
      <AgreementList
        label={t('clients:tabs.agreements')}
        agreements={agreements}
        onOpen={setOpenId}
      />
      <BoundedGroup
        label={t('clients:tabs.promises')}
        items={promises}
        renderRow={promise => {
          const state = promiseState(promise, now);
          return (
            <Row
              key={promise.id}
              icon={PROMISE_ICONS[state]}
              label={promise.text}
              caption={t(`clients:promises.states.${state}`, { time: time(promise.dueAt, now) })}
            />
          );
        }}
      />
      {pairs.length > 0 && (
        <View role="group" aria-label={t('clients:tabs.photos')} style={styles.photos}>
          <Text type="captionStrong" color="greyText" style={styles.inset}>
            {t('clients:tabs.photos')}
          </Text>
          <PairGrid pairs={pairs} />
        </View>
      )}
      <BoundedGroup
        label={t('clients:tabs.contacts')}
        items={contacts}
        renderRow={contact => (
          <Row
            key={contact.id}
            icon="account-outline"
            label={contact.name}
            caption={[
              contact.role,
              contact.phone && unmirrored(formatPhone(contact.phone)),
              contact.email,
            ]
              .filter(Boolean)
              .join('\n')}
          />
        )}
      />
      {[contacts, promises, pairs, agreements].every(list => list.length === 0) && (
        <EmptyState
          icon="folder-open-outline"
          title={t('clientView.empty.title')}
          description={t('clientView.empty.description')}
        />
      )}
      {openId && <AgreementSheet id={openId} client={client} onClose={() => setOpenId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ inset: { marginHorizontal: 16 }, photos: { gap: 8 } });
