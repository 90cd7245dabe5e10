import { BOARD_CAPS, creation, newId } from '@corkloom/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '../../components/NameSheet';
import { usePrompts } from '../../components/Prompts';
import { Text } from '../../components/Text';
import { useBoardWrite } from '../useBoardWrite';

export function useNewColumn(
  projectId: string,
  count: number,
): { start: () => void; sheet: ReactNode } {
  const { t } = useTranslation('board');
  const { toast } = usePrompts();
  const write = useBoardWrite(projectId);
  const [isAsking, setAsking] = useState(false);
  return {
    start: () =>
      count < BOARD_CAPS.columns
        ? setAsking(true)
        : toast(t('column.tooMany', { most: BOARD_CAPS.columns })),
    sheet: isAsking && (
      <NameSheet
        title={t('column.new')}
        action={t('column.add')}
        placeholder={t('column.placeholder')}
        onSubmit={title => write(() => [creation('columns', newId(), { title })])}
        onClose={() => setAsking(false)}
      >
        <Text type="caption" color="greyText">
          {t('column.lastStays')}
        </Text>
      </NameSheet>
    ),
  };
}
