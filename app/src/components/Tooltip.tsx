import { clamp } from '@corkloom/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { Text } from './Text';

export type TooltipSide = 'above' | 'below';

const DELAY_MS = 450;
const EDGE = 6;

/** Names the control that holds it, after the pointer has rested there. */
export function Tooltip({
  label,
  shortcut,
  side,
}: {
  label: string;
  shortcut?: string;
  side: TooltipSide;
}): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const bubble = useRef<View>(null);
  const [shift, setShift] = useState<number>();

  useEffect(() => {
    const timer = setTimeout(
      () =>
        bubble.current?.measureInWindow((x, _y, w) =>
          setShift(clamp(x, EDGE, width - w - EDGE) - x),
        ),
      DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [width]);

  return (
    <View aria-hidden style={[styles.lane, styles[side]]}>
      <View
        ref={bubble}
        style={[
          styles.bubble,
          shift === undefined ? styles.waiting : { transform: [{ translateX: shift }] },
        ]}
      >
        <Text type="tiny" color="onInk">
          {label}
        </Text>
        {shortcut && (
          <Text type="tiny" color="onInk" style={styles.shortcut}>
            {shortcut}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  lane: {
    position: 'absolute',
    start: -120,
    end: -120,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  above: { bottom: '100%', marginBottom: 12 },
  below: { top: '100%', marginTop: 8 },
  bubble: {
    flexDirection: 'row',
    gap: 8,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: 8,
    backgroundColor: colors.ink,
  },
  waiting: { opacity: 0 },
  shortcut: { opacity: 0.7 },
}));
