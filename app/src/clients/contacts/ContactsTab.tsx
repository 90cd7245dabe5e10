import { formatPhone, type Client, type Contact } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ReplacedValues } from '../../components/ReplacedValues';
import { Row } from '../../components/Row';
import { CLIENT_RECORDS } from '../../store/recordsSlice';
import { useIsTextLarge } from '../../theme/textScale';
import { RecordList } from '../parts/RecordList';
import { ClientSheet } from '../record/ClientSheet';
import { useWording } from '../useWording';
import { ContactSheet } from './ContactSheet';
import { ReachButtons } from './ReachButtons';

/** The client's own number and address, and then its further people. */
export function ContactsTab({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('clients');
  const { unmirrored } = useWording();
  const isStacked = useIsTextLarge();
  const detailsOf = (person: Client | Contact): string[] =>
    [
      'role' in person ? person.role : '',
      person.phone && unmirrored(formatPhone(person.phone)),
      person.email,
    ].filter(Boolean);

  return (
    <>
      <ReplacedValues
        scopeId={CLIENT_RECORDS}
        resource="clients"
        record={client}
        field="contacts"
        describe={(contacts: Contact[]) =>
          contacts.map(contact => [contact.name, ...detailsOf(contact)].join(' · ')).join('\n')
        }
      />
      <RecordList
        addLabel={t('contacts.add')}
        items={[client, ...client.contacts]}
        renderRow={(person, edit) => (
          <View key={person.id} style={styles.person}>
            <Row
              label={person.name}
              caption={detailsOf(person).join('\n') || t('contacts.noDetails')}
              style={!isStacked && styles.row}
              onPress={edit}
            />
            <View style={[styles.buttons, isStacked ? styles.below : styles.beside]}>
              <ReachButtons people={[person]} />
            </View>
          </View>
        )}
        renderSheet={(person, close) =>
          person && 'firmId' in person ? (
            <ClientSheet firmId={person.firmId} client={person} onClose={close} />
          ) : (
            <ContactSheet client={client} contact={person} onClose={close} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  person: { justifyContent: 'center' },
  row: { paddingVertical: 12, paddingEnd: 120 },
  buttons: { flexDirection: 'row', gap: 8 },
  beside: { position: 'absolute', end: 16 },
  below: { marginStart: 16, marginBottom: 12 },
});
