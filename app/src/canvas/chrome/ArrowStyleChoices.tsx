import { SIDES, type Arrow, type ArrowEnd } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TEXT_GROWTH } from '../../theme/textScale';
import { useTheme } from '../../theme/theme';
import { restyle } from '../actions/arranging';
import { useEditor } from '../context';

/** Drawn on a square of 24. */
const PICTURES = {
  curved: 'M3 19C15 19 9 5 21 5',
  straight: 'M4 19L20 5',
  elbow: 'M3 19h6q3 0 3-3v-8q0-3 3-3h6',
  none: 'M3 12h18',
  end: 'M3 12h18m-5-5l5 5l-5 5',
  both: 'M8 7l-5 5l5 5m-5-5h18m-5-5l5 5l-5 5',
  solid: 'M3 12h18',
  dashed: 'M3 12h3m4.5 0h3m4.5 0h3',
};
const SIDE_ICONS = {
  top: 'border-top',
  right: 'border-right',
  bottom: 'border-bottom',
  left: 'border-left',
} as const;

export function ArrowStyleChoices({ arrow }: { arrow: Arrow }): ReactElement {
  const { t } = useTranslation('canvas');
  const { colors } = useTheme();
  const editor = useEditor();

  const choice = (
    name: keyof typeof PICTURES,
    isOn: boolean,
    style: Partial<Arrow>,
  ): ReactElement => (
    <IconButton
      key={name}
      label={t(`arrow.styles.${name}`)}
      tooltipSide="none"
      look={isOn ? 'ink' : 'bare'}
      isOn={isOn}
      onPress={() => restyle(editor, style)}
    >
      <Svg width={22} height={22} viewBox="0 0 24 24">
        <Path
          d={PICTURES[name]}
          fill="none"
          stroke={isOn ? colors.onInk : colors.softText}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </IconButton>
  );
  const sides = (end: ArrowEnd): ReactElement[] =>
    [null, ...SIDES].map(side => (
      <IconButton
        key={side}
        icon={side ? SIDE_ICONS[side] : 'auto-fix'}
        label={t(`arrow.sides.${side ?? 'auto'}`)}
        tooltipSide="none"
        look={arrow[`${end}Side`] === side ? 'ink' : 'bare'}
        isOn={arrow[`${end}Side`] === side}
        onPress={() =>
          editor.edit(edit =>
            edit.patch({ resource: 'arrows', id: arrow.id }, { [`${end}Side`]: side }),
          )
        }
      />
    ));
  const row = (label: string, choices: ReactElement[]): ReactElement => (
    <View role="group" aria-label={label} style={styles.row}>
      <Text
        type="caption"
        color="greyText"
        maxFontSizeMultiplier={TEXT_GROWTH.slight}
        style={styles.label}
      >
        {label}
      </Text>
      {choices}
    </View>
  );

  return (
    <>
      {row(
        t('arrow.route'),
        (['curved', 'straight', 'elbow'] as const).map(route =>
          choice(route, arrow.route === route, { route }),
        ),
      )}
      {row(
        t('arrow.heads'),
        (['none', 'end', 'both'] as const).map(heads =>
          choice(heads, arrow.heads === heads, { heads }),
        ),
      )}
      {row(t('arrow.line'), [
        choice('solid', !arrow.dash, { dash: false }),
        choice('dashed', arrow.dash, { dash: true }),
      ])}
      {editor.soleLink && row(t('arrow.fromSide'), sides('from'))}
      {editor.soleLink && row(t('arrow.toSide'), sides('to'))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingVertical: 2 },
  label: { width: 84, paddingStart: 10 },
});
