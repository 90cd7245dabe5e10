import type { Point } from '@corkloom/core';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** Props that report where a finger is in the window, and null once it lifts. */
export function followPointer(onMove: (at: Point | null) => void): ViewProps {
  const move = ({ nativeEvent }: GestureResponderEvent): void =>
    onMove({ x: nativeEvent.pageX, y: nativeEvent.pageY });
  const lift = (): void => onMove(null);
  return { onTouchStart: move, onTouchMove: move, onTouchEnd: lift, onTouchCancel: lift };
}
