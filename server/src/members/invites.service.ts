import {
  isSharedWith,
  placesTaken,
  Refusal,
  requireRoom,
  type Project,
  type User,
} from '@corkloom/core';
import { Inject, Injectable, Logger, type OnApplicationBootstrap } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { ProjectAccess } from '../access/projectAccess.service';
import { AccountService } from '../account/account.service';
import { AccountEvents } from '../account/accountEvents';
import { DATABASE, isOneOf, type Database, type Queries } from '../database/database';
import { invites, users } from '../database/schema';
import { inviteMail } from '../mail/inviteMail';
import { ServerOptions } from '../options';
import { InviteBudget } from './inviteBudget.service';
import { MembersService, requireOwner } from './members.service';

function requireInvitable(project: Project, caller: User, email: string): void {
  requireOwner(project, caller.id);
  if (isSharedWith(project, email))
    throw new Refusal('already_member', 'This address is in the project, or invited, already.');
  const growth = { added: 1, removed: 0 };
  requireRoom('collaborators', caller.limits.collaborators, placesTaken(project), growth);
}

async function deleteInvite(transaction: Queries, project: Project, id: string): Promise<void> {
  const { rowCount } = await transaction
    .delete(invites)
    .where(and(eq(invites.projectId, project.id), eq(invites.id, id)));
  if (!rowCount) throw new Refusal('not_found', 'This invite is no longer waiting.');
}

@Injectable()
export class InvitesService implements OnApplicationBootstrap {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly options: ServerOptions,
    private readonly access: ProjectAccess,
    private readonly accounts: AccountService,
    private readonly events: AccountEvents,
    private readonly members: MembersService,
    private readonly budget: InviteBudget,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    this.events.onCreated(({ email }) => this.admit(eq(invites.email, email)));
    // A process may have stopped between making an account and admitting it.
    await this.admit();
  }

  async send(callerId: string, projectId: string, email: string): Promise<void> {
    const caller = await this.accounts.describe(callerId);
    const project = await this.access.require(callerId, projectId);
    // Checked before the lock too, so that a refusal spends none of the budget.
    requireInvitable(project, caller, email);
    await this.budget.spend(callerId, projectId, email);

    const [invitee] = await this.database.select().from(users).where(eq(users.email, email));
    await this.members.change(callerId, projectId, async (locked, transaction) => {
      requireInvitable(locked, caller, email);
      if (invitee) return [...locked.memberIds, invitee.id];
      await transaction.insert(invites).values({ projectId, email, createdAt: Date.now() });
      return locked.memberIds;
    });
    // A sign-up and an invite each commit before they look for the other, so one of them finds it.
    if (!invitee) await this.admit(eq(invites.email, email));

    const mail = inviteMail(email, (invitee ?? caller).locale, {
      ownerName: caller.displayName,
      ownerEmail: caller.email,
      projectName: project.name,
      link: new URL(`/projects/${projectId}`, this.options.publicUrl).href,
    });
    try {
      await this.options.mailer.send(mail);
    } catch (error) {
      Logger.error(error, 'Mail');
      await this.takeBack(callerId, projectId, email);
      await this.budget.refund(callerId, projectId, email);
      throw new Refusal('mail_unavailable', 'The invite could not be mailed. Try again shortly.');
    }
  }

  cancel(callerId: string, projectId: string, inviteId: string): Promise<void> {
    return this.members.change(callerId, projectId, async (project, transaction) => {
      requireOwner(project, callerId);
      await deleteInvite(transaction, project, inviteId);
      return project.memberIds;
    });
  }

  /** Turns the invites whose address now has an account into memberships. */
  private async admit(condition?: SQL): Promise<void> {
    const due = await this.database
      .select({ id: invites.id, projectId: invites.projectId, userId: users.id })
      .from(invites)
      .innerJoin(users, eq(users.email, invites.email))
      .where(condition);
    const [inviteIds, projectIds] = [
      due.map(({ id }) => id),
      due.map(({ projectId }) => projectId),
    ];
    await this.members.changeAll(projectIds, async (locked, transaction) => {
      // One may have been cancelled, or admitted by another request, since it was listed.
      const waiting = await transaction
        .delete(invites)
        .where(isOneOf(invites.id, inviteIds))
        .returning();
      const admitted = due.filter(invite => waiting.some(({ id }) => id === invite.id));
      const decided = new Map<string, string[]>();
      for (const { id, memberIds } of locked) {
        const newcomers = admitted
          .filter(({ projectId }) => projectId === id)
          .map(({ userId }) => userId);
        if (newcomers.length > 0) decided.set(id, [...memberIds, ...newcomers]);
      }
      return decided;
    });
  }

  private takeBack(ownerId: string, projectId: string, email: string): Promise<void> {
    return this.members.change(ownerId, projectId, async (project, transaction) => {
      const invite = project.invites.find(entry => entry.email === email);
      if (invite) await deleteInvite(transaction, project, invite.id);
      const member = project.people.find(person => person.email === email);
      return project.memberIds.filter(id => id !== member?.id);
    });
  }
}
