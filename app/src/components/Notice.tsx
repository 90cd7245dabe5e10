import type { ReactElement } from 'react';
import { View } from 'react-native';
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

/** A message that stands in the page, beside what it is about. */
export function Notice({ message, tone = 'error', icon, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  const color = tone === 'error' ? 'red' : 'softText';
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.notice, styles[tone]]}>
      <Icon
        name={icon ?? (tone === 'error' ? 'alert-circle-outline' : 'information-outline')}
        size={20}
        color={color}
      />
      <Text type="small" color={color} style={styles.message}>
        {message}
      </Text>
      {action && <Button look="bare" {...action} />}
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
  message: { flex: 1, paddingVertical: 12, paddingEnd: 4 },
}));
