import type { ArrowRoute, Link } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useEditor, useSignal } from '../context';
import { ArrowLabel, hasLabel } from './ArrowLabel';
import { ArrowLine } from './ArrowLine';

function useLiftedArrows(): { link: Link; route: ArrowRoute }[] {
  const editor = useEditor();
  return [...useSignal(editor.live.routes)].flatMap(([id, route]) => {
    const link = editor.scene.links.get(id);
    return link ? { link, route } : [];
  });
}

/** The arrows that follow a gesture. */
export function LiftedArrows(): ReactElement[] {
  const detail = useEditor().camera.mounted.get()?.detail ?? 1;
  return useLiftedArrows().map(({ link, route }) => (
    <ArrowLine key={link.id} route={route} look={link} detail={detail} />
  ));
}

export function LiftedLabels(): ReactElement[] {
  return useLiftedArrows()
    .filter(({ link }) => hasLabel(link))
    .map(({ link, route }) => <ArrowLabel key={link.id} link={link} at={route.labelAt} />);
}
