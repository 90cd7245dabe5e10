import type { Person, Point } from '@corkloom/core';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/theme';
import { useEditor, useSignalPart } from '../context';
import type { View as CameraView } from '../editor/Camera';

interface MarkProps {
  person: Person;
  color: string;
  view: SharedValue<CameraView>;
}

/** A little longer than the wait between two positions, so that a cursor does not stop in between. */
const GLIDE = { duration: 80, easing: Easing.linear };
const OUTLINE_GAP = 4;
const TAG = { width: 120, height: 20 };

/** Marks follow the canvas, and keep their size at any zoom. */
export function PeerCursor({ at, view, ...tag }: MarkProps & { at: Point }): ReactElement {
  const { colors } = useTheme();
  const worldX = useSharedValue(at.x);
  const worldY = useSharedValue(at.y);
  const place = useAnimatedStyle(() => {
    const { x, y, zoom } = view.get();
    return {
      transform: [{ translateX: worldX.get() * zoom + x }, { translateY: worldY.get() * zoom + y }],
    };
  });

  useEffect(() => {
    worldX.set(withTiming(at.x, GLIDE));
    worldY.set(withTiming(at.y, GLIDE));
  }, [worldX, worldY, at.x, at.y]);

  return (
    <Animated.View testID={`cursor-${tag.person.id}`} style={[styles.cursor, place]}>
      <Svg width={16} height={20}>
        <Path
          d="M1 1v15.5l4-3.6 2.7 6 2.8-1.3-2.7-5.8H13z"
          fill={tag.color}
          stroke={colors.card}
          strokeLinejoin="round"
        />
      </Svg>
      <NameTag {...tag} style={styles.besideCursor} />
    </Animated.View>
  );
}

export function EditingMark({
  nodeId,
  view,
  ...tag
}: MarkProps & { nodeId: string }): ReactElement | null {
  const rect = useSignalPart(useEditor().picture, ({ scene }) => scene.shownAs(nodeId)?.rect);
  const { x: left = 0, y: top = 0, w = 0, h = 0 } = rect ?? {};
  const place = useAnimatedStyle(() => {
    const { x, y, zoom } = view.get();
    return {
      width: w * zoom + 2 * OUTLINE_GAP,
      height: h * zoom + 2 * OUTLINE_GAP,
      borderRadius: 10 * zoom + OUTLINE_GAP,
      transform: [{ translateX: left * zoom + x }, { translateY: top * zoom + y }],
    };
  });
  if (!rect) return null;
  return (
    <Animated.View
      testID={`editing-${tag.person.id}`}
      style={[styles.outline, { borderColor: tag.color }, place]}
    >
      <NameTag {...tag} style={styles.aboveOutline} />
    </Animated.View>
  );
}

function NameTag({
  person,
  color,
  style,
}: Omit<MarkProps, 'view'> & { style: ViewStyle }): ReactElement {
  return (
    <View style={[styles.tagRoom, style]}>
      <View style={[styles.tag, { backgroundColor: color }]}>
        <Text type="badge" color="onInk" numberOfLines={1}>
          {person.displayName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', left: 0, top: 0 },
  outline: { position: 'absolute', left: -OUTLINE_GAP, top: -OUTLINE_GAP, borderWidth: 2 },
  tagRoom: { position: 'absolute', width: TAG.width, alignItems: 'flex-start' },
  tag: { maxWidth: TAG.width, paddingVertical: 2, paddingHorizontal: 6, borderRadius: 6 },
  besideCursor: { left: 11, top: 17 },
  aboveOutline: { left: 8, top: -TAG.height },
});
