import { profileSchema, type ProfileChange, type User } from '@corkloom/core';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { CurrentCaller, type Caller } from '../auth/caller';
import { parsedBy } from '../http/parse.pipe';
import { AccountService } from './account.service';

@Controller('me')
export class AccountController {
  constructor(private readonly accounts: AccountService) {}

  @Get()
  describe(@CurrentCaller() caller: Caller): Promise<User> {
    return this.accounts.describe(caller.userId);
  }

  @Patch()
  change(
    @CurrentCaller() caller: Caller,
    @Body(parsedBy(profileSchema)) change: ProfileChange,
  ): Promise<User> {
    return this.accounts.change(caller.userId, change);
  }
}
