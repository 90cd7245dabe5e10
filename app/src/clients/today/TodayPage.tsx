import { update } from '@corkloom/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { NotFetched } from '../../components/NotFetched';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useMoment } from '../../i18n/useMoment';
import { useAppSelector } from '../../store/hooks';
import { selectProjects } from '../../store/selectors';
import { BoundedGroup } from '../parts/BoundedGroup';
import { DueRow } from '../parts/DueRow';
import { PaymentRow } from '../payments/PaymentRow';
import { PromiseRow } from '../promises/PromiseRow';
import { useAreClientsLoaded, useClientTables, useClientWrites } from '../useClientRecords';
import { useWording } from '../useWording';
import { useAgenda } from './useAgenda';

const FIRST_ROWS = 8;

export function TodayPage(): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const now = useNow();
  const toMoment = useMoment();
  const { time } = useWording();
  const { change } = useClientWrites();
  const { clients } = useClientTables();
  const isLoaded = useAreClientsLoaded();
  const projects = useAppSelector(selectProjects);
  const { followUps, payments, promises, work } = useAgenda(now);
  const isEmpty = [followUps, payments, promises, work].every(({ length }) => length === 0);

  const linkTo = (clientId: string, tab: string): { belongsTo?: string; onPress: () => void } => ({
    belongsTo: clients[clientId]?.name,
    onPress: () => navigation.navigate('Client', { clientId, tab }),
  });

  return (
    <Page
      title={t('today.title')}
      subtitle={
        <Text type="caption" color="greyText" numberOfLines={1}>
          {toMoment(now).format(t('today.dateFormat'))}
        </Text>
      }
    >
      <BoundedGroup
        label={t('today.followUps')}
        items={followUps}
        first={FIRST_ROWS}
        renderRow={({ id, clientId, summary, followUpAt }) => {
          const label = summary.trim().split('\n')[0] || t('today.followUp');
          const isLate = Date.parse(followUpAt) < now;
          return (
            <DueRow
              key={id}
              id={id}
              state={isLate ? 'late' : 'open'}
              label={label}
              caption={t(isLate ? 'today.late' : 'today.due', { time: time(followUpAt, now) })}
              tick={{
                label: t('today.tick', { name: label }),
                onPress: () =>
                  change(update('visits', id, { followedUp: true }), t('today.followedUp')),
              }}
              {...linkTo(clientId, 'visits')}
            />
          );
        }}
      />
      <BoundedGroup
        label={t('today.payments')}
        items={payments}
        first={FIRST_ROWS}
        renderRow={payment => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            now={now}
            {...linkTo(payment.clientId, 'payments')}
          />
        )}
      />
      <BoundedGroup
        label={t('today.promises')}
        items={promises}
        first={FIRST_ROWS}
        renderRow={promise => (
          <PromiseRow
            key={promise.id}
            promise={promise}
            now={now}
            {...linkTo(promise.clientId, 'promises')}
          />
        )}
      />
      <BoundedGroup
        label={t('today.work')}
        items={work}
        first={FIRST_ROWS}
        renderRow={({ id, projectId, title, dueAt }) => (
          <DueRow
            key={id}
            id={id}
            state="late"
            label={title}
            caption={t('today.late', { time: dueAt && time(dueAt, now) })}
            belongsTo={projects.find(project => project.id === projectId)?.name}
            onPress={() => navigation.navigate('WorkCard', { projectId, cardId: id })}
          />
        )}
      />
      {!isLoaded && <NotFetched />}
      {isLoaded && isEmpty && (
        <EmptyState
          icon="calendar-check-outline"
          title={t('today.empty.title')}
          description={t('today.empty.description')}
        />
      )}
    </Page>
  );
}
