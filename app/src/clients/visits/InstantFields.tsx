import moment from 'moment';
import type { ReactElement } from 'react';
import { DateField } from '../../components/DateField';
import { TimeField } from '../../components/TimeField';

interface InstantFieldsProps {
  dayLabel: string;
  timeLabel: string;
  value: string | null;
  onChange: (instant: string) => void;
  onClear?: () => void;
}

export const MORNING_HOUR = 9;

/** One moment as a day and a time. A day alone means its morning, and a time alone means today. */
export function InstantFields(props: InstantFieldsProps): ReactElement {
  const { dayLabel, timeLabel, value, onChange, onClear } = props;
  const shown = value ? moment(value) : moment().startOf('day').hour(MORNING_HOUR);
  const [day, time] = [shown.format('YYYY-MM-DD'), shown.format('HH:mm')];
  const choose = (local: string): void => onChange(moment(local).toISOString());
  return (
    <>
      <DateField
        label={dayLabel}
        value={value && day}
        onChange={chosen => choose(`${chosen}T${time}`)}
      />
      <TimeField
        label={timeLabel}
        value={value && time}
        onChange={chosen => choose(`${day}T${chosen}`)}
        onClear={onClear}
      />
    </>
  );
}
