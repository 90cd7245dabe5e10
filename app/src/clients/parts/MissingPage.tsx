import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NotFetched } from '../../components/NotFetched';
import { Page } from '../../components/Page';
import { useAreClientsLoaded } from '../useClientRecords';

/** Stands in for a firm or a client that this device does not have. */
export function MissingPage({ kind }: { kind: 'firm' | 'client' }): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const isLoaded = useAreClientsLoaded();
  return (
    <Page leads="back" title={t(`${kind}.title`)}>
      {isLoaded ? (
        <EmptyState
          icon="account-question-outline"
          title={t(`${kind}.missing`)}
          description={t('missing.description')}
        >
          <Button
            label={t('missing.action')}
            onPress={() => navigation.dispatch(StackActions.popTo('Firms'))}
          />
        </EmptyState>
      ) : (
        <NotFetched />
      )}
    </Page>
  );
}
