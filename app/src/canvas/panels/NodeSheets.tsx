import {
  arrowCourse,
  arrowEndFields,
  centreOf,
  distance,
  outlineOf,
  textOf,
  type ArrowEnd,
  type SceneNode,
} from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, type Choice } from '../../components/ChoiceSheet';
import { IconButton } from '../../components/IconButton';
import { fileInSection } from '../actions/arranging';
import { connect } from '../actions/creating';
import { goTo } from '../actions/navigating';
import { useEditor, useSignal } from '../context';
import { iconOf, useNodeWording } from '../parts/useNodeWording';

interface Closable {
  onClose: () => void;
}

function useNodeChoice(): (node: SceneNode, onChoose: () => void) => Choice {
  const { scene } = useSignal(useEditor().picture);
  const wording = useNodeWording();
  return (node, onChoose) => ({
    key: node.id,
    icon: iconOf(node),
    label: wording.name(node),
    caption: wording.place(scene, node),
    words: textOf(node),
    onChoose,
  });
}

export function SearchSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation('canvas');
  const editor = useEditor();
  const choiceOf = useNodeChoice();
  const nodes = outlineOf(editor.scene).map(({ node }) =>
    choiceOf(node, () => goTo(editor, node.id)),
  );
  const arrows = Object.values(editor.scene.tables.arrows).flatMap(({ id, label }): Choice[] =>
    label ? [{ key: id, icon: 'arrow-top-right', label, onChoose: () => goTo(editor, id) }] : [],
  );
  return (
    <ChoiceSheet
      startsWithSearch
      title={t('searchTitle')}
      choices={[...nodes, ...arrows]}
      onClose={onClose}
    />
  );
}

/** Picks the other end of a new arrow, or with `end`, a new place for one end of the selected arrow. */
export function ConnectSheet({ end, onClose }: Closable & { end?: ArrowEnd }): ReactElement {
  const { t } = useTranslation('canvas');
  const editor = useEditor();
  const choiceOf = useNodeChoice();
  const { scene, soleLink: link } = editor;
  const fixed = link ? scene.nodes.get(end === 'from' ? link.to : link.from) : editor.soleNode;
  const away = ({ rect }: SceneNode): number =>
    fixed ? distance(centreOf(rect), centreOf(fixed.rect)) : 0;

  const join = (node: SceneNode): void => {
    if (link && end)
      editor.edit(edit =>
        edit.patch(
          { resource: 'arrows', id: link.id },
          { ...arrowEndFields(end, node.resource, node.id), [`${end}Side`]: null },
        ),
      );
    else if (fixed) connect(editor, fixed, node);
  };
  const choices = [...scene.nodes.values()]
    .filter(node => node !== fixed)
    .sort((a, b) => away(a) - away(b))
    .map(node => choiceOf(node, () => join(node)));
  return (
    <ChoiceSheet
      title={end === 'from' ? t('commands.changeStart') : t('commands.connect')}
      choices={choices}
      onClose={onClose}
    />
  );
}

export function ConnectionsSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation('canvas');
  const editor = useEditor();
  const choiceOf = useNodeChoice();
  const id = editor.soleNode?.id ?? '';
  const choices = editor.scene.arrowsOf(id).flatMap(arrow => {
    const [from, to] = arrowCourse(arrow);
    const selectArrow = (): void => {
      onClose();
      goTo(editor, arrow.id);
    };
    return editor.scene.nodesOf([from === id ? to : from]).map(other => ({
      ...choiceOf(other, () => goTo(editor, other.id)),
      key: arrow.id,
      caption: [from === id ? t('leadsTo') : t('comesFrom'), arrow.label]
        .filter(Boolean)
        .join(' · '),
      trailing: (
        <IconButton
          icon="arrow-top-right"
          label={t('selectArrow')}
          tooltipSide="none"
          onPress={selectArrow}
        />
      ),
    }));
  });
  return <ChoiceSheet title={t('commands.connections')} choices={choices} onClose={onClose} />;
}

export function MoveToSectionSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation('canvas');
  const editor = useEditor();
  const choiceOf = useNodeChoice();
  const { scene, movableNodes: nodes } = editor;
  const moving = new Set(scene.withContents(nodes.map(({ id }) => id)));
  const isNew = (sectionId: string | null): boolean =>
    nodes.some(({ parentId }) => parentId !== sectionId);
  const sections = outlineOf(scene)
    .filter(({ node }) => node.resource === 'sections' && !moving.has(node) && isNew(node.id))
    .map(({ node }) => choiceOf(node, () => fileInSection(editor, nodes, node.id)));
  const none: Choice = {
    key: 'none',
    icon: 'selection-off',
    label: t('section.none'),
    onChoose: () => fileInSection(editor, nodes, null),
  };
  return (
    <ChoiceSheet
      title={t('commands.moveToSection')}
      choices={isNew(null) ? [...sections, none] : sections}
      onClose={onClose}
    />
  );
}
