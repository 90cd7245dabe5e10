import {
  composeWrites,
  invertChanges,
  type AnyRecord,
  type Change,
  type Operation,
  type Tables,
} from '@corkloom/core';
import type { WriteResult } from '../../sync/Outbox';
import { deletesLaterWork, wasWrittenIn } from './builtOn';
import { Signal } from './Signal';

interface Step {
  /** What takes the step back. */
  operations: Operation[];
  /** The records as the step left them. */
  left: Map<string, AnyRecord>;
  /** Edits in a row that share a group are one step, as the keystrokes of one visit to a card are. */
  group?: unknown;
}

type Accepted = Extract<WriteResult, { ok: true }>;

const MOST_STEPS = 200;

/** Undo and redo of this device's own edits. Each is an ordinary write, so it syncs and works offline. */
export class History {
  readonly canUndo = new Signal(false);
  readonly canRedo = new Signal(false);
  private readonly undoable: Step[] = [];
  private readonly redoable: Step[] = [];

  constructor(
    private readonly tables: () => Tables,
    private readonly write: (operations: Operation[]) => WriteResult,
    private readonly onSpared: () => void,
  ) {}

  record({ before, changes }: Accepted, group?: unknown): void {
    const operations = invertChanges(before, changes);
    if (operations.length === 0) return;
    const last = this.undoable.at(-1);
    if (last && group !== undefined && last.group === group) {
      last.operations = joined(operations, last.operations);
      for (const { resource, id, record } of changes)
        if (record && !wasWrittenIn(last.left.get(id), before[resource][id]))
          last.left.set(id, record);
    } else this.undoable.push({ operations, left: leftBy(changes), group });
    if (this.undoable.length > MOST_STEPS) this.undoable.shift();
    this.redoable.length = 0;
    this.announce();
  }

  undo(): Accepted | undefined {
    return this.travel(this.undoable, this.redoable);
  }

  redo(): Accepted | undefined {
    return this.travel(this.redoable, this.undoable);
  }

  private travel(from: Step[], to: Step[]): Accepted | undefined {
    let applied: Accepted | undefined;
    for (let step = from.at(-1); step && !applied; step = from.at(-1)) {
      const tables = this.tables();
      if (deletesLaterWork(step.operations, step.left, tables)) {
        from.pop();
        this.onSpared();
        break;
      }
      const returnedIds = new Set(
        step.operations
          .filter(({ action, resource, id }) => action === 'create' && tables[resource][id])
          .map(({ id }) => id),
      );
      const result = this.write(step.operations.filter(({ id }) => !returnedIds.has(id)));
      // A step that the plan has no room for stays, for when there is. One whose target is gone is passed over.
      if (!result.ok && result.refusal.code === 'limit_reached') break;
      from.pop();
      const operations = result.ok ? invertChanges(result.before, result.changes) : [];
      if (result.ok && operations.length > 0) {
        to.push({ operations, left: leftBy(result.changes) });
        applied = result;
      }
    }
    this.announce();
    return applied;
  }

  private announce(): void {
    this.canUndo.set(this.undoable.length > 0);
    this.canRedo.set(this.redoable.length > 0);
  }
}

function leftBy(changes: Change[]): Step['left'] {
  return new Map(changes.flatMap(({ id, record }) => (record ? [[id, record]] : [])));
}

function joined(newer: Operation[], older: Operation[]): Operation[] {
  const rest: Operation[] = [];
  let composed = newer.filter(
    ({ id }) => !older.some(operation => operation.id === id && operation.action === 'delete'),
  );
  for (const operation of older) {
    const merged = rest.some(({ id }) => id === operation.id)
      ? undefined
      : composeWrites(composed, [operation]);
    if (merged) composed = merged;
    else rest.push(operation);
  }
  return [...composed, ...rest];
}
