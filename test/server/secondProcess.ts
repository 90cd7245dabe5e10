import { PLAN_LIMITS } from '@corkloom/core';
import { createServer } from '@corkloom/server';

/** Runs `work` with the address of another server, which shares only the first one's database and files. */
export async function withSecondProcess({ databaseUrl, filesDir, mailer }, work) {
  const shared = { databaseUrl, filesDir, mailer };
  const app = await createServer({ ...shared, publicUrl: 'http://localhost', plans: PLAN_LIMITS });
  await app.listen(0, '127.0.0.1');
  await work(await app.getUrl()).finally(() => app.close());
}
