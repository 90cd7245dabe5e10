import { createContext, useContext } from 'react';
import type { CardDrag } from './drag/CardDrag';

/** What the columns and cards of one board share. It stays the same while the board is open. */
export interface Board {
  projectId: string;
  drag: CardDrag;
  openCard: (cardId: string) => void;
  /** Tells whether the key meant anything to the focused card. */
  pressKey: (cardId: string, key: string, isShifted: boolean) => boolean;
}

export const BoardContext = createContext<Board | null>(null);

export function useBoard(): Board {
  const board = useContext(BoardContext);
  if (!board) throw new Error('useBoard needs a BoardView');
  return board;
}
