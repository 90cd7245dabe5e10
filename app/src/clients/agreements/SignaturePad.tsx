import { SIGNATURE_PAD, smoothPath, type Point } from '@corkloom/core';
import { memo, type Dispatch, type ReactElement, type Ref, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components/Text';
import { TRACED, useTrace } from '../../hooks/useTrace';
import { LIGHT_COLORS } from '../../theme/colors';

interface SignaturePadProps {
  /** The view that holds the ink and nothing else. */
  paper: Ref<View>;
  strokes: Point[][];
  onStrokes: Dispatch<SetStateAction<Point[][]>>;
}

const { w, h, penWidth } = SIGNATURE_PAD;

const Stroke = memo(({ points }: { points: Point[] }) => (
  <Path
    d={smoothPath(points)}
    fill="none"
    stroke={LIGHT_COLORS.ink}
    strokeWidth={penWidth}
    strokeLinecap="round"
    strokeLinejoin="round"
  />
));

/** Dark ink on white paper, in either theme. */
export function SignaturePad({ paper, strokes, onStrokes }: SignaturePadProps): ReactElement {
  const { t } = useTranslation('site');
  const trace = useTrace(({ x, y }, isFirst) => {
    const point = { x: x * w, y: y * h };
    onStrokes(drawn =>
      isFirst ? [...drawn, [point]] : [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), point]],
    );
  });

  return (
    <View
      {...trace}
      accessible
      role="img"
      aria-label={t('agreements.pad')}
      style={[paperStyles.sheet, TRACED]}
    >
      <View ref={paper} collapsable={false} style={paperStyles.ink}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${w} ${h}`}>
          {strokes.map((points, position) => (
            <Stroke key={position} points={points} />
          ))}
        </Svg>
      </View>
      <View style={paperStyles.line}>
        <Text type="caption" centred style={paperStyles.hint}>
          {t('agreements.signHere')}
        </Text>
      </View>
    </View>
  );
}

export const paperStyles = StyleSheet.create({
  sheet: {
    width: '100%',
    aspectRatio: w / h,
    borderRadius: 16,
    overflow: 'hidden',
    backgroundColor: LIGHT_COLORS.card,
    boxShadow: `0 0 0 1px ${LIGHT_COLORS.dot}`,
  },
  ink: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: LIGHT_COLORS.card,
  },
  line: {
    position: 'absolute',
    start: 20,
    end: 20,
    bottom: 10,
    paddingTop: 6,
    borderTopWidth: 1,
    borderColor: LIGHT_COLORS.dot,
    pointerEvents: 'none',
  },
  hint: { color: LIGHT_COLORS.greyText },
});
