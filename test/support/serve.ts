// The real server in a process of its own, on a throw-away database. Mail goes to the parent process.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { startProvider } from './startProvider';
import { startServer } from './startServer';

const options = {
  webAppDir: process.env.WEB_APP_DIR,
  contactEmail: 'hello@example.test',
  mailer: { send: async mail => void process.send({ mail }) },
};

/** Each must know the other's address before it starts, so the port is opened first and handed over. */
async function startWithProvider() {
  const opened = createServer().listen(0, '127.0.0.1');
  await once(opened, 'listening');
  const publicUrl = `http://localhost:${opened.address().port}`;
  const { settings } = await startProvider(publicUrl);
  return startServer({ ...options, publicUrl, providers: [settings] }, opened);
}

void (process.env.WITH_PROVIDER ? startWithProvider() : startServer(options)).then(server => {
  process.send({ url: server.url, databaseUrl: server.databaseUrl });
  process.on('disconnect', () => void server.stop().then(() => process.exit()));
});
