export { setPlan } from './account/setPlan';
export type { ReceiptVerifier } from './billing/receiptVerifier';
export { runCommand } from './command';
export { createServer } from './createServer';
export { DATABASE, type Database } from './database/database';
export * as schema from './database/schema';
export type { Mail, Mailer } from './mail/mailer';
export type { ServerOptions } from './options';
export { readProviders } from './settings';
