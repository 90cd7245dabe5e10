import { liesIn, type Gap } from '@corkloom/core';
import { Controller, Get, Inject, Query, type OnModuleInit } from '@nestjs/common';
import { gt, inArray, max, sql } from 'drizzle-orm';
import { z } from 'zod';
import { DATABASE, type Database } from '../database/database';
import { accountClocks, gaps, projects, writeReceipts } from '../database/schema';
import { parsedBy } from '../http/parse.pipe';

const gapsQuery = z.object({
  at: z
    .string()
    .transform(list => list.split(',').map(Number))
    .pipe(z.array(z.int().min(0))),
});

/** Lets devices notice a restore, however it was made, with no step for the operator to forget. */
@Controller('gaps')
export class GapsController implements OnModuleInit {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async onModuleInit(): Promise<void> {
    // A receipt is the only trace of a write that deleted its project.
    const latest = [projects.updatedAt, accountClocks.updatedAt, writeReceipts.createdAt].map(
      stamp => sql`(select ${max(stamp)} from ${stamp.table})`,
    );
    await this.database
      .insert(gaps)
      .values({ after: sql`greatest(0, ${sql.join(latest, sql`, `)})`, before: Date.now() })
      .onConflictDoNothing();
  }

  @Get()
  async around(@Query(parsedBy(gapsQuery)) { at }: { at: number[] }): Promise<Gap[]> {
    const since = await this.database
      .select()
      .from(gaps)
      .where(gt(gaps.before, Math.min(...at)));
    const suspect = at.filter(timestamp => since.some(gap => liesIn(gap, timestamp)));
    if (suspect.length === 0) return [];
    // Another process may have been in the middle of a write when this one started.
    const held = await this.database
      .select({ timestamp: writeReceipts.createdAt })
      .from(writeReceipts)
      .where(inArray(writeReceipts.createdAt, suspect));
    const lost = suspect.filter(timestamp => !held.some(write => write.timestamp === timestamp));
    return since.filter(gap => lost.some(timestamp => liesIn(gap, timestamp)));
  }
}
