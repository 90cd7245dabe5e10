import { useEffect } from 'react';
import type { CardDrag } from './CardDrag';

/** Puts the card back if the board closes under it. On a phone the gesture itself stops the scrolling. */
export function useDragGuards(drag: CardDrag): void {
  useEffect(() => () => drag.cancel(), [drag]);
}
