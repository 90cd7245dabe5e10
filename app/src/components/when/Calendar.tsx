import moment, { type Moment } from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoment } from '../../i18n/useMoment';
import { TOUCH_TARGET } from '../../theme/layout';
import { TEXT_GROWTH, TextGrowthContext } from '../../theme/textScale';
import { makeStyles } from '../../theme/theme';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { CALENDAR_KEYS, SKIPPED_BY_TAB } from '../keys';
import { FOCUSED_FIRST } from '../overlayFocus';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { STORED_AS } from './when';

interface CalendarProps {
  value: string | null;
  onChange: (day: string) => void;
}

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
/** Six for every month, so that the arrows stay under the finger. */
const WEEKS = [0, 1, 2, 3, 4, 5];

const stored = (day: Moment): string => moment(day.toDate()).format(STORED_AS.date);

/** A month of days to choose from, in the app's language and direction. */
export function Calendar({ value, onChange }: CalendarProps): ReactElement {
  const { language } = useTranslation().i18n;
  const styles = useStyles();
  const toMoment = useMoment();
  const [month, setMonth] = useState(() => toMoment(value ?? Date.now()).startOf('month'));
  const monthNames = new Intl.DateTimeFormat(`${language}-u-nu-latn`, {
    year: 'numeric',
    month: 'long',
  });

  const turn = (months: number, icon: IconName): ReactElement => {
    const other = month.clone().add(months, 'months');
    const label = monthNames.format(other.toDate());
    return (
      <IconButton icon={icon} label={label} tooltipSide="none" onPress={() => setMonth(other)} />
    );
  };

  const preferredStop = toMoment(value ?? Date.now());
  const tabStop = preferredStop.isSame(month, 'month') ? preferredStop : month;

  const cell = (place: number): ReactElement => {
    const day = month.clone().weekday(place);
    const isChosen = stored(day) === value;
    const plainColor = day.isSame(month, 'month') ? 'text' : 'greyText';
    return (
      <Touchable
        key={place}
        {...(day.isSame(tabStop, 'day') ? FOCUSED_FIRST : SKIPPED_BY_TAB)}
        role="radio"
        aria-checked={isChosen}
        aria-label={day.format('LL')}
        feedback={isChosen ? 'fade' : 'tint'}
        style={[
          styles.day,
          day.isSame(Date.now(), 'day') && styles.today,
          isChosen && styles.chosen,
        ]}
        onPress={() => onChange(stored(day))}
      >
        <Text color={isChosen ? 'onInk' : plainColor}>{day.date()}</Text>
      </Touchable>
    );
  };

  return (
    <TextGrowthContext value={TEXT_GROWTH.slight}>
      <View style={styles.calendar}>
        <View style={styles.row}>
          {turn(-12, 'chevron-double-left')}
          {turn(-1, 'chevron-left')}
          <Text type="label" aria-live="polite" style={styles.heading}>
            {monthNames.format(month.toDate())}
          </Text>
          {turn(1, 'chevron-right')}
          {turn(12, 'chevron-double-right')}
        </View>
        <View aria-hidden style={styles.row}>
          {WEEKDAYS.map(weekday => (
            <Text key={weekday} type="tiny" color="greyText" style={styles.heading}>
              {month.clone().weekday(weekday).format('dd')}
            </Text>
          ))}
        </View>
        <View {...CALENDAR_KEYS} role="radiogroup" aria-label={monthNames.format(month.toDate())}>
          {WEEKS.map(week => (
            <View key={week} style={styles.row}>
              {WEEKDAYS.map(weekday => cell(week * WEEKDAYS.length + weekday))}
            </View>
          ))}
        </View>
      </View>
    </TextGrowthContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  calendar: { width: WEEKDAYS.length * TOUCH_TARGET, maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1, textAlign: 'center', paddingVertical: 4 },
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
  today: { backgroundColor: colors.well },
  chosen: { backgroundColor: colors.ink },
}));
