import { runCommand } from '@corkloom/server/src/command';
import { createDatabase, databaseUrl, runSql } from './databases';

runCommand(async () => {
  const url = databaseUrl();
  await runSql(url, 'select 1').catch(() =>
    createDatabase(decodeURIComponent(new URL(url).pathname.slice(1))),
  );
});
