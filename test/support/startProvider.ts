import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Starts the provider "Studio", which runs the mail of studio.test. */
export async function startProvider(publicUrl) {
  const clientSecret = 'a secret: with+signs%/&';
  const child = fork(path.join(__dirname, 'openIdProvider.mjs'), [publicUrl, clientSecret], {
    execArgv: [],
    silent: true,
  });
  let complaints = '';
  child.stderr.on('data', text => (complaints += text));
  const exited = once(child, 'exit');
  const [issuer] = await Promise.race([once(child, 'message'), exited]);
  if (typeof issuer !== 'string') throw new Error(`The provider did not start: ${complaints}`);
  return {
    settings: {
      id: 'studio',
      name: 'Studio',
      issuer,
      clientId: 'web',
      clientSecret,
      phoneClientId: 'phone',
      domains: ['studio.test'],
    },
    spoilNextToken(fault) {
      child.send(fault);
      return once(child, 'message');
    },
    stop() {
      child.disconnect();
      return exited;
    },
  };
}
