import { dissolveColumn, type Column, type ShownColumn } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { isolate } from '../../i18n/direction';
import { useBoard } from '../context';
import { useBoardWrite } from '../useBoardWrite';

interface DeleteColumnSheetProps {
  shown: ShownColumn;
  others: Column[];
  onClose: () => void;
}

/** Asks where a column's cards go before it is deleted. */
export function DeleteColumnSheet({
  shown: { column, total },
  others,
  onClose,
}: DeleteColumnSheetProps): ReactElement {
  const { t } = useTranslation('board');
  const write = useBoardWrite(useBoard().projectId);
  const [chosenId, choose] = useState<string>();
  const heir = others.find(({ id }) => id === chosenId) ?? others[0];

  const remove = (): void => {
    onClose();
    if (heir) write(tables => dissolveColumn(tables, column.id, heir.id, Date.now()));
  };
  return (
    <Sheet title={t('deleteTitle', { name: isolate(column.title) })} onClose={onClose}>
      <Text color="softText">
        {total > 0 ? t('column.whereTo', { count: total }) : t('column.isEmpty')}
      </Text>
      {total > 0 && (
        <Group>
          {others.map(({ id, title }) => (
            <Row key={id} label={title} checked={id === heir?.id} onPress={() => choose(id)} />
          ))}
        </Group>
      )}
      <Button look="danger" label={t('column.delete')} onPress={remove} />
    </Sheet>
  );
}
