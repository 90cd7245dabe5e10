import { emailField, PLAN_NAMES } from '@corkloom/core';
import { z } from 'zod';
import { setPlan } from './account/setPlan';
import { runCommand } from './command';
import { openDatabase } from './database/database';
import { readDatabaseUrl } from './settings';

runCommand(async () => {
  const parsed = z.tuple([emailField, z.enum(PLAN_NAMES)]).safeParse(process.argv.slice(2));
  if (!parsed.success) throw new Error('Usage: npm run plan -- EMAIL pro|free');
  const [email, plan] = parsed.data;
  const database = await openDatabase(readDatabaseUrl(process.env));
  try {
    await setPlan(database, email, plan);
    console.log(`${email} is on the ${plan} plan.`);
  } finally {
    await database.$client.end();
  }
});
