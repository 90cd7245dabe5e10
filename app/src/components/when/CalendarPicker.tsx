import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Popover, useAnchored } from '../Popover';
import { Touchable } from '../Touchable';
import { Calendar } from './Calendar';
import type { WhenPickerProps } from './when';

export function CalendarPicker({
  label,
  value,
  wording,
  onChange,
  children,
}: WhenPickerProps): ReactElement {
  const { trigger, popover } = useAnchored();
  return (
    <>
      <Touchable
        {...trigger}
        feedback="fade"
        aria-label={wording ? `${label}: ${wording}` : label}
        onPress={() => {
          Keyboard.dismiss();
          trigger.onPress();
        }}
      >
        {children}
      </Touchable>
      {popover && (
        <Popover {...popover} label={label}>
          <Calendar
            value={value}
            onChange={day => {
              onChange(day);
              popover.onClose();
            }}
          />
        </Popover>
      )}
    </>
  );
}
