import {
  idSchema,
  parseOrRefuse,
  Refusal,
  RESOURCES,
  type AnyRecord,
  type Fields,
  type Reference,
  type ResourceName,
} from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { isOpenTo, ProjectAccess } from '../access/projectAccess.service';
import { DATABASE, type Database } from '../database/database';
import { projects, tombstones } from '../database/schema';
import { contentTable } from './contentTables';
import { placeOf } from './place';
import { Rows } from './rows';

function idIn(fields: Fields, field: string): string {
  return parseOrRefuse(z.object({ [field]: idSchema }), fields)[field] as string;
}

function noSuchRecord(resource: ResourceName, id: string): Refusal {
  return new Refusal('not_found', `There is no ${RESOURCES[resource].noun} with the id ${id}.`);
}

/** Finds and reads records for people who may see them. A client record's project is null. */
@Injectable()
export class RecordsService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly access: ProjectAccess,
  ) {}

  async list(userId: string, resource: ResourceName, query: Fields): Promise<AnyRecord[]> {
    const { references, listedBy } = RESOURCES[resource];
    const by = references.find(({ field }) => field === listedBy && query[field] !== undefined);
    const projectId = await this.projectNamedIn(userId, resource, query, by ? [by] : []);
    if (projectId) await this.access.require(userId, projectId);
    const rows = new Rows(this.database, placeOf(userId, projectId));
    const found = by
      ? await rows.matching(resource, {
          [by.field]: [(await this.get(userId, by.to, idIn(query, by.field))).id],
        })
      : await rows.all(resource);
    return found.flatMap(({ record }) => record ?? []);
  }

  async get(userId: string, resource: ResourceName, id: string): Promise<AnyRecord> {
    const rows = new Rows(this.database, placeOf(userId, await this.locate(userId, resource, id)));
    const [row] = await rows.matching(resource, { id: [id] });
    if (row?.record) return row.record;
    const [tombstone] = await rows.tombstonesAmong([{ resource, id }]);
    throw tombstone
      ? new Refusal('deleted', `The ${RESOURCES[resource].noun} ${id} has been deleted.`)
      : noSuchRecord(resource, id);
  }

  /** The project that a body or a query names, outright or through a record that it refers to. */
  async projectNamedIn(
    userId: string,
    resource: ResourceName,
    fields: Fields,
    references: Reference[] = RESOURCES[resource].references,
  ): Promise<string | null> {
    if (RESOURCES[resource].livesIn === 'account') return null;
    const given = references.find(({ field }) => fields[field]);
    return given && fields.projectId === undefined
      ? this.locate(userId, given.to, idIn(fields, given.field))
      : idIn(fields, 'projectId');
  }

  /** The id of the project that holds a record, or held it until it was deleted. */
  async locate(userId: string, resource: ResourceName, id: string): Promise<string | null> {
    if (RESOURCES[resource].livesIn === 'account') return null;
    for (const table of [contentTable(resource), tombstones]) {
      const isOfResource = table === tombstones ? eq(tombstones.resource, resource) : undefined;
      const [project] = await this.database
        .select({ id: projects.id })
        .from(projects)
        .innerJoin(table, eq(table.projectId, projects.id))
        .where(and(eq(table.id, id), isOfResource, isOpenTo(userId)));
      if (project) return project.id;
    }
    throw noSuchRecord(resource, id);
  }
}
