import { PALETTE_NAMES, type PaletteName } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, tintOf, useTheme } from '../theme/theme';
import { Touchable } from './Touchable';

interface ColorDotProps {
  color: string | null;
  /** Shows the strong colour that a line is drawn in, in place of the fill. */
  isLine?: boolean;
}

export function ColorDot({ color, isLine }: ColorDotProps): ReactElement {
  const theme = useTheme();
  const { fill, strong } = tintOf(theme, color);
  const surface = color ? fill : theme.colors.card;
  return (
    <View
      style={[useStyles().dot, { borderColor: strong, backgroundColor: isLine ? strong : surface }]}
    />
  );
}

export function ColorChoices({
  color,
  isLine,
  onChange,
}: ColorDotProps & { onChange: (color: PaletteName | null) => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('color')} style={styles.choices}>
      {[null, ...PALETTE_NAMES].map(name => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === color}
          aria-label={t(`colors.${name ?? 'none'}`)}
          style={[styles.choice, name === color && styles.chosen]}
          onPress={() => onChange(name)}
        >
          <ColorDot color={name} isLine={isLine} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dot: { width: 22, height: 22, borderRadius: 11, borderWidth: 1.25 },
  choices: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { borderWidth: 2, borderColor: colors.blue },
}));
