import {
  applyOperations,
  CLIENT_RECORDS,
  eventNameFor,
  planInForce,
  PROJECT_CONTENTS,
  Refusal,
  skippedCreations,
  type AnyRecord,
  type Commit,
  type Operation,
  type Project,
  type Tables,
} from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { ProjectAccess } from '../access/projectAccess.service';
import { requireUser } from '../account/requireUser';
import {
  DATABASE,
  isOneOf,
  isUniqueViolation,
  type Database,
  type Queries,
} from '../database/database';
import { blobs } from '../database/schema';
import { runAsOne } from '../database/steps';
import { BlobStore } from '../files/blobStore.service';
import { FileLedger } from '../files/fileLedger';
import { FileOwners, type Quota } from '../files/fileOwners.service';
import { fileEffects, ownersOf, type FileOwner } from '../files/naming';
import { ServerOptions } from '../options';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { ContentsScope } from './contentsScope';
import { accountHolder, projectHolder } from './holders';
import { ProjectListScope } from './projectListScope';
import { keepingReceipt, replay } from './receipts';
import type { Scope } from './scope';
import type { Writer } from './writer';

/** Works out a write from all that the project holds, under its lock. */
type Plan = (project: Project, tables: Tables) => Operation[];

interface Write {
  writer: Writer;
  /** Null for the writer's client records. */
  projectId: string | null;
  operations: Operation[];
  plan?: Plan;
  forgiving: boolean;
}

interface Written {
  commit: Commit;
  afterCommit: () => Promise<void>;
}

/** Ends a write that turns out to touch files, whose lock it had to take before the project's. */
class NeedsQuota extends Error {
  constructor(readonly owner: FileOwner) {
    super();
  }
}

/** Every write goes this way: lock, rules, limits, stamp, commit with a receipt, broadcast. */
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

  batch(writer: Writer, projectId: string | null, operations: Operation[]): Promise<Commit> {
    return this.commit({ writer, projectId, operations, forgiving: true });
  }

  planned(writer: Writer, projectId: string, plan: Plan): Promise<Commit> {
    return this.commit({ writer, projectId, operations: [], plan, forgiving: false });
  }

  /** One operation. Gives the record after it, or null after a deletion. */
  async single(
    writer: Writer,
    projectId: string | null,
    operation: Operation,
  ): Promise<AnyRecord | null> {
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

  private async commit(write: Write, fileOwner?: FileOwner): Promise<Commit> {
    try {
      const { commit, afterCommit } = await this.database.transaction(async transaction =>
        this.run(
          transaction,
          write,
          fileOwner && (await this.fileOwners.lockQuota(transaction, fileOwner)),
        ),
      );
      await afterCommit();
      return commit;
    } catch (error) {
      if (error instanceof NeedsQuota) return this.commit(write, error.owner);
      // A write that comes again fails, on its receipt if on nothing sooner, and gets its first answer.
      const earlier = write.writer.idempotency && (await this.replay(write));
      if (earlier) return earlier;
      throw isUniqueViolation(error)
        ? new Refusal('already_exists', 'A record with this id exists already.')
        : error;
    }
  }

  private replay(write: Write): Promise<Commit | undefined> {
    return this.database.transaction(async transaction =>
      replay(transaction, write.writer, (await this.lock(transaction, write)).scope),
    );
  }

  private async run(transaction: Queries, write: Write, lockedQuota?: Quota): Promise<Written> {
    const { writer, projectId, forgiving } = write;
    const { scope, project, quota = lockedQuota } = await this.lock(transaction, write);
    const operations =
      write.plan && project
        ? write.plan(project, await scope.current([], PROJECT_CONTENTS))
        : write.operations;
    const {
      tables,
      timestamp: previous,
      audience,
      inherited,
      wasDeleted,
    } = await scope.load(operations);
    const timestamp = Math.max(Date.now(), previous + 1);
    const { userId, idempotency } = writer;
    const { changes, skipped } = applyOperations(tables, operations, {
      inherited,
      wasDeleted,
      userId,
      timestamp,
      forgiving,
    });
    await scope.requireRoom(tables, changes);
    const commit = {
      projectId: projectId ?? CLIENT_RECORDS,
      previous,
      timestamp,
      changes,
      skipped,
      key: idempotency?.key ?? null,
    };

    const effects = fileEffects(tables, changes);
    if (effects[0] && !quota) throw new NeedsQuota(effects[0].owner);
    const ledger = quota && new FileLedger(transaction, this.fileOwners, quota);
    const freedPaths = await ledger?.remove(ownersOf(effects.filter(({ endsOwner }) => endsOwner)));
    await runAsOne(transaction, [
      ...scope.stepsToSave(tables, changes, timestamp, skippedCreations(operations, skipped)),
      ...keepingReceipt(transaction, writer, commit),
    ]);
    await ledger?.follow(
      userId,
      effects.filter(({ endsOwner }) => !endsOwner),
    );

    const endsProject = changes.some(({ resource, record }) => resource === 'projects' && !record);
    return {
      commit,
      afterCommit: async () => {
        this.realtime.announce(audience, eventNameFor(operations), commit);
        if (projectId && endsProject) this.realtime.closeProjects([projectId]);
        if (freedPaths?.length)
          await this.blobStore.discardUnowned(isOneOf(blobs.path, freedPaths));
      },
    };
  }

  private async lock(
    transaction: Queries,
    { writer: { userId }, projectId, operations, forgiving }: Write,
  ): Promise<{ scope: Scope; project?: Project; quota?: Quota }> {
    if (!projectId || (!forgiving && operations[0]?.resource === 'projects')) {
      const user = await requireUser(transaction, userId, 'no key update');
      const limits = this.options.plans[planInForce(user, Date.now())];
      const scope = projectId
        ? new ProjectListScope(transaction, user, this.access, limits)
        : new ContentsScope(transaction, await accountHolder(transaction, userId, limits));
      return { scope, quota: this.fileOwners.quotaOf(user) };
    }
    const project = await this.access.lock(userId, projectId, transaction);
    return { scope: new ContentsScope(transaction, projectHolder(transaction, project)), project };
  }
}
