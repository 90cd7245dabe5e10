import { CAPS, update, type Client } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ReplacedValues } from '../../components/ReplacedValues';
import { TextField } from '../../components/TextField';
import { useSavedText } from '../../hooks/useSavedText';
import { useServices } from '../../services';
import { useAppSelector } from '../../store/hooks';
import { CLIENT_RECORDS } from '../../store/recordsSlice';
import { selectTables } from '../../store/selectors';

export function NotesTab(props: { client: Client }): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const { workspace } = useServices();
  const client = useAppSelector(
    state => selectTables(state, CLIENT_RECORDS).clients[props.client.id] ?? props.client,
  );
  const text = useSavedText(client.notes, (notes, base) => {
    const operation = { ...update('clients', client.id, { notes }), base: { notes: base } };
    return workspace.write(CLIENT_RECORDS, [operation], { unhurried: true }).ok;
  });
  const isTooLong = text.value.length > CAPS.textLength;
  return (
    <>
      <ReplacedValues scopeId={CLIENT_RECORDS} resource="clients" record={client} field="notes" />
      <TextField
        multiline
        label={t('notes.label')}
        placeholder={t('notes.placeholder')}
        hint={t('notes.hint')}
        error={isTooLong ? t('common:validation.tooLong', { most: CAPS.textLength }) : undefined}
        style={styles.notes}
        {...text}
      />
    </>
  );
}

const styles = StyleSheet.create({ notes: { minHeight: 260 } });
