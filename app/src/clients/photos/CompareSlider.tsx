import { clamp } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { StoredPicture } from '../../files/StoredPicture';
import { TRACED, useTrace } from '../../hooks/useTrace';
import { useDirection } from '../../i18n/direction';
import { TOUCH_TARGET } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { SideLabel } from './photoFrames';
import type { Side } from './useKeepPhoto';

const STEP = 0.05;

/** The before photo lies over the after photo, and a drag or the arrow keys draw it back. */
export function CompareSlider({
  paths,
  width,
}: {
  paths: Record<Side, string>;
  width: number;
}): ReactElement {
  const { t } = useTranslation('site');
  const styles = useStyles();
  const isMirrored = useDirection() === 'rtl';
  const [share, setShare] = useState(0.5);
  const trace = useTrace(({ x }) => setShare(isMirrored ? 1 - x : x));

  const rightward = isMirrored ? -STEP : STEP;
  const steps: Record<string, number> = {
    increment: STEP,
    decrement: -STEP,
    ArrowRight: rightward,
    ArrowLeft: -rightward,
    Home: -1,
    End: 1,
  };
  const step = (name: string): void => setShare(now => clamp(now + (steps[name] ?? 0), 0, 1));

  return (
    <View
      {...trace}
      {...{ onKeyDown: ({ key }: { key: string }) => step(key) }}
      accessible
      role="slider"
      tabIndex={0}
      aria-label={t('photos.compare')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      style={[styles.slider, TRACED]}
    >
      <View style={styles.layers}>
        <StoredPicture path={paths.after} size="full" fit="cover" label={t('photos.after.name')} />
        <SideLabel side="after" style={styles.atEnd} />
        <View style={[styles.curtain, { width: share * width }]}>
          <View style={[styles.curtain, { width }]}>
            <StoredPicture
              path={paths.before}
              size="full"
              fit="cover"
              label={t('photos.before.name')}
            />
            <SideLabel side="before" />
          </View>
        </View>
        <View style={[styles.divider, { marginStart: share * width }]}>
          <View style={styles.handle}>
            <Icon name="unfold-more-vertical" color="text" />
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  slider: { flex: 1, borderRadius: 16, cursor: 'pointer' },
  // Beneath the focus ring.
  layers: { flex: 1, zIndex: -1, pointerEvents: 'none' },
  atEnd: { end: 8 },
  curtain: { position: 'absolute', top: 0, bottom: 0, start: 0, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: -1,
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    boxShadow: shadows.menu,
  },
}));
