import { describeApi } from './describeApi';

process.stdout.write(`${JSON.stringify(describeApi(), null, 2)}\n`);
