import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { SessionsModule } from '../sessions/sessions.module';
import { PresenceGateway } from './presence.gateway';
import { RealtimeGateway } from './realtime.gateway';

@Module({
  imports: [AccessModule, SessionsModule],
  providers: [PresenceGateway, RealtimeGateway],
  exports: [RealtimeGateway],
})
export class RealtimeModule {}
