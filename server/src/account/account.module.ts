import { Module } from '@nestjs/common';
import { RealtimeModule } from '../realtime/realtime.module';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';
import { AccountEvents } from './accountEvents';
import { DeletionsController } from './deletions.controller';

@Module({
  imports: [RealtimeModule],
  controllers: [AccountController, DeletionsController],
  providers: [AccountEvents, AccountService],
  exports: [AccountEvents, AccountService],
})
export class AccountModule {}
