import { deletion, eventNameFor } from '@corkloom/core';
import { Inject, Injectable } from '@nestjs/common';
import { eq, isNotNull, sql } from 'drizzle-orm';
import { DATABASE, type Database } from '../database/database';
import {
  blobs,
  deletedAccounts,
  emailCodes,
  projects,
  providerAttempts,
  users,
} from '../database/schema';
import { digest } from '../digest';
import { BlobStore } from '../files/blobStore.service';
import { MembersService } from '../members/members.service';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { rooms } from '../realtime/rooms';
import { SessionsService } from '../sessions/sessions.service';
import { requireUser } from './requireUser';

@Injectable()
export class DeletionService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly members: MembersService,
    private readonly sessions: SessionsService,
    private readonly realtime: RealtimeGateway,
    private readonly blobStore: BlobStore,
  ) {}

  /** What the account wrote in other people's projects stays, under an id that names nobody. */
  async deleteAccount(userId: string): Promise<void> {
    await this.members.leaveAll(userId);
    const { owned, ended } = await this.database.transaction(async transaction => {
      const { email } = await requireUser(transaction, userId, 'no key update');
      const removed = {
        owned: await transaction.delete(projects).where(eq(projects.ownerId, userId)).returning(),
        ended: await this.sessions.endAll(transaction, userId),
      };
      await transaction.delete(users).where(eq(users.id, userId));
      await transaction.insert(deletedAccounts).values({ idHash: digest(userId) });
      await transaction.delete(emailCodes).where(eq(emailCodes.email, email));
      await transaction
        .delete(providerAttempts)
        .where(sql`${providerAttempts.visitor} ->> 'email' = ${email}`);
      return removed;
    });

    for (const project of owned) this.announceEnd(project);
    this.realtime.closeProjects(owned.map(({ id }) => id));
    // A blob without a path is somebody's upload that is still arriving.
    await this.blobStore.discardUnowned(isNotNull(blobs.path));
    this.realtime.disconnectSessions(ended);
    // Someone may have invited the account while it was going.
    await this.members.leaveAll(userId);
  }

  private announceEnd({ id, memberIds, updatedAt }: typeof projects.$inferSelect): void {
    // Socket.IO takes an empty list of rooms to mean everyone.
    if (memberIds.length > 0) {
      this.realtime.announce(memberIds.map(rooms.user), eventNameFor([deletion('projects', id)]), {
        projectId: id,
        previous: updatedAt,
        timestamp: updatedAt + 1,
        changes: [{ resource: 'projects', id, record: null }],
        skipped: [],
        key: null,
      });
    }
  }
}
