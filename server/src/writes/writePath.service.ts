import {
  applyOperations,
  eventNameFor,
  Refusal,
  type AnyRecord,
  type Commit,
  type Operation,
} from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { ProjectAccess } from '../access/projectAccess.service';
import { DATABASE, isUniqueViolation, type Database, type Queries } from '../database/database';
import { ServerOptions } from '../options';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { ContentsScope } from './contentsScope';
import { ProjectListScope } from './projectListScope';
import { findReceipt, keepReceipt } from './receipts';
import type { Scope } from './scope';
import type { Writer } from './writer';

interface Write {
  writer: Writer;
  projectId: string;
  operations: Operation[];
  forgiving: boolean;
}

/** Every write goes this way: access, replay, rules, limits, stamp, commit, broadcast. */
@Injectable()
export class WritePath {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly options: ServerOptions,
    private readonly access: ProjectAccess,
    private readonly realtime: RealtimeGateway,
  ) {}

  batch(writer: Writer, projectId: string, operations: Operation[]): Promise<Commit> {
    return this.commit({ writer, projectId, operations, forgiving: true });
  }

  /** One operation. Gives the record after it, or null after a deletion. */
  async single(writer: Writer, projectId: string, operation: Operation): Promise<AnyRecord | null> {
    const { changes } = await this.commit({
      writer,
      projectId,
      operations: [operation],
      forgiving: false,
    });
    const record = changes[0]?.record ?? null;
    if (!record && operation.action !== 'delete')
      throw new Refusal('deleted', 'The record has since been deleted.');
    return record;
  }

  private async commit(write: Write): Promise<Commit> {
    try {
      const { commit, audience } = await this.database.transaction(transaction =>
        this.run(transaction, write),
      );
      if (audience) this.realtime.announce(audience, eventNameFor(write.operations), commit);
      return commit;
    } catch (error) {
      throw isUniqueViolation(error)
        ? new Refusal('already_exists', 'A record with this id exists already.')
        : error;
    }
  }

  private async run(
    transaction: Queries,
    write: Write,
  ): Promise<{ commit: Commit; audience?: string[] }> {
    const { writer, projectId, operations, forgiving } = write;
    const scope = await this.lock(transaction, write);

    const receipt = await findReceipt(transaction, writer);
    if (receipt) {
      const now = await scope.current(receipt.changes);
      const changes = receipt.changes.map(key => ({
        ...key,
        record: now[key.resource][key.id] ?? null,
      }));
      return { commit: { ...receipt, changes } };
    }

    const { tables, timestamp: previous, audience, ...known } = await scope.load(operations);
    const timestamp = Math.max(Date.now(), previous + 1);
    const outcome = applyOperations(tables, operations, {
      ...known,
      userId: writer.userId,
      timestamp,
      forgiving,
    });
    await scope.save(tables, outcome.changes, timestamp);

    const commit = {
      projectId,
      previous,
      timestamp,
      ...outcome,
      key: writer.idempotency?.key ?? null,
    };
    await keepReceipt(transaction, writer, commit);
    return { commit, audience };
  }

  private async lock(
    transaction: Queries,
    { writer, projectId, operations, forgiving }: Write,
  ): Promise<Scope> {
    if (!forgiving && operations[0]?.resource === 'projects') {
      return ProjectListScope.lock(transaction, writer.userId, this.access, this.options.plans);
    }
    return new ContentsScope(
      transaction,
      await this.access.lock(writer.userId, projectId, transaction),
    );
  }
}
