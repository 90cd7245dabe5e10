import {
  creation,
  deletion,
  invertChanges,
  isEqual,
  newId,
  Refusal,
  update,
  type Operation,
  type Patch,
  type ResourceName,
  type Tables,
} from '@corkloom/core';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { usePrompts } from '../components/Prompts';
import { useDescribeError } from '../i18n/useDescribeError';
import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { CLIENT_RECORDS } from '../store/recordsSlice';
import { selectIsLoaded, selectTables } from '../store/selectors';
import type { WriteResult } from '../sync/Outbox';

const TOUCHED_BY_TYPING = { notes: null, editedAt: null, updatedAt: null };

function differOnlyInNotes(a: Tables, b: Tables): boolean {
  if (!shallowEqual({ ...a, clients: null }, { ...b, clients: null })) return false;
  const ids = Object.keys(a.clients);
  return (
    ids.length === Object.keys(b.clients).length &&
    ids.every(
      id =>
        a.clients[id] === b.clients[id] ||
        isEqual(
          { ...a.clients[id], ...TOUCHED_BY_TYPING },
          { ...b.clients[id], ...TOUCHED_BY_TYPING },
        ),
    )
  );
}

/**
 * Clients' notes in these tables may be stale: typing one redraws only its own tab, which reads the
 * store. A page that another covers keeps what it last showed.
 */
export function useClientTables(): Tables {
  const isFocused = useIsFocused();
  return useAppSelector(
    state => selectTables(state, CLIENT_RECORDS),
    (shown, next) => !isFocused || shown === next || differOnlyInNotes(shown, next),
  );
}

export function useAreClientsLoaded(): boolean {
  return useAppSelector(state => selectIsLoaded(state, CLIENT_RECORDS));
}

/** Only what a form changed, so that it does not undo what another device did meanwhile. */
export function changedFields<Fields extends object>(
  seen: object,
  fields: Fields,
): Partial<Fields> {
  const changed = Object.entries(fields).filter(
    ([name, value]) => (seen as Record<string, unknown>)[name] !== value,
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}

/** Creates a record from a form's fields, or updates the one that the form was opened on. */
export function saving<R extends ResourceName>(
  resource: R,
  seen: { id: string } | undefined,
  fields: Patch<R>,
  id = newId(),
): Operation[] {
  if (!seen) return [creation(resource, id, fields)];
  const changed = changedFields(seen, fields) as Patch<R>;
  return Object.keys(changed).length > 0 ? [update(resource, seen.id, changed)] : [];
}

interface ClientWrites {
  /** Says why, if it is refused. */
  attempt: (operations: Operation[]) => WriteResult;
  /** Throws a refusal, which a form then shows. */
  save: (operations: Operation[]) => void;
  /** Says what was done, and offers to undo it. */
  change: (operation: Operation, message: string) => void;
  /** Asks first, and tells whether the record has gone. */
  remove: (
    resource: ResourceName,
    id: string,
    question: { title: string; message: string },
  ) => Promise<boolean>;
}

export function useClientWrites(): ClientWrites {
  const { t } = useTranslation();
  const { workspace } = useServices();
  const { confirm, toast } = usePrompts();
  const describeError = useDescribeError();

  const attempt = (operations: Operation[]): WriteResult => {
    const result = workspace.write(CLIENT_RECORDS, operations);
    // A limit opens Upgrade by itself.
    if (!result.ok && !result.refusal.body.limit) toast(describeError(result.refusal));
    return result;
  };

  return {
    attempt,
    save: operations => {
      if (operations.length === 0) return;
      const tables = selectTables(workspace.store.getState(), CLIENT_RECORDS);
      // A write skips a record that has gone, and the form would close as if it had saved.
      if (
        operations.some(({ action, resource, id }) => action === 'update' && !tables[resource][id])
      )
        throw new Refusal('deleted', 'The record was deleted while its form was open.');
      const result = workspace.write(CLIENT_RECORDS, operations, { quiet: true });
      if (!result.ok) throw result.refusal;
    },
    change: (operation, message) => {
      const result = attempt([operation]);
      if (!result.ok) return;
      const undo = invertChanges(result.before, result.changes);
      toast(message, { label: t('undo'), onPress: () => void attempt(undo) });
    },
    remove: async (resource, id, question) =>
      (await confirm({ ...question, action: t('delete'), destructive: true })) &&
      attempt([deletion(resource, id)]).ok,
  };
}
