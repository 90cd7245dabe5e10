import type { Visit } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PendingChip } from '../../components/PendingChip';
import { ReplacedValues } from '../../components/ReplacedValues';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CLIENT_RECORDS } from '../../store/recordsSlice';
import { useWording } from '../useWording';

interface VisitRowProps {
  visit: Visit;
  now: number;
  onPress: () => void;
}

const MARKS = {
  waiting: { name: 'bell-outline', color: 'greyText' },
  overdue: { name: 'alert-circle-outline', color: 'red' },
  done: { name: 'check-circle', color: 'green' },
} as const;

export function VisitRow({ visit, now, onPress }: VisitRowProps): ReactElement {
  const { t } = useTranslation('site');
  const { time } = useWording();
  const { id, at, summary, followUpAt, followedUp, replaced } = visit;
  const unfinished = Date.parse(followUpAt ?? '') <= now ? 'overdue' : 'waiting';
  const state = followedUp ? 'done' : unfinished;
  return (
    <>
      <Touchable style={styles.row} onPress={onPress}>
        <View style={styles.line}>
          <Text type="label">{time(at, now)}</Text>
          <PendingChip id={id} />
        </View>
        {summary !== '' && (
          <Text color="softText" numberOfLines={6}>
            {summary}
          </Text>
        )}
        {followUpAt && (
          <View style={styles.line}>
            <Icon size={16} {...MARKS[state]} />
            <Text
              type="caption"
              color={state === 'overdue' ? 'red' : 'greyText'}
              style={styles.words}
            >
              {t(`visits.states.${state}`, { time: time(followUpAt, now) })}
            </Text>
          </View>
        )}
      </Touchable>
      {replaced.length > 0 && (
        <View style={styles.row}>
          <ReplacedValues
            scopeId={CLIENT_RECORDS}
            resource="visits"
            record={visit}
            field="summary"
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingVertical: 14, paddingHorizontal: 16 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
