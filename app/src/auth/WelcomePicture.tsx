import type { PaletteName, Rect } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DirectionView } from '../components/DirectionView';
import { Dots } from '../components/Dots';
import { Text } from '../components/Text';
import { placedAt } from '../theme/layout';
import { TEXT_GROWTH, TextGrowthContext } from '../theme/textScale';
import { makeStyles, sectionLook, useTheme } from '../theme/theme';

type Words = 'brief' | 'launch' | 'call' | 'quote' | 'sketches' | 'print' | 'invoice';
type Piece = Rect & { words: Words; color?: PaletteName };

const SIZE = { width: 520, height: 470 };
const SECTIONS: Piece[] = [
  { words: 'brief', color: 'sky', x: 0, y: 0, w: 212, h: 252 },
  { words: 'launch', color: 'mint', x: 308, y: 218, w: 212, h: 252 },
];
const CARDS: Piece[] = [
  { words: 'call', x: 16, y: 44, w: 180, h: 72 },
  { words: 'quote', x: 16, y: 164, w: 180, h: 72 },
  { words: 'sketches', color: 'amber', x: 324, y: 64, w: 180, h: 72 },
  { words: 'print', x: 324, y: 262, w: 180, h: 72 },
  { words: 'invoice', x: 324, y: 382, w: 180, h: 72 },
];
const ARROWS =
  'M106 116v46m-5-7l5 7l5-7 M196 200C270 200 250 100 322 100m-7-5l7 5l-7 5 M414 136v124m-5-7l5 7l5-7 M414 334v46m-5-7l5 7l5-7 M106 236v170q0 12 12 12h204m-7-5l7 5l-7 5';

/** A small plan, which shows beside the form on a wide screen what the product is for. */
export function WelcomePicture(): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useTranslation('auth');
  return (
    <DirectionView aria-hidden direction="ltr" style={styles.panel}>
      <Dots spacing={24} radius={1} />
      <TextGrowthContext value={TEXT_GROWTH.none}>
        <View style={SIZE}>
          {SECTIONS.map(({ words, color = null, ...rect }) => {
            const { frame, titleColor } = sectionLook(theme, color);
            return (
              <View key={words} style={[styles.section, frame, placedAt(rect)]}>
                <Text type="label" style={{ color: titleColor }}>
                  {t(`picture.${words}`)}
                </Text>
              </View>
            );
          })}
          {CARDS.map(({ words, color, ...rect }) => (
            <View
              key={words}
              style={[
                styles.card,
                color && { backgroundColor: theme.palette[color].fill },
                placedAt(rect),
              ]}
            >
              <Text type="small">{t(`picture.${words}`)}</Text>
            </View>
          ))}
          <View>
            <Svg {...SIZE}>
              <Path
                d={ARROWS}
                fill="none"
                stroke={theme.colors.arrow}
                strokeWidth={1.75}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        </View>
      </TextGrowthContext>
    </DirectionView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    flex: 1.3,
    margin: 16,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.page,
  },
  section: {
    position: 'absolute',
    paddingVertical: 11,
    paddingHorizontal: 16,
    borderRadius: 16,
    borderWidth: 1,
  },
  card: {
    position: 'absolute',
    padding: 12,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
}));
