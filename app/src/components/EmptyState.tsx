import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  description: string;
  isFailure?: boolean;
}

/** Says why there is nothing here. Its children are what to do next. */
export function EmptyState({
  icon,
  title,
  description,
  isFailure,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.slot}>
        <Icon name={icon} size={24} color={isFailure ? 'red' : 'greyText'} />
      </View>
      <Text type="heading" role="heading" centred>
        {title}
      </Text>
      <Text type="small" color="greyText" centred style={styles.description}>
        {description}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 6 },
  slot: {
    width: 52,
    height: 52,
    borderRadius: 26,
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.well,
  },
  description: { maxWidth: 300 },
  actions: { marginTop: 14, gap: 6 },
}));
