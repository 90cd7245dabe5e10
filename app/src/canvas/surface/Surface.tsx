import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  PointerType,
  useManualGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { usePointers } from '../context';
import type { Pointer } from '../tools/state';

function pointersIn({ changedTouches, pointerType }: GestureTouchEvent): Pointer[] {
  return changedTouches.map(({ id, x, y }) => ({
    id,
    at: { x, y },
    isTouch: pointerType !== PointerType.MOUSE,
    time: Date.now(),
  }));
}

/** Hands every touch to the tools. The gesture never activates, so fields and controls in cards keep theirs. */
export function Surface({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('canvas');
  const pointers = usePointers();
  const touches = useManualGesture({
    testID: 'canvas-touches',
    disableReanimated: true,
    onTouchesDown: event => pointersIn(event).forEach(pointer => pointers.press(pointer)),
    onTouchesMove: event => pointersIn(event).forEach(pointer => pointers.move(pointer)),
    onTouchesUp: event => pointersIn(event).forEach(pointer => pointers.release(pointer)),
    onTouchesCancel: () => void pointers.cancel(),
  });
  return (
    <GestureDetector gesture={touches}>
      <View testID="canvas" aria-label={t('surface')} collapsable={false} style={styles.surface}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, overflow: 'hidden', direction: 'ltr' },
});
