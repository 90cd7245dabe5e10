import { CARD_KINDS, centredOn, sectionUnder, type CardKindName, type Point } from '@corkloom/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { addCard } from '../actions/creating';
import { useEditor } from '../context';

interface DragOutProps extends PropsWithChildren {
  kind: CardKindName;
  onDragging?: (isDragging: boolean) => void;
}

/** Lets its child be dragged onto the canvas, where a card of this kind is made. */
export function DragOut({ kind, onDragging, children }: DragOutProps): ReactElement {
  const editor = useEditor();
  const { camera, live } = editor;
  const worldAt = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): Point =>
    camera.toWorld({ x: absoluteX - camera.origin.x, y: absoluteY - camera.origin.y });

  const drag = usePanGesture({
    disableReanimated: true,
    minDistance: 24,
    onActivate: () => {
      editor.host.device.haptics.play('lift');
      onDragging?.(true);
    },
    onUpdate: event => {
      const rect = centredOn(worldAt(event), CARD_KINDS[kind].size);
      const section = sectionUnder(editor.scene, { resource: 'cards', rect });
      live.hints.set({ box: { rect, kind: 'card' }, targetIds: section && [section.id] });
    },
    onDeactivate: event => {
      live.clear();
      onDragging?.(false);
      if (event.canceled) return;
      editor.panel.set(null);
      addCard(editor, { kind, at: worldAt(event) });
    },
  });
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
