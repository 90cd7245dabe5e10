import type { Point } from '@corkloom/core';
import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  GestureDetector,
  PointerType,
  usePanGesture,
  useSimultaneousGestures,
  type PanGesture,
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

function useLiftGesture(columnId: string, by: 'hold' | 'mouse'): PanGesture {
  const { drag } = useBoard();
  const pressedAt = useRef<Point>({ x: 0, y: 0 });
  const isCarrier = useRef(false);
  const isHold = by === 'hold';

  // Kept out of the hook's call, where the compiler would make worklets of them.
  const carrying: PanGestureConfig = {
    onBegin: event => {
      pressedAt.current = pointOf(event);
      drag.press();
    },
    onActivate: ({ pointerType }) => {
      // A slow click is still a click.
      const isMouse = Platform.OS === 'web' && pointerType === PointerType.MOUSE;
      isCarrier.current = !drag.isCarrying && isHold !== isMouse;
      if (isCarrier.current) drag.lift(columnId, pressedAt.current);
    },
    onUpdate: event => {
      if (isCarrier.current) drag.moveTo(pointOf(event));
    },
    onFinalize: event => {
      if (!isCarrier.current) return;
      isCarrier.current = false;
      drag.moveTo(pointOf(event));
      if (event.canceled) drag.cancel();
      else drag.drop();
    },
  };
  return usePanGesture({
    testID: `${by}-${columnId}`,
    disableReanimated: true,
    enabled: isHold || Platform.OS === 'web',
    activateAfterLongPress: isHold ? HOLD_MS : undefined,
    minDistance: isHold ? FARTHER_THAN_ANY_SWIPE : MOUSE_SLOP,
    onBegin: carrying.onBegin,
    onActivate: carrying.onActivate,
    onUpdate: carrying.onUpdate,
    onFinalize: carrying.onFinalize,
  });
}

/** Lifts the card under a finger that holds still, or under a mouse that moves. A swipe is left to scroll. */
export function LiftArea({
  columnId,
  children,
}: {
  columnId: string;
  children: ReactElement;
}): ReactElement {
  const gesture = useSimultaneousGestures(
    useLiftGesture(columnId, 'hold'),
    useLiftGesture(columnId, 'mouse'),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      {children}
    </GestureDetector>
  );
}
