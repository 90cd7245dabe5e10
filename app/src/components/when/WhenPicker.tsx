import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Button } from '../Button';
import { PickerButton } from './PickerButton';
import { STORED_AS, type WhenPickerProps } from './when';

/** Android has a dialog of its own. On iOS the picker is a view, which a popover holds. */
export function WhenPicker({ mode, value, onChange, ...button }: WhenPickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const [picked, setPicked] = useState(() => new Date());
  const save = (date: Date): void => onChange(moment(date).format(STORED_AS[mode]));

  const open = (showPopover: () => void): void => {
    const current = value ? moment(value, STORED_AS[mode]).toDate() : new Date();
    if (Platform.OS === 'android')
      return DateTimePickerAndroid.open({
        mode,
        value: current,
        // The dialog speaks the device's language, so it is left no words of its own.
        is24Hour: true,
        positiveButton: { label: t('done') },
        negativeButton: { label: t('cancel') },
        onValueChange: (_event, date) => save(date),
      });
    setPicked(current);
    showPopover();
  };

  const picker = (close: () => void): ReactElement => (
    <>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language}
        themeVariant={isDark ? 'dark' : 'light'}
        value={picked}
        onValueChange={(_event, date) => {
          setPicked(date);
          save(date);
        }}
      />
      {/* The picker reports only changes, so this is how the day that it opened on is chosen. */}
      <Button
        label={t('done')}
        onPress={() => {
          if (!value) save(picked);
          close();
        }}
      />
    </>
  );

  return <PickerButton {...button} picker={picker} onPress={open} />;
}
