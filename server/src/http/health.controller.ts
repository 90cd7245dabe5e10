import { Controller, Get, Inject } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Public } from '../auth/caller';
import { DATABASE, type Database } from '../database/database';

@Controller('health')
export class HealthController {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  @Public()
  @Get()
  async check(): Promise<{ status: 'ok' }> {
    await this.database.execute(sql`select 1`);
    return { status: 'ok' };
  }
}
