import type { Agreement, Client } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { usePrompts } from '../../components/Prompts';
import { fileNameFrom, useSaveDocument } from '../../hooks/useSaveDocument';
import { useDirection } from '../../i18n/direction';
import { useDescribeError } from '../../i18n/useDescribeError';
import { useMoment } from '../../i18n/useMoment';
import { useServices } from '../../services';
import { useClientTables } from '../useClientRecords';
import { clientCopy } from './clientCopy';

/** Hands the client a copy of a signed agreement. */
export function CopyButtons({
  agreement,
  client,
}: {
  agreement: Agreement;
  client: Client;
}): ReactElement {
  const { t, i18n } = useTranslation('site');
  const { workspace, device } = useServices();
  const { toast } = usePrompts();
  const describeError = useDescribeError();
  const saveDocument = useSaveDocument();
  const direction = useDirection();
  const firm = useClientTables().firms[client.firmId];
  const signed = useMoment()(agreement.signedAt);
  const [isBusy, setBusy] = useState(false);
  const { title, terms } = agreement;

  const write = async (): Promise<string> => {
    const path = agreement.signaturePath ?? '';
    await workspace.files?.cache.loadPicture(path, 'full');
    return clientCopy({
      language: i18n.language,
      direction,
      title,
      terms,
      parties: [firm?.name ?? '', client.name],
      signature: await device.media.embed(workspace.files?.cache.peek(path, 'full') ?? ''),
      signatureLabel: t('agreements.signature'),
      signedAt: t('agreements.signedAt', { time: signed.format(t('agreements.timeFormat')) }),
      zone: signed.format('[UTC]Z'),
    });
  };
  const hand = (over: (html: string) => Promise<void>): void => {
    setBusy(true);
    void write()
      .then(over)
      .catch((error: unknown) => toast(describeError(error)))
      .finally(() => setBusy(false));
  };
  const name = fileNameFrom(title, '').slice(0, -1);

  return (
    <View style={styles.buttons}>
      <Button
        icon="printer-outline"
        label={t('agreements.share')}
        disabled={isBusy}
        style={styles.button}
        onPress={() => hand(html => device.documents.print({ name, html }))}
      />
      <Button
        look="well"
        icon="tray-arrow-down"
        label={t('agreements.saveCopy')}
        disabled={isBusy}
        style={styles.button}
        onPress={() =>
          hand(data =>
            saveDocument({
              name,
              extension: 'html',
              mimeType: 'text/html',
              encoding: 'utf8',
              data,
            }),
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { maxWidth: 420, flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1 },
});
