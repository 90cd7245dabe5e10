import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { TOUCH_TARGET } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { CardControl, type CardControlProps } from '../../parts/CardControl';

interface RoundControlProps extends Pick<CardControlProps, 'onPress' | 'disabled'> {
  icon: IconName;
  label: string;
  isMain?: boolean;
}

/** A small circle inside a target that suits a finger. */
export function RoundControl({ icon, label, isMain, ...props }: RoundControlProps): ReactElement {
  const styles = useStyles();
  return (
    <CardControl {...props} aria-label={label} style={styles.target}>
      <View style={[styles.face, isMain && styles.main]}>
        <Icon name={icon} size={18} color={isMain ? 'onInk' : 'text'} />
      </View>
    </CardControl>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 5, borderRadius: 22 },
  face: {
    flex: 1,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.hover,
  },
  main: { backgroundColor: colors.ink },
}));
