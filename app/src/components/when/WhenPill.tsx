import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { bestLanguage } from '../../i18n/i18n';
import { useServices } from '../../services';
import { TOUCH_TARGET } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CalendarPicker } from './CalendarPicker';
import type { WhenPickerProps } from './when';
import { WhenPicker } from './WhenPicker';

/** Shows a date or a time, and opens a picker for it. */
export function WhenPill(props: Omit<WhenPickerProps, 'children'>): ReactElement {
  const { t, i18n } = useTranslation('cards');
  const { locale } = useServices().device;
  const styles = useStyles();
  const { label, wording, color = 'text', onClear } = props;
  const isClearable = !!onClear && !!wording;
  // A platform's calendar keeps to the device's language and direction, whatever the app's are.
  const isForeign =
    props.mode === 'date' &&
    i18n.language !== bestLanguage(locale.preferredLanguages().slice(0, 1));
  const Picker = isForeign ? CalendarPicker : WhenPicker;
  return (
    <View style={styles.pill}>
      <View style={styles.fill} />
      <Picker {...props}>
        <Text
          aria-hidden
          type="label"
          color={wording ? color : 'greyText'}
          style={[styles.words, isClearable && styles.beforeClear]}
        >
          {wording ?? label}
        </Text>
      </Picker>
      {isClearable && (
        <Touchable
          feedback="fade"
          aria-label={t('when.clear', { label })}
          style={styles.clear}
          onPress={onClear}
        >
          <Icon name="close" size={16} color="greyText" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: { flexDirection: 'row', minHeight: TOUCH_TARGET },
  fill: {
    position: 'absolute',
    start: 0,
    end: 0,
    top: 5,
    bottom: 5,
    borderRadius: 10,
    backgroundColor: colors.hover,
  },
  words: { padding: 12, fontSize: 15, fontWeight: '500' },
  beforeClear: { paddingEnd: 0 },
  clear: { width: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
}));
