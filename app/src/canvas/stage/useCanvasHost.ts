import type { Point } from '@corkloom/core';
import { useMemo, type RefObject } from 'react';
import type { View } from 'react-native';
import { usePointers } from '../context';
import type { CardHost } from '../parts/cardHost';

const LINE_HEIGHT = 24;

/** The host for the parts inside `frame`, a view that lies at `x` and `y` on the canvas. */
export function useCanvasHost(
  frame: RefObject<View | null>,
  { x, y }: Point,
  isActive: boolean,
): CardHost {
  const pointers = usePointers();
  return useMemo(
    (): CardHost => ({
      isActive,
      // The innermost part hears of a press first, and keeps it.
      claim: claim => (pointers.claim ??= claim),
      allowsPress: () => pointers.isTap && pointers.editor.tool.get() === 'select',
      yieldGesture: () => pointers.cancel(),
      scale: () => pointers.editor.camera.zoom,
      revealCaret(upToCaret) {
        if (!frame.current) return;
        upToCaret.measureLayout(frame.current, (left, top, w, h) =>
          pointers.editor.typing.keepInView({
            x: x + left,
            y: y + top + h - LINE_HEIGHT,
            w,
            h: LINE_HEIGHT,
          }),
        );
      },
    }),
    [pointers, frame, x, y, isActive],
  );
}
