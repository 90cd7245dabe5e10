import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { FONTS } from '../../theme/fonts';
import { useTheme } from '../../theme/theme';
import type { WhenPickerProps } from './when';

/** A year passes through 0002 and 0020 as it is typed, and those must not be saved. */
const DATE_RANGE = { min: '1000-01-01', max: '9999-12-31' };

const UNSEEN: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};
const SEEN: CSSProperties = {
  minHeight: 34,
  margin: '5px 0',
  padding: '0 8px',
  border: 0,
  borderRadius: 10,
  background: 'none',
  font: `500 0.9375rem ${FONTS.sans}`,
};

/** The browser's input lies unseen over the words. A press opens its picker, and the keyboard reveals it. */
export function WhenPicker({
  mode,
  label,
  value,
  onChange,
  onClear,
  children,
}: WhenPickerProps): ReactElement {
  const { colors } = useTheme();
  const [usedBy, setUsedBy] = useState<'pointer' | 'keyboard'>();
  const [halfTyped, setHalfTyped] = useState<string>();
  const look =
    usedBy === 'keyboard'
      ? { ...SEEN, color: colors.text, boxShadow: `inset 0 0 0 2px ${colors.blue}` }
      : UNSEEN;

  return (
    <View>
      {usedBy !== 'keyboard' && children}
      <input
        type={mode}
        aria-label={label}
        {...(mode === 'date' && DATE_RANGE)}
        required={!onClear}
        value={halfTyped ?? value ?? ''}
        style={look}
        onMouseDown={() => setUsedBy(now => now ?? 'pointer')}
        onFocus={() => setUsedBy(now => now ?? 'keyboard')}
        onKeyDown={() => setUsedBy('keyboard')}
        onClick={({ currentTarget }) => usedBy !== 'keyboard' && currentTarget.showPicker()}
        onChange={({ currentTarget: { value: typed, validity } }) => {
          setHalfTyped(validity.valid ? undefined : typed);
          if (!validity.valid) return;
          if (typed) onChange(typed);
          else onClear?.();
        }}
        onBlur={() => {
          setUsedBy(undefined);
          setHalfTyped(undefined);
        }}
      />
    </View>
  );
}
