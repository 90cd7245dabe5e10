import { batchSchema, type Commit, type Operation } from '@corkloom/core';
import { Body, Controller, Get, Header, HttpCode, Post, Query } from '@nestjs/common';
import { CurrentCaller, type Caller } from '../auth/caller';
import { parsedBy } from '../http/parse.pipe';
import { ChangeFeed, feedQuery } from '../projects/changeFeed.service';
import { WritePath } from '../writes/writePath.service';
import { CurrentWriter, type Writer } from '../writes/writer';

/** The batch and the feed of the caller's client records, which are in no project. */
@Controller()
export class ClientRecordsController {
  constructor(
    private readonly writes: WritePath,
    private readonly feed: ChangeFeed,
  ) {}

  @Post('batch')
  @HttpCode(200)
  batch(
    @CurrentWriter() writer: Writer,
    @Body(parsedBy(batchSchema)) { operations }: { operations: Operation[] },
  ): Promise<Commit> {
    return this.writes.batch(writer, null, operations);
  }

  @Get('changes')
  @Header('Content-Type', 'application/json')
  changes(
    @CurrentCaller() caller: Caller,
    @Query(parsedBy(feedQuery)) { since }: { since: number },
  ): Promise<string> {
    return this.feed.read(caller.userId, null, since);
  }
}
