import type { WorkCard } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon, type IconName } from '../../components/Icon';
import { PendingChip } from '../../components/PendingChip';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { LabelBadges } from '../labels/LabelBadges';
import { OwnerAvatars } from '../owners/OwnerAvatars';
import { selectThreads } from '../selectThreads';
import { useDayWording } from './useDayWording';

export interface CardFaceProps {
  card: WorkCard;
  isLate: boolean;
  /** The start of the day, which unlike the time seldom changes. */
  today: number;
}

export function CardFace({ card, isLate, today }: CardFaceProps): ReactElement {
  const { t } = useTranslation('board');
  const { id, projectId, title, labels, ownerIds, checklist, dueAt, doneAt } = card;
  const wordDay = useDayWording();
  const updates = useAppSelector(state => selectThreads(state, projectId).get(id)?.length ?? 0);
  const progress = { done: checklist.filter(({ done }) => done).length, total: checklist.length };
  const day = doneAt ? wordDay(doneAt, today, 'past') : dueAt && wordDay(dueAt, today, 'ahead');

  return (
    <View style={styles.face}>
      {labels.length > 0 && <LabelBadges projectId={projectId} names={labels} />}
      <Text type="label">{title}</Text>
      {(!!day || progress.total + updates + ownerIds.length > 0) && (
        <View style={styles.foot}>
          <View style={styles.facts}>
            {isLate && <Badge color="red" label={t('late')} />}
            {day && (
              <Fact
                icon={doneAt ? 'check' : !isLate && 'calendar-blank-outline'}
                words={day}
                spoken={t(doneAt ? 'facts.done' : 'facts.due', { day })}
              />
            )}
            {progress.total > 0 && (
              <Fact
                icon="format-list-checks"
                words={`${progress.done}/${progress.total}`}
                spoken={t('facts.checklist', progress)}
              />
            )}
            {updates > 0 && (
              <Fact
                icon="comment-outline"
                words={String(updates)}
                spoken={t('facts.updates', { count: updates })}
              />
            )}
          </View>
          {ownerIds.length > 0 && <OwnerAvatars projectId={projectId} ids={ownerIds} />}
        </View>
      )}
      <PendingChip id={id} style={styles.pending} />
    </View>
  );
}

function Fact({
  icon,
  words,
  spoken,
}: {
  icon: IconName | false;
  words: string;
  spoken: string;
}): ReactElement {
  return (
    <View role="img" aria-label={spoken} style={styles.fact}>
      {icon && <Icon name={icon} size={15} color="greyText" />}
      <Text type="tiny" color="greyText" style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { gap: 7, padding: 12 },
  foot: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  words: { fontWeight: '400' },
  pending: { alignSelf: 'flex-start' },
});
