import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '../theme/textScale';
import { makeStyles } from '../theme/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone?: 'error' | 'plain';
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

const LONGEST_BESIDE_ACTION = 80;

/** A message that stands in the page, beside what it is about. */
export function Notice({ message, tone = 'error', icon, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  const color = tone === 'error' ? 'red' : 'softText';
  const isStacked = (useIsTextLarge() || message.length > LONGEST_BESIDE_ACTION) && !!action;
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.notice, styles[tone]]}>
      <View style={isStacked && styles.iconAtTop}>
        <Icon
          name={icon ?? (tone === 'error' ? 'alert-circle-outline' : 'information-outline')}
          size={20}
          color={color}
        />
      </View>
      <View style={[styles.body, isStacked && styles.stacked]}>
        <Text
          type="small"
          color={color}
          style={[styles.message, isStacked ? styles.above : styles.beside]}
        >
          {message}
        </Text>
        {action && <Button look="bare" {...action} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 12,
    paddingEnd: 4,
    borderRadius: 12,
    borderWidth: 1,
  },
  error: { backgroundColor: colors.redFill, borderColor: colors.redEdge },
  plain: { backgroundColor: colors.well, borderColor: colors.well },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: 10 },
  stacked: { flexDirection: 'column', alignItems: 'flex-end' },
  message: { paddingTop: 12, paddingEnd: 4 },
  beside: { flex: 1, paddingBottom: 12 },
  above: { alignSelf: 'stretch' },
  iconAtTop: { alignSelf: 'flex-start', marginTop: 12 },
}));
