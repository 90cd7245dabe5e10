import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { Text } from './Text';

/** Rows on one card, with lines between them and an optional label above. */
export function Group({ label, children }: PropsWithChildren<{ label?: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {label && (
        <Text type="captionStrong" color="greyText" style={styles.label}>
          {label}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, position) => (
            <Fragment key={row.key}>
              {position > 0 && <View style={styles.line} />}
              {row}
            </Fragment>
          ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  group: { gap: 8 },
  label: { marginHorizontal: 16 },
  card: {
    borderRadius: 24,
    overflow: 'hidden',
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  line: { height: 1, marginHorizontal: 16, backgroundColor: colors.cardEdge },
}));
