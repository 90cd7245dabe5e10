export { setPlan } from './account/setPlan';
export { runCommand } from './command';
export { createServer } from './createServer';
export { DATABASE, type Database } from './database/database';
export * as schema from './database/schema';
export type { Mail, Mailer } from './mail/mailer';
export type { ServerOptions } from './options';
