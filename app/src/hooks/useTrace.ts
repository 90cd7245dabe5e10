import { clamp, type Point } from '@corkloom/core';
import { useRef } from 'react';
import type { NativeTouchEvent, ViewProps, ViewStyle } from 'react-native';

/** Keeps a browser from taking the drag for scrolling or selecting. */
export const TRACED = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

/**
 * Props for a view that follows a finger or the mouse. Points run from 0 to 1 across it, from its
 * top left. Its children must not take touches.
 */
export function useTrace(onPoint: (point: Point, isFirst: boolean) => void): ViewProps {
  const frame = useRef({ x: 0, y: 0, w: 1, h: 1 });
  const finger = useRef('');
  const report = ({ pageX, pageY }: NativeTouchEvent, isFirst: boolean): void => {
    const { x, y, w, h } = frame.current;
    onPoint({ x: clamp((pageX - x) / w, 0, 1), y: clamp((pageY - y) / h, 0, 1) }, isFirst);
  };

  return {
    onLayout: ({ nativeEvent: { layout } }) =>
      void Object.assign(frame.current, { w: layout.width, h: layout.height }),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: event => {
      // On Android, later locations are measured from whichever view is under the finger.
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      Object.assign(frame.current, { x: pageX - locationX, y: pageY - locationY });
      finger.current = event.nativeEvent.identifier;
      report(event.nativeEvent, true);
    },
    onResponderMove: event => {
      // A resting palm would pull the line toward itself.
      const touch = event.nativeEvent.touches.find(
        ({ identifier }) => identifier === finger.current,
      );
      if (touch) report(touch, false);
    },
  };
}
