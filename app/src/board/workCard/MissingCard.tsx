import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function MissingCard({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useTranslation('board');
  return (
    <EmptyState
      icon="file-search-outline"
      title={t('card.missing')}
      description={t('card.missingWhy')}
    >
      <Button label={t('card.toBoard')} onPress={onLeave} />
    </EmptyState>
  );
}
