import { clamp, type Rect, type Size } from '@corkloom/core';
import { useRef, useState, type PropsWithChildren, type ReactElement, type RefObject } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDirection } from '../i18n/direction';
import { makeStyles } from '../theme/theme';
import { Appear } from './Appear';
import { Overlay } from './Overlay';

export interface PopoverProps extends PropsWithChildren {
  label: string;
  /** In the window's coordinates. A point is a rectangle without size. */
  anchor: Rect;
  prefer?: 'above' | 'below';
  onClose: () => void;
}

const GAP = 8;

/** Floats beside its anchor, on whichever side has room. */
export function Popover({
  label,
  anchor,
  prefer = 'below',
  onClose,
  children,
}: PopoverProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isRtl = useDirection() === 'rtl';
  const [size, setSize] = useState<Size>();

  const [ceiling, floor] = [insets.top + GAP, height - insets.bottom - GAP];
  const { w, h } = size ?? { w: 0, h: 0 };
  const [above, below] = [anchor.y - GAP - h, anchor.y + anchor.h + GAP];
  const goesAbove = above >= ceiling && (prefer === 'above' || below + h > floor);
  const anchorStart = isRtl ? width - anchor.x - anchor.w : anchor.x;
  const place = {
    top: clamp(goesAbove ? above : below, ceiling, floor - h),
    start: clamp(
      anchor.w > 0 ? anchorStart + (anchor.w - w) / 2 : anchorStart,
      GAP,
      width - w - GAP,
    ),
  };

  return (
    <Overlay label={label} onDismiss={onClose}>
      <View
        style={[styles.holder, size ? place : styles.unmeasured]}
        onLayout={({ nativeEvent: { layout } }) => setSize({ w: layout.width, h: layout.height })}
      >
        <Appear style={[styles.popover, { maxHeight: floor - ceiling, maxWidth: width - 2 * GAP }]}>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </Appear>
      </View>
    </Overlay>
  );
}

export interface Anchored {
  /** Spread on the button that opens the popover. */
  trigger: { ref: RefObject<View | null>; onPress: () => void; 'aria-expanded': boolean };
  /** Spread on the popover. Null while it is closed. */
  popover: Pick<PopoverProps, 'anchor' | 'onClose'> | null;
}

export function useAnchored(): Anchored {
  const ref = useRef<View>(null);
  const [anchor, setAnchor] = useState<Rect | null>(null);
  const onPress = (): void =>
    ref.current?.measureInWindow((x, y, w, h) => setAnchor({ x, y, w, h }));
  return {
    trigger: { ref, onPress, 'aria-expanded': anchor !== null },
    popover: anchor && { anchor, onClose: () => setAnchor(null) },
  };
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  holder: { position: 'absolute' },
  unmeasured: { top: 0, start: 0, opacity: 0 },
  popover: {
    borderRadius: 22,
    overflow: 'hidden',
    backgroundColor: colors.card,
    boxShadow: shadows.menu,
  },
  content: { padding: 6 },
}));
