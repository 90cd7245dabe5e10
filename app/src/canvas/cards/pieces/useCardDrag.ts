import type { Point } from '@corkloom/core';
import { useRef } from 'react';
import { Platform, type GestureResponderEvent, type ViewProps, type ViewStyle } from 'react-native';
import { onPressStart, useCardHost } from '../../parts/cardHost';

export interface CardDrag {
  /** In the card's own units: where in the view the press began, and how far it has moved. */
  onMove: (from: Point, by: Point) => void;
  onEnd?: (isDropped: boolean) => void;
}

/** In a browser, keeps a list round the card from taking the finger to scroll. */
export const DRAGGABLE = Platform.select({
  web: { touchAction: 'none', cursor: 'pointer' } as ViewStyle,
});

/** Props for a part of a card that handles a drag itself. Its children must not take presses. */
export function useCardDrag({ onMove, onEnd }: CardDrag): ViewProps {
  const host = useCardHost();
  const start = useRef({ from: { x: 0, y: 0 }, pageX: 0, pageY: 0 });

  const follow = ({ nativeEvent }: GestureResponderEvent): void => {
    const { from, pageX, pageY } = start.current;
    host.yieldGesture();
    onMove(from, {
      x: (nativeEvent.pageX - pageX) / host.scale(),
      y: (nativeEvent.pageY - pageY) / host.scale(),
    });
  };
  return {
    ...onPressStart(() => host.claim({ by: 'control' })),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const { locationX, locationY, pageX, pageY } = event.nativeEvent;
      // A browser gives the place in screen units, and a phone in the view's own.
      const unit = Platform.OS === 'web' ? host.scale() : 1;
      start.current = { from: { x: locationX / unit, y: locationY / unit }, pageX, pageY };
      follow(event);
      // On Android this keeps a list round the card from scrolling.
      return true;
    },
    onResponderMove: follow,
    onResponderRelease: () => onEnd?.(true),
    onResponderTerminate: () => onEnd?.(false),
  };
}
