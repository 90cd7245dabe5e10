import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { AccountModule } from '../account/account.module';
import { RealtimeModule } from '../realtime/realtime.module';
import { InviteBudget } from './inviteBudget.service';
import { InvitesService } from './invites.service';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';

@Module({
  imports: [AccessModule, AccountModule, RealtimeModule],
  controllers: [MembersController],
  providers: [InviteBudget, InvitesService, MembersService],
  exports: [MembersService],
})
export class MembersModule {}
