import { createContext, useContext } from 'react';
import { Platform, type HostInstance, type ViewProps } from 'react-native';
import type { Claim } from '../tools/state';

/** What the parts inside a card need from the place that shows it: the canvas, or the outline. */
export interface CardHost {
  claim(claim: Claim): void;
  /** False when the press became a pan or a drag, or belongs to another tool. */
  allowsPress(): boolean;
  /** Drops the host's own gesture, for a part that handles a drag itself. */
  yieldGesture(): void;
  /** Keeps the bottom of this view, which ends at the caret, clear of the keyboard. */
  revealCaret(upToCaret: HostInstance): void;
  /** Screen units for each of the card's own. */
  scale(): number;
  /** The card is the one in hand: selected alone, or in the outline. Its controls are then in the Tab order. */
  isActive: boolean;
}

export const INERT_HOST: CardHost = {
  claim: () => undefined,
  allowsPress: () => false,
  yieldGesture: () => undefined,
  revealCaret: () => undefined,
  scale: () => 1,
  isActive: false,
};

export const CardHostContext = createContext(INERT_HOST);

export function useCardHost(): CardHost {
  return useContext(CardHostContext);
}

/** Props that notice a press without taking it from the surface. */
export function onPressStart(
  listener: () => void,
): Pick<ViewProps, 'onPointerDown' | 'onTouchStart'> {
  return Platform.OS === 'web' ? { onPointerDown: listener } : { onTouchStart: listener };
}
