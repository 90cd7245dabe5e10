import { passwordChangeSchema, proofSchema, type PasswordChange, type Proof } from '@corkloom/core';
import { Body, Controller, Delete, HttpCode, Post } from '@nestjs/common';
import { DeletionService } from '../account/deletion.service';
import { parsedBy } from '../http/parse.pipe';
import { AuthService } from './auth.service';
import { CurrentCaller, type Caller } from './caller';
import { ProofService } from './proof.service';

/** What a session alone may not do, since a device can be left unlocked. */
@Controller('me')
export class OwnerController {
  constructor(
    private readonly proofs: ProofService,
    private readonly auth: AuthService,
    private readonly deletion: DeletionService,
  ) {}

  @Post('password')
  @HttpCode(204)
  async changePassword(
    @CurrentCaller() caller: Caller,
    @Body(parsedBy(passwordChangeSchema)) change: PasswordChange,
  ): Promise<void> {
    await this.proofs.require(caller.userId, change);
    await this.auth.changePassword(caller, change.newPassword);
  }

  @Delete()
  @HttpCode(204)
  async deleteAccount(
    @CurrentCaller() { userId }: Caller,
    @Body(parsedBy(proofSchema)) proof: Proof,
  ): Promise<void> {
    await this.proofs.require(userId, proof);
    await this.deletion.deleteAccount(userId);
  }
}
