import {
  awaitingFollowUp,
  ofClient,
  postponed,
  update,
  type Client,
  type Visit,
} from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useNow } from '../../hooks/useNow';
import { BoundedGroup } from '../parts/BoundedGroup';
import { DueRow } from '../parts/DueRow';
import { useClientTables, useClientWrites } from '../useClientRecords';
import { useWording } from '../useWording';
import { RemindersOffNotice } from './RemindersOffNotice';
import { VisitSheet } from './VisitSheet';

const SHOWN_AT_FIRST = 3;

/** Every follow-up that is still to do, whether or not a reminder will ring for it. */
export function DueFollowUps({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('site');
  const { change } = useClientWrites();
  const { time } = useWording();
  const now = useNow();
  const [editing, setEditing] = useState<Visit | null>(null);
  const followUps = awaitingFollowUp(ofClient(useClientTables().visits, client.id));

  const finish = (id: string): void =>
    change(update('visits', id, { followedUp: true }), t('followUps.finished'));
  const postpone = (id: string, from: string): void => {
    const followUpAt = postponed(from, Date.now());
    change(
      update('visits', id, { followUpAt }),
      t('followUps.postponed', { time: time(followUpAt, now) }),
    );
  };

  return (
    <>
      {followUps.length > 0 && <RemindersOffNotice />}
      <BoundedGroup
        label={t('followUps.title')}
        items={followUps}
        first={SHOWN_AT_FIRST}
        renderRow={visit => {
          const { id, summary, followUpAt } = visit;
          const isOverdue = Date.parse(followUpAt) <= now;
          const when = time(followUpAt, now);
          return (
            <View key={id} style={styles.row}>
              <View style={styles.face}>
                <DueRow
                  id={id}
                  state={isOverdue ? 'late' : 'open'}
                  label={summary || t('visits.followUp')}
                  caption={isOverdue ? t('followUps.overdue', { time: when }) : when}
                  tick={{ label: t('followUps.finish'), onPress: () => finish(id) }}
                  onPress={() => setEditing(visit)}
                />
              </View>
              <IconButton
                icon="alarm-snooze"
                label={t('followUps.postpone')}
                tooltipSide="none"
                onPress={() => postpone(id, followUpAt)}
              />
            </View>
          );
        }}
      />
      {editing && (
        <VisitSheet clientId={client.id} visit={editing} onClose={() => setEditing(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: 8 },
  face: { flex: 1 },
});
