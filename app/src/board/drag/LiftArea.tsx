import type { Point } from '@corkloom/core';
import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  GestureDetector,
  PointerType,
  usePanGesture,
  useSimultaneousGestures,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { useBoard } from '../context';

const HOLD_MS = 280;
const MOUSE_SLOP = 4;
const FARTHER_THAN_ANY_SWIPE = 10_000;

const pointOf = (event: { absoluteX: number; absoluteY: number }): Point => ({
  x: event.absoluteX,
  y: event.absoluteY,
});

/** Lifts the card under a finger that holds still, or under a mouse that moves. A swipe is left to scroll. */
export function LiftArea({
  columnId,
  children,
}: {
  columnId: string;
  children: ReactElement;
}): ReactElement {
  const { drag } = useBoard();
  const pressedAt = useRef<Point>({ x: 0, y: 0 });
  const carrier = useRef<string>(undefined);

  const carrying = (name: string, lifts: (pointer: PointerType) => boolean): PanGestureConfig => ({
    testID: `${name}-${columnId}`,
    onBegin: event => {
      pressedAt.current = pointOf(event);
      drag.press();
    },
    onActivate: ({ pointerType }) => {
      if (drag.isCarrying || !lifts(pointerType)) return;
      carrier.current = name;
      drag.lift(columnId, pressedAt.current);
    },
    onUpdate: event => {
      if (carrier.current === name) drag.moveTo(pointOf(event));
    },
    onFinalize: event => {
      if (carrier.current !== name) return;
      carrier.current = undefined;
      drag.moveTo(pointOf(event));
      if (event.canceled) drag.cancel();
      else drag.drop();
    },
  });
  const hold = usePanGesture({
    disableReanimated: true,
    ...carrying('hold', () => true),
    activateAfterLongPress: HOLD_MS,
    minDistance: FARTHER_THAN_ANY_SWIPE,
  });
  const pull = usePanGesture({
    disableReanimated: true,
    ...carrying('pull', pointer => pointer === PointerType.MOUSE),
    enabled: Platform.OS === 'web',
    minDistance: MOUSE_SLOP,
  });

  return (
    <GestureDetector gesture={useSimultaneousGestures(hold, pull)} touchAction="manipulation">
      {children}
    </GestureDetector>
  );
}
