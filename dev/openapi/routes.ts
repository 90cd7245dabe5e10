import * as core from '@corkloom/core';
import { z } from 'zod';
import type { Answers } from './answers';
import { recordRoutes } from './recordRoutes';

export interface Route {
  summary: string;
  isPublic?: boolean;
  takesKey?: boolean;
  query?: z.ZodObject;
  body?: z.ZodType;
  bodyType?: string;
  /** A name in brackets stands for a list. With no answer, the status is 204. */
  answer?: keyof Answers | [keyof Answers] | 'bytes';
  creates?: boolean;
}

const id = z.uuid();
const since = z.object({ since: z.int().min(0).optional() });
const signsIn = { isPublic: true, answer: 'signedIn' } as const;
const commits = { takesKey: true, body: core.batchSchema, answer: 'commit' } as const;

const ROUTES: Record<string, Route> = {
  'GET /health': { summary: 'Check the database', isPublic: true, answer: 'health' },
  'GET /config': { summary: 'Read the public settings', isPublic: true, answer: 'config' },
  'POST /auth/code': { summary: 'Mail a code', isPublic: true, body: core.codeRequestSchema },
  'POST /auth/signup': {
    summary: 'Make an account',
    ...signsIn,
    body: core.signUpSchema,
    creates: true,
  },
  'POST /auth/signin': {
    summary: 'Sign in',
    ...signsIn,
    body: z.union([core.signInSchema, core.providerSignInSchema]),
  },
  'POST /auth/attempts': {
    summary: 'Begin a sign-in through a provider',
    isPublic: true,
    body: core.attemptRequestSchema,
    answer: 'attempt',
    creates: true,
  },
  'POST /auth/refresh': { summary: 'Renew the tokens', ...signsIn, body: core.refreshSchema },
  'POST /auth/reset': { summary: 'Reset the password', ...signsIn, body: core.resetSchema },
  'DELETE /auth/session': { summary: 'Sign out' },
  'GET /me': { summary: 'Read the account', answer: 'user' },
  'PATCH /me': { summary: 'Change the account', body: core.profileSchema, answer: 'user' },
  'DELETE /me': { summary: 'Delete the account', body: core.proofSchema },
  'GET /deletions/{userId}': {
    summary: 'Ask whether an account was deleted',
    isPublic: true,
    answer: 'deletion',
  },
  'POST /me/password': { summary: 'Change the password', body: core.passwordChangeSchema },
  'POST /me/trial': { summary: 'Start the trial', answer: 'user' },
  'POST /me/receipts': { summary: 'Redeem a receipt', body: core.receiptSchema, answer: 'user' },
  'POST /batch': { summary: 'Write several client records as one', ...commits },
  'GET /changes': { summary: 'Read changes to client records', query: since, answer: 'changes' },
  'GET /gaps': {
    summary: 'Ask whether a restore has lost these timestamps',
    query: z.object({ at: z.string() }),
    answer: ['gap'],
  },
  'POST /projects/{id}/batch': { summary: 'Write several records as one', ...commits },
  'GET /projects/{id}/changes': {
    summary: 'Read changes to a project',
    query: since,
    answer: 'changes',
  },
  'GET /projects/{id}/members': { summary: 'List members and invitations', answer: 'sharing' },
  'POST /projects/{id}/members': {
    summary: 'Invite someone',
    body: core.inviteSchema,
    answer: 'projects',
    creates: true,
  },
  'DELETE /projects/{id}/members/{userId}': { summary: 'Remove a member, or leave' },
  'DELETE /projects/{id}/invites/{inviteId}': { summary: 'Withdraw an invitation' },
  'GET /projects/{id}/jsoncanvas': { summary: 'Export JSON Canvas', answer: 'bytes' },
  'POST /projects/{id}/jsoncanvas': {
    summary: 'Import JSON Canvas',
    takesKey: true,
    body: z.file(),
    bodyType: '*/*',
    answer: 'imported',
    creates: true,
  },
  'POST /files': {
    summary: 'Upload a file for a project or a client',
    body: z.object({
      projectId: id.optional(),
      clientId: id.optional(),
      id: id.optional(),
      picture: z.boolean().optional(),
      file: z.file(),
    }),
    bodyType: 'multipart/form-data',
    answer: 'storedFile',
    creates: true,
  },
  'GET /files/{path}': {
    summary: 'Download a file',
    query: z.object({ size: z.enum(['original', 'thumbnail']).optional() }),
    answer: 'bytes',
  },
};

export const ALL_ROUTES = [...Object.entries(ROUTES), ...core.RESOURCE_NAMES.flatMap(recordRoutes)];
