import {
  applyOperations,
  eventNameFor,
  PROJECT_CONTENTS,
  Refusal,
  type AnyRecord,
  type Commit,
  type Operation,
  type Project,
  type Tables,
} from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { ProjectAccess } from '../access/projectAccess.service';
import {
  DATABASE,
  isOneOf,
  isUniqueViolation,
  type Database,
  type Queries,
} from '../database/database';
import { blobs } from '../database/schema';
import { BlobStore } from '../files/blobStore.service';
import { FileLedger } from '../files/fileLedger';
import { FileOwners } from '../files/fileOwners.service';
import { namingChange } from '../files/naming';
import { ServerOptions } from '../options';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { ContentsScope } from './contentsScope';
import { ProjectListScope } from './projectListScope';
import { keepReceipt, replay } from './receipts';
import type { Scope } from './scope';
import type { Writer } from './writer';

/** Works out a write from all that the project holds, under its lock. */
type Plan = (project: Project, tables: Tables) => Operation[];

interface Write {
  writer: Writer;
  projectId: string;
  operations: Operation[];
  plan?: Plan;
  forgiving: boolean;
}

interface Written {
  commit: Commit;
  afterCommit?: () => Promise<void>;
}

/** Ends a write that turns out to touch files, whose lock it had to take before the project's. */
class NeedsFileLedger extends Error {}

/** Every write goes this way: access, replay, rules, limits, stamp, commit, broadcast. */
@Injectable()
export class WritePath {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly options: ServerOptions,
    private readonly access: ProjectAccess,
    private readonly realtime: RealtimeGateway,
    private readonly fileOwners: FileOwners,
    private readonly blobStore: BlobStore,
  ) {}

  batch(writer: Writer, projectId: string, operations: Operation[]): Promise<Commit> {
    return this.commit({ writer, projectId, operations, forgiving: true });
  }

  planned(writer: Writer, projectId: string, plan: Plan): Promise<Commit> {
    return this.commit({ writer, projectId, operations: [], plan, forgiving: false });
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

  private async commit(write: Write, touchesFiles = false): Promise<Commit> {
    const owner = { projectId: write.projectId };
    try {
      const { commit, afterCommit } = await this.database.transaction(async transaction =>
        this.run(
          transaction,
          write,
          touchesFiles ? await FileLedger.lock(transaction, this.fileOwners, owner) : undefined,
        ),
      );
      await afterCommit?.();
      return commit;
    } catch (error) {
      if (error instanceof NeedsFileLedger) return this.commit(write, true);
      throw isUniqueViolation(error)
        ? new Refusal('already_exists', 'A record with this id exists already.')
        : error;
    }
  }

  private async run(transaction: Queries, write: Write, ledger?: FileLedger): Promise<Written> {
    const { writer, projectId, forgiving } = write;
    const { scope, project } = await this.lock(transaction, write);
    const earlier = await replay(transaction, writer, scope);
    if (earlier) return { commit: earlier };

    const operations =
      write.plan && project
        ? write.plan(project, await scope.current([], PROJECT_CONTENTS))
        : write.operations;
    const { tables, timestamp: previous, audience, ...known } = await scope.load(operations);
    const timestamp = Math.max(Date.now(), previous + 1);
    const { userId, idempotency } = writer;
    const { changes, skipped } = applyOperations(tables, operations, {
      ...known,
      userId,
      timestamp,
      forgiving,
    });

    const naming = namingChange(tables, changes);
    const endsProject = changes.some(({ resource, record }) => resource === 'projects' && !record);
    if ((naming || endsProject) && !ledger) throw new NeedsFileLedger();
    const freedPaths = endsProject ? await ledger?.remove() : undefined;
    await scope.save(tables, changes, timestamp);
    if (naming) await ledger?.follow(userId, naming);

    const commit = {
      projectId,
      previous,
      timestamp,
      changes,
      skipped,
      key: idempotency?.key ?? null,
    };
    await keepReceipt(transaction, writer, commit);
    return {
      commit,
      afterCommit: async () => {
        this.realtime.announce(audience, eventNameFor(operations), commit);
        if (endsProject) this.realtime.closeProject(projectId);
        if (freedPaths?.length)
          await this.blobStore.discardUnowned(isOneOf(blobs.path, freedPaths));
      },
    };
  }

  private async lock(
    transaction: Queries,
    { writer: { userId }, projectId, operations, forgiving }: Write,
  ): Promise<{ scope: Scope; project?: Project }> {
    if (!forgiving && operations[0]?.resource === 'projects') {
      const { plans } = this.options;
      return { scope: await ProjectListScope.lock(transaction, userId, this.access, plans) };
    }
    const project = await this.access.lock(userId, projectId, transaction);
    return { scope: new ContentsScope(transaction, project), project };
  }
}
