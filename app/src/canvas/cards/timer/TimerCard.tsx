import {
  formatDuration,
  parseDuration,
  resetTimer,
  TIMER_MODES,
  toggledTimer,
} from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../theme/theme';
import { FollowsText } from '../../parts/CardWords';
import type { CardViewProps } from '../cardView';
import { CardChoices } from '../pieces/CardChoices';
import { CardField, partsOf } from '../pieces/CardField';
import { CardLabel } from '../pieces/CardLabel';
import { CardProblem } from '../pieces/CardProblem';
import { useCardStyles } from '../pieces/cardStyles';
import { RoundControl } from '../pieces/RoundControl';
import { useParsedField } from '../pieces/useParsedField';
import { useTimerReading } from './useTimerReading';

export function TimerCard(props: CardViewProps<'timer'>): ReactElement {
  const { t } = useTranslation('cards');
  const [styles, shared] = [useStyles(), useCardStyles()];
  const { content, isEditing, onChange, onEdit, onDone } = props;
  const { state, seconds } = useTimerReading(content);
  // Only a timer that has not begun can be set, so a slip of the finger never loses a run.
  const isSettable = isEditing && state === 'ready';
  const hasLengthField = isSettable && content.mode === 'countdown';
  const part = partsOf(hasLengthField ? props : { ...props, field: 'label' }, 'length');
  const length = useParsedField({
    isEditing: hasLengthField,
    value: content.seconds,
    text: formatDuration(seconds),
    parse: parseDuration,
    onChange: value => onChange({ ...content, seconds: value }),
    onEnter: content.label ? onDone : () => onEdit('label'),
  });
  const isLong = state === 'ended' || length.input.value.length > 5;

  return (
    <FollowsText text={content.label}>
      <CardLabel {...part('label')} view={props} />
      <View style={shared.dial}>
        <View role="timer" style={shared.rest}>
          <CardField
            {...part('length')}
            {...length.input}
            isEditing={hasLengthField}
            label={t('timer.length')}
            shown={state === 'ended' ? t('timer.ended') : undefined}
            style={[shared.figure, isLong && shared.longFigure, styles[state]]}
          />
        </View>
        {state !== 'ready' && (
          <RoundControl
            icon="restore"
            label={t('timer.reset')}
            onPress={() => onChange(resetTimer(content))}
          />
        )}
        {state !== 'ended' && (
          <RoundControl
            isMain
            icon={state === 'running' ? 'pause' : 'play'}
            label={t(state === 'running' ? 'timer.pause' : 'timer.start')}
            onPress={() => onChange(toggledTimer(content, Date.now()))}
          />
        )}
      </View>
      {length.problem && <CardProblem problem={length.problem} />}
      {isSettable && (
        <CardChoices
          label={t('kinds.timer')}
          choices={TIMER_MODES}
          chosen={content.mode}
          nameOf={mode => t(`timer.${mode}`)}
          onChoose={mode => onChange({ ...content, mode })}
        />
      )}
    </FollowsText>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ready: {},
  running: { fontVariant: ['tabular-nums'] },
  paused: { fontVariant: ['tabular-nums'], color: colors.greyText },
  ended: { color: colors.red },
}));
