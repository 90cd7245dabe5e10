import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';

export function Meter({
  used,
  allowed,
  label,
}: {
  used: number;
  allowed: number;
  label: string;
}): ReactElement {
  const styles = useStyles();
  const share = allowed > 0 ? Math.min(1, used / allowed) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${share * 100}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 5, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.line },
  fill: { height: 5, backgroundColor: colors.ink },
}));
