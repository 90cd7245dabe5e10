import { promiseState, update, type ClientPromise } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DueRow } from '../parts/DueRow';
import { useClientWrites } from '../useClientRecords';
import { useWording } from '../useWording';

interface PromiseRowProps {
  promise: ClientPromise;
  now: number;
  belongsTo?: string;
  onPress: () => void;
}

const ROW_STATES = { open: 'open', missed: 'late', kept: 'done' } as const;

export function PromiseRow({ promise, now, ...row }: PromiseRowProps): ReactElement {
  const { t } = useTranslation('clients');
  const { change } = useClientWrites();
  const { time } = useWording();
  const { id, text, dueAt } = promise;
  const state = promiseState(promise, now);

  const toggle = (): void =>
    change(
      update('promises', id, { state: state === 'kept' ? 'open' : 'kept' }),
      t(state === 'kept' ? 'promises.reopened' : 'promises.markedKept'),
    );

  return (
    <DueRow
      {...row}
      id={id}
      state={ROW_STATES[state]}
      label={text}
      caption={t(`promises.states.${state}`, { time: time(dueAt, now) })}
      tick={{ label: t('promises.tick', { name: text }), onPress: toggle }}
    />
  );
}
