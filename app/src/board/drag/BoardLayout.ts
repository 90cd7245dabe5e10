import { clamp, edgePull, type Point } from '@corkloom/core';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { PAGE_MARGIN } from '../../theme/layout';

const EDGE_REACH = 56;
/** In points a millisecond, at the very edge. */
const TOP_SPEED = 0.6;

/** A scroll view that can be scrolled by a card held near its edge. */
export class Scroller {
  view: ScrollView | null = null;
  private offset = 0;

  constructor(private readonly axis: keyof Point) {}

  readonly props = {
    ref: view => void (this.view = view),
    scrollEventThrottle: 1,
    onScroll: ({ nativeEvent }) => void (this.offset = nativeEvent.contentOffset[this.axis]),
  } satisfies ScrollViewProps & { ref: (view: ScrollView | null) => void };

  pull(pointer: Point, frame: DOMRect, elapsedMs: number): void {
    const [from, to] = this.axis === 'x' ? [frame.left, frame.right] : [frame.top, frame.bottom];
    this.scrollBy(
      Math.round(edgePull(pointer[this.axis], from, to, EDGE_REACH) * TOP_SPEED * elapsedMs),
    );
  }

  scrollBy(distance: number): void {
    if (distance) this.view?.scrollTo({ [this.axis]: this.offset + distance, animated: false });
  }
}

export interface MountedColumn {
  id: string;
  frame: View;
  /** Holds the cards, and moves as they scroll. */
  stack: View;
  scroller: Scroller;
  /** The height kept free for a card from another column. */
  room: SharedValue<number>;
}

export interface MountedCard {
  view: View;
  /** How far it has stepped aside. */
  shift: SharedValue<number>;
}

/** The views of a board. They are measured only during a drag, so that opening it measures nothing. */
export class BoardLayout {
  frame: View | null = null;
  readonly scroller = new Scroller('x');
  readonly columns = new Map<string, MountedColumn>();
  readonly cards = new Map<string, MountedCard>();

  readonly frameRef = (view: View | null): void => void (this.frame = view);

  /** Scrolls just enough to show all of a column. */
  reveal(columnId: string): void {
    const board = this.frame?.getBoundingClientRect();
    const column = this.columns.get(columnId)?.frame.getBoundingClientRect();
    if (!board || !column) return;
    this.scroller.scrollBy(
      clamp(0, column.right + PAGE_MARGIN - board.right, column.left - PAGE_MARGIN - board.left),
    );
  }

  /** The column nearest to a place across the window, or else to the board's middle. */
  columnAt(x?: number): MountedColumn | undefined {
    if (!this.frame) return undefined;
    const { left, right } = this.frame.getBoundingClientRect();
    const at = clamp(x ?? (left + right) / 2, left, right);
    const distances = [...this.columns.values()].map(column => {
      const rect = column.frame.getBoundingClientRect();
      return { column, distance: Math.abs((rect.left + rect.right) / 2 - at) };
    });
    return distances.sort((a, b) => a.distance - b.distance)[0]?.column;
  }
}
