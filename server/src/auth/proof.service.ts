import { Refusal, type Proof } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { verify } from 'argon2';
import { requireUser } from '../account/requireUser';
import { DATABASE, type Database } from '../database/database';
import { CodesService } from './codes.service';
import { RateLimitsService } from './rateLimits.service';

@Injectable()
export class ProofService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly codes: CodesService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  /** A wrong password is no 401, which would tell the app that its session has ended. */
  async require(userId: string, proof: Proof): Promise<void> {
    const { email, passwordHash } = await requireUser(this.database, userId);
    if ('code' in proof) return this.codes.redeem(email, proof.code, () => Promise.resolve());
    await this.rateLimits.spend('passwordsByUser', userId);
    if (!passwordHash || !(await verify(passwordHash, proof.password)))
      throw new Refusal('wrong_password', 'The password is wrong.');
    await this.rateLimits.forgive('passwordsByUser', userId);
  }
}
