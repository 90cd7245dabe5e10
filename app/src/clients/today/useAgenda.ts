import { agendaOf, type Agenda } from '@corkloom/core';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { CLIENT_RECORDS } from '../../store/recordsSlice';
import { selectProjects, selectTables } from '../../store/selectors';

export function useAgenda(now: number): Agenda {
  const records = useAppSelector(state => {
    const { visits, payments, promises } = selectTables(state, CLIENT_RECORDS);
    return { visits, payments, promises };
  }, shallowEqual);
  const boards = useAppSelector(
    state =>
      selectProjects(state).flatMap(({ id, kind }) =>
        kind === 'board' ? selectTables(state, id) : [],
      ),
    shallowEqual,
  );
  return useMemo(() => agendaOf(records, boards, now), [records, boards, now]);
}
