import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { PendingChip } from '../../components/PendingChip';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services';
import { TOUCH_TARGET } from '../../theme/layout';
import { useIsTextLarge } from '../../theme/textScale';

interface DueRowProps {
  id: string;
  state: keyof typeof MARKS;
  label: string;
  /** The state in words. */
  caption: string;
  /** The client or board, where a list mixes them. */
  belongsTo?: string;
  amount?: string;
  /** Makes the mark a checkbox. */
  tick?: { label: string; onPress: () => void };
  onPress: () => void;
}

const MARKS = {
  open: { name: 'circle-outline', color: 'text' },
  late: { name: 'alert-circle-outline', color: 'red' },
  done: { name: 'check-circle', color: 'green' },
} as const satisfies Record<string, { name: IconName; color: string }>;

/** Something with a deadline. Its mark ticks it off, and the rest of the row opens it. */
export function DueRow(props: DueRowProps): ReactElement {
  const { id, state, label, caption, belongsTo, amount, tick, onPress } = props;
  const { device } = useServices();
  const color = state === 'late' ? 'red' : 'text';
  const mark = <Icon size={24} {...MARKS[state]} />;
  const isStacked = useIsTextLarge();
  const figure = amount && (
    <Text type="heading" color={color} style={!isStacked && styles.amount}>
      {amount}
    </Text>
  );
  return (
    <View style={styles.row}>
      {tick ? (
        <Touchable
          role="checkbox"
          aria-checked={state === 'done'}
          aria-label={tick.label}
          style={styles.mark}
          onPress={() => {
            device.haptics.play(state === 'done' ? 'tick' : 'complete');
            tick.onPress();
          }}
        >
          {mark}
        </Touchable>
      ) : (
        <View style={[styles.mark, styles.inert]}>{mark}</View>
      )}
      <Touchable style={styles.face} onPress={onPress}>
        <View style={styles.words}>
          {belongsTo && (
            <Text type="tiny" color="greyText" numberOfLines={1}>
              {belongsTo}
            </Text>
          )}
          <Text color={color} numberOfLines={2}>
            {label}
          </Text>
          <View style={styles.caption}>
            <Text type="caption" color={state === 'late' ? 'red' : 'greyText'}>
              {caption}
            </Text>
            <PendingChip id={id} />
          </View>
          {isStacked && figure}
        </View>
        {!isStacked && figure}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  mark: {
    position: 'absolute',
    start: 6,
    zIndex: 1,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: { pointerEvents: 'none' },
  face: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 11,
    paddingStart: 52,
    paddingEnd: 16,
  },
  words: { flex: 1 },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  amount: { maxWidth: '65%' },
});
