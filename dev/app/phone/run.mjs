import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';

const [platform, ...options] = process.argv.slice(2);
const port = process.env.PORT ?? 3000;
const root = path.resolve(import.meta.dirname, '../../..');
const cli = path.join(root, 'node_modules/react-native/cli.js');
const inApp = { cwd: path.join(root, 'app'), stdio: 'inherit' };
process.env.CORKLOOM_SERVER_URL ??= `http://localhost:${port}`;

const config = path.join(import.meta.dirname, 'metro.config.js');
const metro = spawn(process.execPath, [cli, 'start', '--config', config], inApp);
process.on('exit', () => metro.kill());

function run(command, ...args) {
  const { status, error } = spawnSync(command, args, inApp);
  if (error) throw error;
  if (status !== 0) process.exit(1);
}

run(process.execPath, cli, `run-${platform}`, '--no-packager', ...options);
// On Android, localhost is the phone itself until the port is forwarded.
if (platform === 'android') run('adb', 'reverse', `tcp:${port}`, `tcp:${port}`);
