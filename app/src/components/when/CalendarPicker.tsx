import type { ReactElement } from 'react';
import { Calendar } from './Calendar';
import { PickerButton } from './PickerButton';
import type { WhenPickerProps } from './when';

export function CalendarPicker({ value, onChange, ...button }: WhenPickerProps): ReactElement {
  const picker = (close: () => void): ReactElement => (
    <Calendar
      value={value}
      onChange={day => {
        onChange(day);
        close();
      }}
    />
  );
  return <PickerButton {...button} picker={picker} />;
}
