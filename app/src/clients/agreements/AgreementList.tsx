import { ofClient, type Agreement } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { PendingChip } from '../../components/PendingChip';
import { Row } from '../../components/Row';
import { useMoment } from '../../i18n/useMoment';
import { BoundedGroup } from '../parts/BoundedGroup';
import { useClientTables } from '../useClientRecords';

interface AgreementListProps {
  label?: string;
  agreements: Agreement[];
  showsPending?: boolean;
  onOpen: (id: string) => void;
}

/** Newest first. */
export function useAgreementsOf(clientId: string): Agreement[] {
  return [...ofClient(useClientTables().agreements, clientId)].sort(
    (a, b) => b.createdAt - a.createdAt,
  );
}

export function AgreementList({
  label,
  agreements,
  showsPending,
  onOpen,
}: AgreementListProps): ReactElement {
  const { t } = useTranslation('site');
  const toMoment = useMoment();
  return (
    <BoundedGroup
      label={label}
      items={agreements}
      renderRow={({ id, title, state, signedAt }) => (
        <Row
          key={id}
          icon={signedAt ? 'file-check-outline' : 'file-sign'}
          label={title}
          caption={
            signedAt
              ? toMoment(signedAt).format(t('agreements.timeFormat'))
              : t('agreements.unsigned')
          }
          numberOfLines={2}
          trailing={
            <>
              {showsPending && <PendingChip id={id} />}
              <Badge
                label={t(`agreements.states.${state}`)}
                color={signedAt ? 'mint' : undefined}
              />
            </>
          }
          onPress={() => onOpen(id)}
        />
      )}
    />
  );
}
