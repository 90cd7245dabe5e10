import type { Rect } from '@corkloom/core';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { makeStyles } from '../../theme/theme';
import { withAlpha } from '../../theme/colors';
import { useEditor, useSignal } from '../context';
import { framing, Overview } from '../Overview';
import { useSharedSignal } from '../stage/useSharedSignal';

const NOTHING: Rect = { x: 0, y: 0, w: 0, h: 0 };

/** The whole canvas with the part that is on screen. A press or a drag moves the view there. */
export function Minimap({ width }: { width: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('canvas');
  const { camera, picture: signal } = useEditor();
  const picture = useDeferredValue(useSignal(signal));
  const view = useSharedSignal(camera.view);
  useSignal(camera.resting);
  const size = useMemo(() => ({ w: width, h: width * 0.65 }), [width]);
  const shown = useMemo(
    () => framing(picture.scene.bounds() ?? NOTHING, size, 12, 0.08),
    [picture, size],
  );
  const scale = size.w / shown.w;
  const screen = camera.size;

  const frame = useAnimatedStyle(() => {
    const { x, y, zoom } = view.get();
    return {
      left: (-x / zoom - shown.x) * scale,
      top: (-y / zoom - shown.y) * scale,
      width: (screen.w / zoom) * scale,
      height: (screen.h / zoom) * scale,
    };
  });
  const moveView = ({ nativeEvent }: GestureResponderEvent): void => {
    camera.stop();
    camera.jumpTo(
      camera.centredOn({
        x: shown.x + nativeEvent.locationX / scale,
        y: shown.y + nativeEvent.locationY / scale,
      }),
    );
  };

  return (
    <View
      role="img"
      aria-label={t('commands.minimap')}
      style={styles.minimap}
      onStartShouldSetResponder={() => true}
      onResponderGrant={moveView}
      onResponderMove={moveView}
    >
      <Overview {...picture} shown={shown} size={size} />
      <Animated.View style={[styles.frame, frame]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  minimap: {
    borderRadius: 16,
    overflow: 'hidden',
    backgroundColor: colors.card,
    boxShadow: shadows.control,
    pointerEvents: 'box-only',
    cursor: 'pointer',
  },
  frame: {
    position: 'absolute',
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: colors.blue,
    backgroundColor: withAlpha(colors.blue, 0.06),
  },
}));
