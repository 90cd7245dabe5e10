import type { AddressInfo } from 'node:net';
import { PLAN_LIMITS } from '@corkloom/core';
import addressparser from 'nodemailer/lib/addressparser';
import { runCommand } from './command';
import { createServer } from './createServer';
import { createSmtpMailer } from './mail/smtpMailer';
import { WEB_APP_DIR } from './paths';
import { readProviders, readSettings } from './settings';

runCommand(async () => {
  const settings = readSettings(process.env);
  const server = await createServer({
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL,
    filesDir: settings.FILES_DIR,
    trustedProxies: settings.TRUST_PROXY,
    mapsKey: settings.GOOGLE_MAPS_KEY,
    providers: readProviders(process.env),
    contactEmail: addressparser(settings.MAIL_FROM, { flatten: true })[0]?.address,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    plans: PLAN_LIMITS,
    webAppDir: WEB_APP_DIR,
  });
  server.enableShutdownHooks();
  const { port } = (await server.listen(settings.PORT)).address() as AddressInfo;
  console.log(`Corkloom is listening on port ${port}, for ${settings.PUBLIC_URL}`);
});
