import {
  batchSchema,
  deletion,
  type AnyRecord,
  type Commit,
  type Operation,
  type Project,
} from '@corkloom/core';
import {
  Body,
  Controller,
  Delete,
  Get,
  Header,
  HttpCode,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { ProjectAccess } from '../access/projectAccess.service';
import { CurrentCaller, type Caller } from '../auth/caller';
import { asId, parsedBy } from '../http/parse.pipe';
import { updateFrom } from '../records/operationFrom';
import { WritePath } from '../writes/writePath.service';
import { CurrentWriter, type Writer } from '../writes/writer';
import { ChangeFeed, feedQuery } from './changeFeed.service';
import { ProjectStarter } from './projectStarter.service';

@Controller('projects')
export class ProjectsController {
  constructor(
    private readonly access: ProjectAccess,
    private readonly writes: WritePath,
    private readonly feed: ChangeFeed,
    private readonly starter: ProjectStarter,
  ) {}

  @Get()
  list(@CurrentCaller() caller: Caller): Promise<Project[]> {
    return this.access.list(caller.userId);
  }

  @Get(':id')
  get(@CurrentCaller() caller: Caller, @Param('id', asId) id: string): Promise<Project> {
    return this.access.require(caller.userId, id);
  }

  @Post()
  create(@CurrentWriter() writer: Writer, @Body() body: unknown): Promise<Project> {
    return this.starter.create(writer, body);
  }

  @Patch(':id')
  update(
    @CurrentWriter() writer: Writer,
    @Param('id', asId) id: string,
    @Body() body: unknown,
  ): Promise<AnyRecord | null> {
    return this.writes.single(writer, id, updateFrom('projects', id, body));
  }

  @Delete(':id')
  @HttpCode(204)
  async delete(@CurrentWriter() writer: Writer, @Param('id', asId) id: string): Promise<void> {
    await this.writes.single(writer, id, deletion('projects', id));
  }

  @Post(':id/batch')
  @HttpCode(200)
  batch(
    @CurrentWriter() writer: Writer,
    @Param('id', asId) id: string,
    @Body(parsedBy(batchSchema)) body: { operations: Operation[] },
  ): Promise<Commit> {
    return this.writes.batch(writer, id, body.operations);
  }

  @Get(':id/changes')
  @Header('Content-Type', 'application/json')
  changes(
    @CurrentCaller() caller: Caller,
    @Param('id', asId) id: string,
    @Query(parsedBy(feedQuery)) query: { since: number },
  ): Promise<string> {
    return this.feed.read(caller.userId, id, query.since);
  }
}
