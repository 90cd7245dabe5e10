import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { Text } from '../components/Text';
import { NotSavedEntry } from '../notSaved/NotSavedEntry';
import { useAppSelector } from '../store/hooks';
import { selectNotSaved } from '../store/selectors';

export function NotSavedScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const groups = useAppSelector(selectNotSaved);
  return (
    <Page leads="back" title={t('notSaved.title')}>
      {groups.length === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          title={t('notSaved.emptyTitle')}
          description={t('notSaved.emptyDescription')}
        />
      ) : (
        <Text type="small" color="greyText">
          {t('notSaved.introduction')}
        </Text>
      )}
      {groups.map(writes => (
        <NotSavedEntry key={writes[0]?.id} writes={writes} />
      ))}
    </Page>
  );
}
