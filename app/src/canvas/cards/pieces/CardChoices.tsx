import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { CardControl } from '../../parts/CardControl';
import { CardText } from '../../parts/CardWords';

interface CardChoicesProps<Choice> {
  label: string;
  choices: readonly Choice[];
  chosen: Choice;
  nameOf: (choice: Choice) => string;
  onChoose: (choice: Choice) => void;
}

/** One of a few settings, side by side. */
export function CardChoices<Choice extends string | number>({
  label,
  choices,
  chosen,
  nameOf,
  onChoose,
}: CardChoicesProps<Choice>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      {choices.map(choice => (
        <CardControl
          key={choice}
          role="radio"
          aria-checked={choice === chosen}
          aria-label={nameOf(choice)}
          style={styles.target}
          onPress={() => choice !== chosen && onChoose(choice)}
        >
          <CardText numberOfLines={1} style={[styles.name, choice === chosen && styles.chosen]}>
            {nameOf(choice)}
          </CardText>
        </CardControl>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  choices: { flexDirection: 'row', gap: 4, maxWidth: 280, marginTop: 2, marginBottom: -5 },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: 16,
  },
  name: {
    paddingHorizontal: 4,
    borderRadius: 16,
    overflow: 'hidden',
    fontSize: 12,
    lineHeight: 32,
    fontWeight: '600',
    textAlign: 'center',
    color: colors.softText,
    backgroundColor: colors.hover,
  },
  chosen: { color: colors.onInk, backgroundColor: colors.ink },
}));
