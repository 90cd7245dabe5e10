import { inviteSchema, type Project, type Sharing } from '@corkloom/core';
import { Body, Controller, Delete, Get, HttpCode, Param, Post } from '@nestjs/common';
import { ProjectAccess } from '../access/projectAccess.service';
import { CurrentCaller, type Caller } from '../auth/caller';
import { asId, parsedBy } from '../http/parse.pipe';
import { InvitesService } from './invites.service';
import { MembersService } from './members.service';

@Controller('projects/:id')
export class MembersController {
  constructor(
    private readonly access: ProjectAccess,
    private readonly members: MembersService,
    private readonly invites: InvitesService,
  ) {}

  @Get('members')
  async list(@CurrentCaller() caller: Caller, @Param('id', asId) id: string): Promise<Sharing> {
    const { people, invites } = await this.access.require(caller.userId, id);
    return { people, invites };
  }

  @Post('members')
  async invite(
    @CurrentCaller() caller: Caller,
    @Param('id', asId) id: string,
    @Body(parsedBy(inviteSchema)) { email }: { email: string },
  ): Promise<Project> {
    await this.invites.send(caller.userId, id, email);
    return this.access.require(caller.userId, id);
  }

  @Delete('members/:userId')
  @HttpCode(204)
  remove(
    @CurrentCaller() caller: Caller,
    @Param('id', asId) id: string,
    @Param('userId', asId) userId: string,
  ): Promise<void> {
    return this.members.remove(caller.userId, id, userId);
  }

  @Delete('invites/:inviteId')
  @HttpCode(204)
  cancel(
    @CurrentCaller() caller: Caller,
    @Param('id', asId) id: string,
    @Param('inviteId', asId) inviteId: string,
  ): Promise<void> {
    return this.invites.cancel(caller.userId, id, inviteId);
  }
}
