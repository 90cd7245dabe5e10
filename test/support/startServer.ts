import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PLAN_LIMITS } from '@corkloom/core';
import { createDatabase, databaseUrl, dropDatabase } from '@corkloom/dev/server/databases';
import { createServer } from '@corkloom/server';

/** The real server on a free port, with a database and a files folder that `stop` removes. */
export async function startServer({ restore = undefined, ...options }, port = 0) {
  const name = `corkloom_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(name);
  const filesDir = await mkdtemp(path.join(tmpdir(), 'corkloom-'));
  await restore?.(databaseUrl(name), filesDir);
  const app = await createServer({
    databaseUrl: databaseUrl(name),
    publicUrl: 'http://localhost',
    filesDir,
    plans: PLAN_LIMITS,
    ...options,
  });
  await app.listen(port, '127.0.0.1');
  return {
    app,
    filesDir,
    url: await app.getUrl(),
    databaseUrl: databaseUrl(name),
    async stop() {
      await app.close();
      await dropDatabase(name);
      await rm(filesDir, { recursive: true, force: true });
    },
  };
}
