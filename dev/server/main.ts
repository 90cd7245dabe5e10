import path from 'node:path';
import { PLAN_LIMITS } from '@corkloom/core';
import { createServer, readProviders, runCommand } from '@corkloom/server';
import { databaseUrl } from './databases';
import { localVerifier } from './localVerifier';
import { LOGINS, PASSWORD, seed } from './seed';
import { TerminalMailer } from './TerminalMailer';

runCommand(async () => {
  const {
    PORT = '3001',
    PUBLIC_URL = 'http://localhost:3000',
    FILES_DIR = path.join(__dirname, '../.data/files'),
  } = process.env;
  const mailer = new TerminalMailer();
  const server = await createServer({
    databaseUrl: databaseUrl(),
    publicUrl: PUBLIC_URL,
    filesDir: FILES_DIR,
    mapsKey: process.env.GOOGLE_MAPS_KEY,
    providers: readProviders(process.env),
    mailer,
    receiptVerifier: localVerifier,
    plans: PLAN_LIMITS,
  });
  // Only this machine, since the test logins are no secret.
  await server.listen(PORT, '127.0.0.1');
  await seed(server, mailer);

  const logins = Object.values(LOGINS).map(
    ({ email, role }) => `  ${email.padEnd(28)}${PASSWORD}   ${role}`,
  );
  console.log(
    ['', `Corkloom is running at ${PUBLIC_URL}`, '', 'Test logins:', ...logins, ''].join('\n'),
  );
});
