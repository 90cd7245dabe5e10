import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '../../components/DateField';
import { Icon } from '../../components/Icon';
import { TimeField } from '../../components/TimeField';
import { useNow } from '../../hooks/useNow';
import { useMoment } from '../../i18n/useMoment';
import { makeStyles } from '../../theme/theme';
import { onPressStart, useCardHost } from '../parts/cardHost';
import { CardText, CardWords, FollowsText } from '../parts/CardWords';
import type { CardViewProps } from './cardView';
import { partsOf } from './pieces/CardField';
import { CardLabel } from './pieces/CardLabel';
import { useCardStyles } from './pieces/cardStyles';

const NAMED_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export function DateCard(props: CardViewProps<'date'>): ReactElement {
  const { t } = useTranslation('cards');
  const [styles, shared] = [useStyles(), useCardStyles()];
  const host = useCardHost();
  const toMoment = useMoment();
  const today = moment(useNow(60_000)).startOf('day');
  const { content, isEditing, onChange } = props;
  const day = content.date ? toMoment(content.date) : undefined;

  // Rounded, because a day on which the clocks change is not 24 hours long.
  const days = Math.round(day?.diff(today, 'days', true) ?? 0);
  const name = NAMED_DAYS[days + 1];
  const distance = name
    ? t(`date.${name}`)
    : t(days > 0 ? 'date.ahead' : 'date.past', { count: Math.abs(days) });
  const year = day && day.year() !== today.year() && day.format('YYYY');
  const lines = [
    day ? distance : t('date.empty'),
    [year, content.time].filter(Boolean).join(' · '),
  ];

  return (
    <FollowsText text={content.label} style={shared.centred}>
      <View style={[shared.row, shared.spaced]}>
        <View style={[shared.well, styles.leaf]}>
          {day ? (
            <>
              <CardText style={styles.month}>{day.format('MMM')}</CardText>
              <CardText style={styles.day}>{day.format('D')}</CardText>
            </>
          ) : (
            <Icon name="calendar-outline" />
          )}
        </View>
        <View style={shared.rest}>
          <CardLabel {...partsOf(props, 'label')('label')} view={props} style={shared.title} />
          {lines.filter(Boolean).map(line => (
            <CardWords key={line} text="">
              <CardText style={shared.caption}>{line}</CardText>
            </CardWords>
          ))}
        </View>
      </View>
      {isEditing && (
        <View style={styles.fields} {...onPressStart(() => host.claim({ by: 'input' }))}>
          <DateField
            label={t('kinds.date')}
            value={content.date}
            onChange={date => onChange({ ...content, date })}
          />
          <TimeField
            label={t('date.time')}
            value={content.time}
            onChange={time => onChange({ ...content, time })}
            onClear={() => onChange({ ...content, time: null })}
          />
        </View>
      )}
    </FollowsText>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  leaf: {
    minWidth: 44,
    minHeight: 52,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  month: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '600',
    textTransform: 'uppercase',
    color: colors.softText,
  },
  day: { fontSize: 22, lineHeight: 26, fontWeight: '700' },
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: 6, marginBottom: -4 },
}));
