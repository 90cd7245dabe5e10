import { PROJECT_CONTENTS, type Change, type ChangePage } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { between, sql } from 'drizzle-orm';
import { ProjectAccess } from '../access/projectAccess.service';
import { DATABASE, type Database, type Queries } from '../database/database';
import { tombstones } from '../database/schema';
import { contentTable } from '../records/contentTables';
import { ProjectRows } from '../records/projectRows';

const PAGE_SIZE = 1_000;

@Injectable()
export class ChangeFeed {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly access: ProjectAccess,
  ) {}

  /** What changed after `since`. Zero gives every living record, in one page. */
  read(userId: string, projectId: string, since: number): Promise<ChangePage> {
    // One snapshot, so that the timestamp and the rows describe the same moment.
    return this.database.transaction(
      async transaction => {
        const { updatedAt } = await this.access.require(userId, projectId, transaction);
        const timestamp =
          (since > 0 && (await this.endOfFullPage(transaction, projectId, since))) || updatedAt;
        const rows = new ProjectRows(transaction, projectId);
        const deleted =
          since > 0
            ? await rows.tombstones(between(tombstones.updatedAt, since + 1, timestamp))
            : [];
        let changes: Change[] = deleted.map(key => ({ ...key, record: null }));
        for (const resource of PROJECT_CONTENTS) {
          changes = changes.concat(
            await rows.all(
              resource,
              between(contentTable(resource).updatedAt, since + 1, timestamp),
            ),
          );
        }
        return { changes, timestamp, more: timestamp < updatedAt };
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
  }

  /** The timestamp of the page's last row. The page takes every row with it, so no write is split. */
  private async endOfFullPage(
    transaction: Queries,
    projectId: string,
    since: number,
  ): Promise<number | undefined> {
    const stamps = [...PROJECT_CONTENTS.map(contentTable), tombstones].map(
      table =>
        sql`select ${table.updatedAt} as stamp from ${table} where ${table.projectId} = ${projectId} and ${table.updatedAt} > ${since}`,
    );
    const { rows } = await transaction.execute<{ stamp: string }>(
      sql`${sql.join(stamps, sql` union all `)} order by stamp offset ${PAGE_SIZE - 1} limit 1`,
    );
    return rows[0] && Number(rows[0].stamp);
  }
}
