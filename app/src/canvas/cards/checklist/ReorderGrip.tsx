import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { DRAGGABLE, useCardDrag } from '../pieces/useCardDrag';
import type { Grip } from './useRowDrag';

interface ReorderGripProps {
  label: string;
  grip: () => Grip;
  onStep: (by: number) => void;
}

const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

/** Dragged by a finger or a mouse, and adjusted by a screen reader. */
export function ReorderGrip({ label, grip, onStep }: ReorderGripProps): ReactElement {
  const drag = useCardDrag({
    onMove: (from, by) => grip().onMove(from, by),
    onEnd: isDropped => grip().onEnd?.(isDropped),
  });
  return (
    <View
      {...drag}
      accessible
      aria-label={label}
      role={Platform.OS === 'web' ? 'img' : 'slider'}
      accessibilityActions={STEPS}
      style={[styles.grip, DRAGGABLE]}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? -1 : 1)
      }
      onLayout={event => grip().onLayout?.(event)}
    >
      <Icon name="drag-vertical" size={18} color="greyText" />
    </View>
  );
}

const styles = StyleSheet.create({
  grip: { width: 36, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-only' },
});
