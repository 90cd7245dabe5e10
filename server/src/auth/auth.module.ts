import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountModule } from '../account/account.module';
import { DeletionService } from '../account/deletion.service';
import { BillingModule } from '../billing/billing.module';
import { FilesModule } from '../files/files.module';
import { MembersModule } from '../members/members.module';
import { RealtimeModule } from '../realtime/realtime.module';
import { SessionsModule } from '../sessions/sessions.module';
import { AuthController } from './auth.controller';
import { AuthGuard } from './auth.guard';
import { AuthService } from './auth.service';
import { CodesService } from './codes.service';
import { OwnerController } from './owner.controller';
import { ProofService } from './proof.service';
import { AttemptsService } from './providers/attempts.service';
import { IdentitiesService } from './providers/identities.service';
import { RateLimitsModule } from './rateLimits.module';

@Module({
  imports: [
    AccountModule,
    BillingModule,
    FilesModule,
    MembersModule,
    RateLimitsModule,
    RealtimeModule,
    SessionsModule,
  ],
  controllers: [AuthController, OwnerController],
  providers: [
    AttemptsService,
    AuthService,
    CodesService,
    DeletionService,
    IdentitiesService,
    ProofService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
})
export class AuthModule {}
