import type { Point } from '@corkloom/core';
import type { PointerEvent, ViewProps } from 'react-native';

export function followPointer(onMove: (at: Point | null) => void): ViewProps {
  const move = ({ nativeEvent: { clientX, clientY, isPrimary } }: PointerEvent): void => {
    if (isPrimary) onMove({ x: clientX, y: clientY });
  };
  return { onPointerDown: move, onPointerMove: move, onPointerLeave: () => onMove(null) };
}
