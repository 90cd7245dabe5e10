import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountModule } from '../account/account.module';
import { RealtimeModule } from '../realtime/realtime.module';
import { SessionsModule } from '../sessions/sessions.module';
import { AuthController } from './auth.controller';
import { AuthGuard } from './auth.guard';
import { AuthService } from './auth.service';
import { CodesService } from './codes.service';
import { RateLimitsService } from './rateLimits.service';

@Module({
  imports: [AccountModule, RealtimeModule, SessionsModule],
  controllers: [AuthController],
  providers: [
    AuthService,
    CodesService,
    RateLimitsService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
})
export class AuthModule {}
