import { useRef, useState } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import { useTheme } from '../../../theme/theme';
import type { CardDrag } from '../pieces/useCardDrag';

/** For a view that is as tall as its row. */
export type Grip = CardDrag & Pick<ViewProps, 'onLayout'>;

interface RowDrag {
  styleAt: (at: number) => ViewStyle | undefined;
  gripAt: (at: number) => Grip;
}

/** A row takes a neighbour's place once it has travelled half of that neighbour's height. */
function landing(heights: number[], from: number, by: number): number {
  const way = Math.sign(by);
  let [to, left] = [from, Math.abs(by)];
  while (left > (heights[to + way] ?? Infinity) / 2) {
    to += way;
    left -= heights[to] ?? 0;
  }
  return to;
}

/** Carries one row while the others make way. Nothing is saved until it is dropped. */
export function useRowDrag(
  rows: { id: string }[],
  onMove: (from: number, to: number) => void,
): RowDrag {
  const { colors, shadows } = useTheme();
  const [heightById] = useState(() => new Map<string | undefined, number>());
  const [held, setHeld] = useState<{ from: number; to: number; by: number }>();
  // The drop can come before the last move has been drawn.
  const target = useRef(0);

  const heights = (): number[] => rows.map(({ id }) => heightById.get(id) ?? 0);
  const styleAt = (at: number): ViewStyle | undefined => {
    if (!held) return undefined;
    const { from, to, by } = held;
    if (at === from)
      return {
        zIndex: 1,
        backgroundColor: colors.card,
        boxShadow: shadows.control,
        transform: [{ translateY: by }],
      };
    const isPassed = at >= Math.min(from, to) && at <= Math.max(from, to);
    return isPassed
      ? { transform: [{ translateY: Math.sign(from - to) * (heights()[from] ?? 0) }] }
      : undefined;
  };

  return {
    styleAt,
    gripAt: from => ({
      onLayout: ({ nativeEvent }) => heightById.set(rows[from]?.id, nativeEvent.layout.height),
      onMove(_start, { y }) {
        target.current = landing(heights(), from, y);
        setHeld({ from, to: target.current, by: y });
      },
      onEnd(isDropped) {
        setHeld(undefined);
        if (isDropped && target.current !== from) onMove(from, target.current);
      },
    }),
  };
}
