import { deletion, type AnyRecord, type Fields, type ResourceName } from '@corkloom/core';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Patch,
  Post,
  Query,
  type Type,
} from '@nestjs/common';
import { CurrentCaller, type Caller } from '../auth/caller';
import { asId } from '../http/parse.pipe';
import { WritePath } from '../writes/writePath.service';
import { CurrentWriter, type Writer } from '../writes/writer';
import { creationFrom, updateFrom } from './operationFrom';
import { RecordsService } from './records.service';

/** The five REST routes of a resource that lives in a project or among client records. */
export function recordsControllerFor(resource: ResourceName): Type {
  @Controller(resource)
  class RecordsController {
    constructor(
      private readonly records: RecordsService,
      private readonly writes: WritePath,
    ) {}

    @Get()
    list(@CurrentCaller() caller: Caller, @Query() query: Fields): Promise<AnyRecord[]> {
      return this.records.list(caller.userId, resource, query);
    }

    @Get(':id')
    get(@CurrentCaller() caller: Caller, @Param('id', asId) id: string): Promise<AnyRecord> {
      return this.records.get(caller.userId, resource, id);
    }

    @Post()
    async create(
      @CurrentWriter() writer: Writer,
      @Body() body: unknown,
    ): Promise<AnyRecord | null> {
      const operation = creationFrom(resource, body);
      const projectId = await this.records.projectNamedIn(
        writer.userId,
        resource,
        operation.fields,
      );
      return this.writes.single(writer, projectId, operation);
    }

    @Patch(':id')
    async update(
      @CurrentWriter() writer: Writer,
      @Param('id', asId) id: string,
      @Body() body: unknown,
    ): Promise<AnyRecord | null> {
      const projectId = await this.records.locate(writer.userId, resource, id);
      return this.writes.single(writer, projectId, updateFrom(resource, id, body));
    }

    @Delete(':id')
    @HttpCode(204)
    async delete(@CurrentWriter() writer: Writer, @Param('id', asId) id: string): Promise<void> {
      await this.writes.single(
        writer,
        await this.records.locate(writer.userId, resource, id),
        deletion(resource, id),
      );
    }
  }
  return RecordsController;
}
