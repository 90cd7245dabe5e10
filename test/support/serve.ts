// The real server in a process of its own, on a throw-away database. Mail goes to the parent process.
import { startServer } from './startServer';

void startServer({
  webAppDir: process.env.WEB_APP_DIR,
  mailer: { send: async mail => void process.send({ mail }) },
}).then(server => {
  process.send({ url: server.url, databaseUrl: server.databaseUrl });
  process.on('disconnect', () => void server.stop().then(() => process.exit()));
});
