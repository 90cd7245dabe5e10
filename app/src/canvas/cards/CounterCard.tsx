import { decimalMark, parseNumber, parsePositiveNumber, stepped } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { CardText, FollowsText } from '../parts/CardWords';
import type { CardViewProps } from './cardView';
import { CardField, partsOf } from './pieces/CardField';
import { CardLabel } from './pieces/CardLabel';
import { CardProblem } from './pieces/CardProblem';
import { useCardStyles } from './pieces/cardStyles';
import { RoundControl } from './pieces/RoundControl';
import { useParsedField } from './pieces/useParsedField';

/** The number pad of iOS has no minus. */
const KEYPAD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

export function CounterCard(props: CardViewProps<'counter'>): ReactElement {
  const { t, i18n } = useTranslation('cards');
  const mark = decimalMark(i18n.language);
  const written = (value: number): string => String(value).replace('.', mark);
  const shared = useCardStyles();
  const { content, isEditing, onChange, onEdit, onDone } = props;
  const part = partsOf(props, content.label ? 'count' : 'label');
  const count = useParsedField({
    isEditing,
    value: content.count,
    text: written(content.count),
    parse: typed => parseNumber(typed, mark),
    onChange: value => onChange({ ...content, count: value }),
    onEnter: onDone,
  });
  const step = useParsedField({
    isEditing,
    value: content.step,
    text: written(content.step),
    parse: typed => parsePositiveNumber(typed, mark),
    onChange: value => onChange({ ...content, step: value }),
    onEnter: onDone,
  });
  const add = (amount: number): void => {
    count.forget();
    onChange({ ...content, count: stepped(content.count, amount) });
  };

  return (
    <FollowsText text={content.label}>
      <CardLabel {...part('label')} view={props} onEnter={() => onEdit('count')} />
      <View style={shared.dial}>
        <View aria-live="polite" style={shared.rest}>
          <CardField
            {...part('count')}
            {...count.input}
            label={t('counter.value')}
            keyboardType={KEYPAD}
            style={[shared.figure, count.input.value.length > 6 && shared.longFigure]}
          />
        </View>
        <RoundControl
          icon="minus"
          label={t('counter.subtract', { step: content.step })}
          onPress={() => add(-content.step)}
        />
        <RoundControl
          icon="plus"
          label={t('counter.add', { step: content.step })}
          onPress={() => add(content.step)}
        />
      </View>
      {count.problem && <CardProblem problem={count.problem} />}
      {isEditing && (
        <View style={[shared.row, shared.well, styles.step]}>
          <CardText aria-hidden style={shared.caption}>
            {t('counter.step')}
          </CardText>
          <CardField
            {...part('step')}
            {...step.input}
            label={t('counter.step')}
            keyboardType={KEYPAD}
            boxStyle={shared.rest}
            style={styles.stepSize}
          />
        </View>
      )}
      {step.problem && <CardProblem problem={step.problem} />}
    </FollowsText>
  );
}

const styles = StyleSheet.create({
  step: { marginTop: 8, paddingHorizontal: 10, gap: 10 },
  stepSize: { paddingTop: 10, paddingBottom: 10, fontWeight: '600' },
});
