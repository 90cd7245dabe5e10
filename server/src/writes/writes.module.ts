import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { RealtimeModule } from '../realtime/realtime.module';
import { WritePath } from './writePath.service';

@Module({ imports: [AccessModule, RealtimeModule], providers: [WritePath], exports: [WritePath] })
export class WritesModule {}
