import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../theme/theme';

/** A floating pill that holds a row of controls. */
export function Capsule({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().capsule, style]} />;
}

export function CapsuleDivider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    borderRadius: 999,
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
  divider: { width: 1, height: 18, marginHorizontal: 4, backgroundColor: colors.line },
}));
