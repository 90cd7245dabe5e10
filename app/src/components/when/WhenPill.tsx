import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TOUCH_TARGET } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { WhenPickerProps } from './when';
import { WhenPicker } from './WhenPicker';

/** Shows a date or a time, and opens the platform's own picker. */
export function WhenPill(props: Omit<WhenPickerProps, 'children'>): ReactElement {
  const { t } = useTranslation('cards');
  const styles = useStyles();
  const { label, wording, color = 'text', onClear } = props;
  const isClearable = !!onClear && !!wording;
  return (
    <View style={styles.pill}>
      <View style={styles.fill} />
      <WhenPicker {...props}>
        <Text
          aria-hidden
          type="label"
          color={wording ? color : 'greyText'}
          style={[styles.words, isClearable && styles.beforeClear]}
        >
          {wording ?? label}
        </Text>
      </WhenPicker>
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
