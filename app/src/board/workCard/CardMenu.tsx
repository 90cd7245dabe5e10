import { deletion, type WorkCard } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Menu, type MenuGroup } from '../../components/Menu';
import { useAnchored } from '../../components/Popover';
import { usePrompts } from '../../components/Prompts';
import { isolate } from '../../i18n/direction';
import { useBoardWrite } from '../useBoardWrite';
import { MoveSheet } from './MoveSheet';

export function CardMenu({
  card,
  onDeleted,
}: {
  card: WorkCard;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation(['board', 'common']);
  const { confirm } = usePrompts();
  const write = useBoardWrite(card.projectId);
  const menu = useAnchored();
  const [isMoving, setMoving] = useState(false);

  const remove = async (): Promise<void> => {
    const question = {
      title: t('deleteTitle', { name: isolate(card.title) }),
      message: t('card.deleteMessage'),
      action: t('common:delete'),
      destructive: true,
    };
    if ((await confirm(question)) && write(() => [deletion('work-cards', card.id)])) onDeleted();
  };
  const groups: MenuGroup[] = [
    [{ icon: 'swap-horizontal', label: t('move.action'), onPress: () => setMoving(true) }],
    [
      {
        icon: 'trash-can-outline',
        label: t('card.delete'),
        destructive: true,
        onPress: () => void remove(),
      },
    ],
  ];

  return (
    <>
      <IconButton look="floating" icon="dots-horizontal" label={t('card.menu')} {...menu.trigger} />
      {menu.popover && <Menu label={t('card.menu')} groups={groups} {...menu.popover} />}
      {isMoving && <MoveSheet card={card} onClose={() => setMoving(false)} />}
    </>
  );
}
