import type { Point, Size } from '@corkloom/core';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { FITTED, keptInFrame, scaledAbout, type Zoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const GLIDE = { duration: 180 };

export interface ZoomControl {
  zoomBy(factor: number): void;
}

interface ZoomableProps extends PropsWithChildren {
  aspectRatio: number;
  ref: Ref<ZoomControl>;
}

/** Fills its parent with a picture that a pinch, a double tap or the wheel zooms, and a drag moves. */
export function Zoomable({ aspectRatio, ref, children }: ZoomableProps): ReactElement {
  const frame = useRef<View>(null);
  const size = useRef<Size>({ w: 0, h: 0 });
  const zoom = useRef(FITTED);
  const shown = useSharedValue({ ...FITTED });

  const show = (wanted: Zoom, glides = false): void => {
    zoom.current = keptInFrame(wanted, size.current, aspectRatio);
    shown.set(glides ? withTiming({ ...zoom.current }, GLIDE) : zoom.current);
  };
  const scaledAt = ({ x, y }: Point, factor: number): Zoom =>
    scaledAbout(zoom.current, factor, { x: x - size.current.w / 2, y: y - size.current.h / 2 });
  useImperativeHandle(ref, () => ({
    zoomBy: factor => show(scaledAbout(zoom.current, factor, FITTED), true),
  }));

  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({ focalX, focalY, scaleChange }) =>
      show(scaledAt({ x: focalX, y: focalY }, scaleChange)),
  });
  const pan = usePanGesture({
    disableReanimated: true,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      show({ ...zoom.current, x: zoom.current.x + changeX, y: zoom.current.y + changeY }),
  });
  const doubleTap = useTapGesture({
    disableReanimated: true,
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: at => show(zoom.current.scale > 1 ? FITTED : scaledAt(at, DOUBLE_TAP_SCALE), true),
  });

  const onWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    // A pinch on a trackpad comes as Ctrl and the wheel, in far smaller steps.
    const factor = Math.exp(-event.deltaY / (event.ctrlKey ? 100 : 400));
    show(scaledAt({ x: event.clientX, y: event.clientY }, factor));
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const element = frame.current as unknown as HTMLElement;
    const listener = (event: WheelEvent): void => onWheel(event);
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, []);

  const placement = useAnimatedStyle(() => {
    const { x, y, scale } = shown.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, pan, doubleTap)}>
      <View
        ref={frame}
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) =>
          (size.current = { w: layout.width, h: layout.height })
        }
      >
        <Animated.View style={[StyleSheet.absoluteFill, placement]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { position: 'absolute', inset: 0, overflow: 'hidden' } });
