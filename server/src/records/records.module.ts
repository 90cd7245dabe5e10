import { PROJECT_CONTENTS } from '@corkloom/core';
import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { ChangeFeed } from '../projects/changeFeed.service';
import { WritesModule } from '../writes/writes.module';
import { ClientRecordsController } from './clientRecords.controller';
import { ACCOUNT_CONTENTS } from './place';
import { recordsControllerFor } from './records.controller';
import { RecordsService } from './records.service';

@Module({
  imports: [AccessModule, WritesModule],
  controllers: [
    ClientRecordsController,
    ...[...PROJECT_CONTENTS, ...ACCOUNT_CONTENTS].map(recordsControllerFor),
  ],
  providers: [ChangeFeed, RecordsService],
})
export class RecordsModule {}
