import { PROJECT_CONTENTS } from '@corkloom/core';
import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { WritesModule } from '../writes/writes.module';
import { recordsControllerFor } from './records.controller';
import { RecordsService } from './records.service';

@Module({
  imports: [AccessModule, WritesModule],
  controllers: PROJECT_CONTENTS.map(recordsControllerFor),
  providers: [RecordsService],
})
export class RecordsModule {}
