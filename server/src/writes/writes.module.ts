import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { FilesModule } from '../files/files.module';
import { RealtimeModule } from '../realtime/realtime.module';
import { WritePath } from './writePath.service';

@Module({
  imports: [AccessModule, FilesModule, RealtimeModule],
  providers: [WritePath],
  exports: [WritePath],
})
export class WritesModule {}
