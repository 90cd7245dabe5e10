import type { WorkUpdate } from '@corkloom/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PendingChip } from '../../components/PendingChip';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useMoment } from '../../i18n/useMoment';
import { useAppSelector } from '../../store/hooks';
import { useDayWording } from '../cards/useDayWording';
import { MemberAvatar } from '../owners/OwnerAvatars';
import { usePersonName } from '../owners/usePersonName';
import { selectThreads } from '../selectThreads';
import { Part } from './Part';

const PAGE = 50;

export const Thread = memo(function Updates({
  projectId,
  cardId,
}: {
  projectId: string;
  cardId: string;
}): ReactElement {
  const { t } = useTranslation('board');
  const updates = useAppSelector(state => selectThreads(state, projectId).get(cardId)) ?? [];
  const [shown, setShown] = useState(PAGE);
  const now = useNow();
  return (
    <Part title={t('updates.title')}>
      <View role="log" aria-label={t('updates.title')} style={styles.thread}>
        {updates.length === 0 && (
          <Text type="small" color="greyText">
            {t('updates.none')}
          </Text>
        )}
        {updates.length > shown && (
          <Button look="well" label={t('updates.earlier')} onPress={() => setShown(shown + PAGE)} />
        )}
        {updates.slice(-shown).map(update => (
          <Update key={update.id} update={update} now={now} />
        ))}
      </View>
    </Part>
  );
});

function Update({ update, now }: { update: WorkUpdate; now: number }): ReactElement {
  const { t } = useTranslation('board');
  const { id, projectId, authorId, createdAt, text } = update;
  const author = usePersonName(projectId)(authorId);
  const written = useMoment()(createdAt);
  const when = { day: useDayWording()(createdAt, now, 'past'), time: written.format('HH:mm') };
  return (
    <View style={styles.update}>
      <MemberAvatar projectId={projectId} id={authorId} size={28} />
      <View style={styles.words}>
        <View style={styles.byline}>
          <Text type="label" numberOfLines={1} style={styles.author}>
            {author}
          </Text>
          <Text type="caption" color="greyText">
            {written.isSame(now, 'day') ? when.time : t('updates.when', when)}
          </Text>
          <PendingChip id={id} />
        </View>
        <Text type="small" selectable>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { gap: 14, paddingTop: 8, paddingBottom: 12 },
  update: { flexDirection: 'row', gap: 10 },
  words: { flex: 1 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  author: { flexShrink: 1 },
});
