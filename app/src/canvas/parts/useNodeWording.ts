import { nameOf, type Scene, type SceneNode } from '@corkloom/core';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { CARD_VIEWS } from '../cards/views';

interface NodeWording {
  /** Its first line, or its kind when it has no words. */
  name: (node: SceneNode) => string;
  /** The sections that it is in, from the outside. */
  place: (scene: Scene, node: SceneNode) => string;
}

export function iconOf(node: SceneNode): IconName {
  return node.resource === 'cards' ? CARD_VIEWS[node.record.kind].icon : 'select-group';
}

export function useNodeWording(): NodeWording {
  const { t } = useTranslation(['canvas', 'cards']);
  const name = (node: SceneNode): string =>
    nameOf(node) ||
    (node.resource === 'cards' ? t(`cards:kinds.${node.record.kind}`) : t('section.untitled'));
  return { name, place: (scene, { id }) => scene.ancestorsOf(id).map(name).reverse().join(' › ') };
}
