import { parseOrRefuse, startingColumns, type Project } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { DATABASE, type Database } from '../database/database';
import { users } from '../database/schema';
import { creationFrom } from '../records/operationFrom';
import { WritePath } from '../writes/writePath.service';
import type { Writer } from '../writes/writer';

const startOptions = z.object({ blank: z.boolean().default(false) });

/** Creates a project, and gives a board its first columns unless it is asked for blank. */
@Injectable()
export class ProjectStarter {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly writes: WritePath,
  ) {}

  async create(writer: Writer, body: unknown): Promise<Project> {
    const operation = creationFrom('projects', body);
    const { blank } = parseOrRefuse(startOptions, body);
    const project = (await this.writes.single(writer, operation.id, operation)) as Project;
    const isUntouched = project.updatedAt === project.createdAt;
    if (project.kind !== 'board' || blank || !isUntouched) return project;

    const { userId } = writer;
    const [creator] = await this.database
      .select({ locale: users.locale })
      .from(users)
      .where(eq(users.id, userId));
    // Decided under the project's lock, so that a request which comes twice makes one set.
    const { timestamp } = await this.writes.planned({ userId }, project.id, (_, { columns }) =>
      Object.keys(columns).length > 0 ? [] : startingColumns(creator?.locale ?? 'en'),
    );
    return { ...project, updatedAt: timestamp };
  }
}
