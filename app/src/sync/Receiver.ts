import type { ChangePage, Commit, Project, ServerConfig, User } from '@corkloom/core';
import type { UnknownAction } from '@reduxjs/toolkit';
import { isRefusal, type ApiClient } from '../api/ApiClient';
import { placeUrl } from '../api/backend';
import type { RealtimeConnection } from '../api/realtime';
import type { AppStore } from '../store/createStore';
import { CLIENT_RECORDS, commitApplied, pagePulled, projectsListed } from '../store/recordsSlice';
import { userFetched } from '../store/sessionSlice';
import { configFetched } from '../store/configSlice';
import type { Salvager } from './Salvager';

interface ReceiverParts {
  store: AppStore;
  api: ApiClient;
  connection: RealtimeConnection;
  stopped: AbortSignal;
  salvager: Salvager;
}

/** Brings the server's records into the cache, in timestamp order and without gaps. */
export class Receiver {
  /** Fetched first. */
  openProjectId?: string;
  /** Commits to the project list so far. A list that was fetched across one may predate it. */
  private listCommits = 0;

  constructor(private readonly parts: ReceiverParts) {}

  /** Applies a commit if it is the next one. False means that something before it is missing. */
  receive(commit: Commit): boolean {
    const cursor = this.cursorOf(commit.projectId);
    const listChange = commit.changes.find(({ resource }) => resource === 'projects');
    if (listChange) this.listCommits += 1;
    const isApplicable = commit.previous === cursor || listChange?.record === null;
    if (isApplicable) this.dispatch(commitApplied(commit));
    return isApplicable || commit.timestamp <= cursor;
  }

  /** Resolves once the cache holds this commit. */
  async reach(commit: Commit): Promise<void> {
    if (!this.receive(commit)) await this.catchUp();
  }

  async catchUp(): Promise<void> {
    const [config, user, projects] = await Promise.all([
      this.parts.api.anonymous<ServerConfig>({ url: '/config' }),
      this.parts.api.request<User>({ url: '/me' }),
      this.listProjects(),
    ]);
    this.dispatch(configFetched(config));
    this.dispatch(userFetched(user));
    const open = projects.find(({ id }) => id === this.openProjectId);
    if (open) await this.follow(open);
    await Promise.all([
      this.pull(CLIENT_RECORDS),
      ...projects.filter(project => project !== open).map(project => this.follow(project)),
    ]);
  }

  private async listProjects(): Promise<Project[]> {
    const { listCommits } = this;
    const { api, salvager } = this.parts;
    const [projects, gaps] = await Promise.all([
      api.request<Project[]>({ url: '/projects' }),
      salvager.findGaps(),
    ]);
    // First, since the list and the pulls would write over what the server has lost.
    for (const gap of gaps) await salvager.salvage(gap, projects);
    if (listCommits !== this.listCommits) return this.listProjects();
    this.dispatch(projectsListed(projects));
    return projects;
  }

  private async follow({ id, updatedAt }: Project): Promise<void> {
    // Join first: whatever the pull does not hold then comes as an event.
    const joined = await this.parts.connection.join(id);
    if ((joined?.ok ? joined.timestamp : updatedAt) <= this.cursorOf(id)) return;
    try {
      await this.pull(id);
    } catch (error) {
      if (!isRefusal(error, 'not_found')) throw error;
      await this.listProjects();
    }
  }

  private async pull(scopeId: string): Promise<void> {
    const url = `${placeUrl(scopeId)}/changes`;
    for (let isBehind = true; isBehind && !this.parts.stopped.aborted;) {
      const since = this.cursorOf(scopeId);
      const page = await this.parts.api.request<ChangePage>({ url, params: { since } });
      // A first page names no deletions, so it cannot go over records that events brought meanwhile.
      const isOvertaken = since === 0 && this.cursorOf(scopeId) > 0;
      if (!isOvertaken) this.dispatch(pagePulled({ ...page, scopeId }));
      isBehind = page.more || isOvertaken;
    }
  }

  private cursorOf(scopeId: string): number {
    return this.parts.store.getState().records[scopeId]?.cursor ?? 0;
  }

  /** An answer that arrives after a sign-out must not refill the device. */
  private dispatch(action: UnknownAction): void {
    if (!this.parts.stopped.aborted) this.parts.store.dispatch(action);
  }
}
