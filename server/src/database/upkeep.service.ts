import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { lt } from 'drizzle-orm';
import { FilesService } from '../files/files.service';
import { DAY, HOUR } from '../time';
import { DATABASE, type Database } from './database';
import { emailCodes, rateLimits, sessions, writeReceipts } from './schema';

/** Twice the life of an unused session, so a device that comes back still finds its receipt. */
const RECEIPT_LIFETIME = 180 * DAY;

/** Sweeps expired rows and files while the server runs, and closes the pool when it stops. */
@Injectable()
export class DatabaseUpkeep implements OnModuleInit, OnApplicationShutdown {
  private timer?: NodeJS.Timeout;

  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly files: FilesService,
  ) {}

  onModuleInit(): void {
    this.timer = setInterval(() => {
      this.sweep(Date.now()).catch((error: unknown) => Logger.warn(error, 'Upkeep'));
    }, HOUR).unref();
  }

  async onApplicationShutdown(): Promise<void> {
    clearInterval(this.timer);
    await this.database.$client.end();
  }

  async sweep(now: number): Promise<void> {
    await this.database.delete(sessions).where(lt(sessions.expiresAt, now));
    await this.database.delete(emailCodes).where(lt(emailCodes.expiresAt, now));
    await this.database.delete(rateLimits).where(lt(rateLimits.expire, now));
    await this.database
      .delete(writeReceipts)
      .where(lt(writeReceipts.createdAt, now - RECEIPT_LIFETIME));
    await this.files.sweep(now);
  }
}
