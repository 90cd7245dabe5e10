import { Refusal, RESOURCES, type AnyRecord, type ResourceName } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { isOpenTo, ProjectAccess } from '../access/projectAccess.service';
import { DATABASE, type Database } from '../database/database';
import { projects, tombstones } from '../database/schema';
import { contentTable } from './contentTables';
import { ProjectRows } from './projectRows';

/** Reads what is inside projects, for people who may see it. */
@Injectable()
export class RecordsService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly access: ProjectAccess,
  ) {}

  async list(userId: string, resource: ResourceName, projectId: string): Promise<AnyRecord[]> {
    await this.access.require(userId, projectId);
    const rows = await new ProjectRows(this.database, projectId).all(resource);
    return rows.flatMap(({ record }) => record ?? []);
  }

  async get(userId: string, resource: ResourceName, id: string): Promise<AnyRecord> {
    const rows = new ProjectRows(this.database, await this.locate(userId, resource, id));
    const [row] = await rows.matching(resource, { id: [id] });
    if (!row?.record)
      throw new Refusal('deleted', `The ${RESOURCES[resource].noun} ${id} has been deleted.`);
    return row.record;
  }

  /** The id of the project that holds a record, or held it until it was deleted. */
  async locate(userId: string, resource: ResourceName, id: string): Promise<string> {
    for (const table of [contentTable(resource), tombstones]) {
      const isOfResource = table === tombstones ? eq(tombstones.resource, resource) : undefined;
      const [project] = await this.database
        .select({ id: projects.id })
        .from(projects)
        .innerJoin(table, eq(table.projectId, projects.id))
        .where(and(eq(table.id, id), isOfResource, isOpenTo(userId)));
      if (project) return project.id;
    }
    throw new Refusal('not_found', `There is no ${RESOURCES[resource].noun} with the id ${id}.`);
  }
}
