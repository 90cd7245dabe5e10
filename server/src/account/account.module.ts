import { Module } from '@nestjs/common';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';
import { AccountEvents } from './accountEvents';

@Module({
  controllers: [AccountController],
  providers: [AccountEvents, AccountService],
  exports: [AccountEvents, AccountService],
})
export class AccountModule {}
