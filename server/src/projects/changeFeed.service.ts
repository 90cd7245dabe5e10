import { Inject, Injectable } from '@nestjs/common';
import { between, sql } from 'drizzle-orm';
import { z } from 'zod';
import { ProjectAccess } from '../access/projectAccess.service';
import { DATABASE, type Database, type Queries } from '../database/database';
import { tombstones } from '../database/schema';
import { contentTable } from '../records/contentTables';
import { accountTimestamp, isAt, placeOf, resourcesAt, type Place } from '../records/place';
import { Rows } from '../records/rows';

const PAGE_SIZE = 1_000;

export const feedQuery = z.object({ since: z.coerce.number().int().min(0).default(0) });

@Injectable()
export class ChangeFeed {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly access: ProjectAccess,
  ) {}

  /**
   * A `ChangePage` in JSON: what changed after `since`, in a project or else among the user's client
   * records. Zero gives every living record, in one page.
   */
  read(userId: string, projectId: string | null, since: number): Promise<string> {
    const place = placeOf(userId, projectId);
    // One snapshot, so that the timestamp and the rows describe the same moment.
    return this.database.transaction(
      async transaction => {
        const updatedAt = projectId
          ? (await this.access.require(userId, projectId, transaction)).updatedAt
          : await accountTimestamp(transaction, userId);
        const timestamp =
          (since > 0 && (await this.endOfFullPage(transaction, place, since))) || updatedAt;
        const rows = new Rows(transaction, place);
        const deleted =
          since > 0
            ? await rows.tombstones(between(tombstones.updatedAt, since + 1, timestamp))
            : [];
        const changes = deleted.map(key => JSON.stringify({ ...key, record: null }));
        for (const resource of resourcesAt(place))
          changes.push(...(await rows.changesAsJson(resource, since, timestamp)));
        return `{"changes":[${changes.join()}],"timestamp":${timestamp},"more":${timestamp < updatedAt}}`;
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
  }

  /** The timestamp of the page's last row. The page takes every row with it, so no write is split. */
  private async endOfFullPage(
    transaction: Queries,
    place: Place,
    since: number,
  ): Promise<number | undefined> {
    const stamps = [...resourcesAt(place).map(contentTable), tombstones].map(
      table =>
        sql`select ${table.updatedAt} as stamp from ${table} where ${isAt(place, table)} and ${table.updatedAt} > ${since}`,
    );
    const { rows } = await transaction.execute<{ stamp: string }>(
      sql`${sql.join(stamps, sql` union all `)} order by stamp offset ${PAGE_SIZE - 1} limit 1`,
    );
    return rows[0] && Number(rows[0].stamp);
  }
}
