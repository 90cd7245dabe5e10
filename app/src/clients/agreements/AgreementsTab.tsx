import type { Client } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { afterClosing } from '../../components/afterClosing';
import { ReplacedValues } from '../../components/ReplacedValues';
import { CLIENT_RECORDS } from '../../store/recordsSlice';
import { AddOffer } from '../parts/AddOffer';
import { AgreementList, useAgreementsOf } from './AgreementList';
import { AgreementSheet } from './AgreementSheet';
import { DraftSheet, type DraftStart } from './DraftSheet';

export function AgreementsTab({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('site');
  const agreements = useAgreementsOf(client.id);
  const [editing, setEditing] = useState<DraftStart | null>(null);
  const [openId, setOpenId] = useState<string | null>(null);

  return (
    <>
      <AgreementList agreements={agreements} showsPending onOpen={setOpenId} />
      {agreements
        .filter(({ state, replaced }) => state === 'draft' && replaced.length > 0)
        .map(draft => (
          <ReplacedValues
            key={draft.id}
            scopeId={CLIENT_RECORDS}
            resource="agreements"
            record={draft}
            field="terms"
          />
        ))}
      <AddOffer
        empty={
          agreements.length === 0 && {
            icon: 'file-sign',
            title: t('agreements.empty.title'),
            description: t('agreements.empty.description'),
          }
        }
        label={t('agreements.add')}
        onPress={() => setEditing({})}
      />
      {editing && (
        <DraftSheet
          clientId={client.id}
          {...editing}
          onSaved={id => afterClosing(() => setOpenId(id))}
          onClose={() => setEditing(null)}
        />
      )}
      {openId && (
        <AgreementSheet
          id={openId}
          client={client}
          onDraft={start => {
            setOpenId(null);
            afterClosing(() => setEditing(start));
          }}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
