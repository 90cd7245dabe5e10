import { Module } from '@nestjs/common';
import { RateLimitsService } from './rateLimits.service';

@Module({ providers: [RateLimitsService], exports: [RateLimitsService] })
export class RateLimitsModule {}
