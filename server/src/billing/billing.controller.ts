import { receiptSchema, type User } from '@corkloom/core';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { AccountService } from '../account/account.service';
import { CurrentCaller, type Caller } from '../auth/caller';
import { RateLimitsService } from '../auth/rateLimits.service';
import { parsedBy } from '../http/parse.pipe';
import { BillingService } from './billing.service';

@Controller('me')
export class BillingController {
  constructor(
    private readonly billing: BillingService,
    private readonly accounts: AccountService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  @Post('trial')
  @HttpCode(200)
  async startTrial(@CurrentCaller() { userId }: Caller): Promise<User> {
    await this.billing.startTrial(userId);
    return this.accounts.describe(userId);
  }

  @Post('receipts')
  @HttpCode(200)
  async redeem(
    @CurrentCaller() { userId }: Caller,
    @Body(parsedBy(receiptSchema)) { receipt }: { receipt: string },
  ): Promise<User> {
    await this.rateLimits.spend('receiptsByUser', userId);
    await this.billing.redeem(userId, receipt);
    return this.accounts.describe(userId);
  }
}
