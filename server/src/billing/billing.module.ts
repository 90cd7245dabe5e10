import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { RateLimitsModule } from '../auth/rateLimits.module';
import { BillingController } from './billing.controller';
import { BillingService } from './billing.service';

@Module({
  imports: [AccountModule, RateLimitsModule],
  controllers: [BillingController],
  providers: [BillingService],
})
export class BillingModule {}
