import { Controller, Get, Param } from '@nestjs/common';
import { Public } from '../auth/caller';
import { asId } from '../http/parse.pipe';
import { AccountService } from './account.service';

/** Lets a device whose session has ended tell a deleted account from one that can sign in again. */
@Controller('deletions')
export class DeletionsController {
  constructor(private readonly accounts: AccountService) {}

  @Public()
  @Get(':userId')
  async describe(@Param('userId', asId) userId: string): Promise<{ isDeleted: boolean }> {
    return { isDeleted: await this.accounts.isDeleted(userId) };
  }
}
