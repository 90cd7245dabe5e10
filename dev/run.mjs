import { spawnSync } from 'node:child_process';
import nodemon from 'nodemon';
import { createServer } from 'vite';

const port = Number(process.env.PORT ?? 3000);
const address = `http://localhost:${port}`;
const api = `http://127.0.0.1:${port + 1}`;
const typeScript = ['--require', '@swc-node/register'];

process.chdir(import.meta.dirname);
if (spawnSync(process.execPath, [...typeScript, 'server/prepare.ts'], { stdio: 'inherit' }).status)
  process.exit(1);

const web = await createServer({
  configFile: '../app/vite.config.mjs',
  root: 'app',
  cacheDir: '../.cache/vite',
  logLevel: 'warn',
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: { '/api': api, '/socket.io': { target: api, ws: true } },
  },
});
await web.listen();

Object.assign(process.env, { PORT: String(port + 1), PUBLIC_URL: address });
nodemon({
  script: 'server/main.ts',
  execMap: { ts: `node ${typeScript.join(' ')}` },
  watch: ['server', '../server/src', '../core/src'],
  ext: 'ts',
  ignore: ['*.test.ts'],
  stdin: false,
}).on('quit', () => process.exit());
