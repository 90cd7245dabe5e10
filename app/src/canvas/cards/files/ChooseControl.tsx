import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { TOUCH_TARGET } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { CardControl } from '../../parts/CardControl';
import { CardText } from '../../parts/CardWords';

interface ChooseControlProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** The pill that asks for a card's file. */
export function ChooseControl({ icon, label, ...control }: ChooseControlProps): ReactElement {
  const styles = useStyles();
  return (
    <CardControl aria-label={label} style={styles.target} {...control}>
      <View style={styles.pill}>
        <Icon name={icon} size={18} />
        <CardText numberOfLines={1} style={styles.label}>
          {label}
        </CardText>
      </View>
    </CardControl>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { maxWidth: '100%', height: TOUCH_TARGET, justifyContent: 'center', borderRadius: 22 },
  pill: {
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: 18,
    backgroundColor: colors.hover,
  },
  label: { flexShrink: 1, fontSize: 13, fontWeight: '600' },
}));
