import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';
import { build } from 'vite';

const SERVER_URL = 'https://corkloom.example.com';
const HERMES_FOLDERS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };

const inRoot = (...parts) => path.resolve(import.meta.dirname, '../..', ...parts);
const readJson = file => JSON.parse(readFileSync(file, 'utf8'));
const run = (command, args, serverUrl = `${SERVER_URL}/`) =>
  promisify(execFile)(command, args, {
    cwd: inRoot('app'),
    env: { ...process.env, CORKLOOM_SERVER_URL: serverUrl },
  });
const cli = inRoot('node_modules/react-native/cli.js');
const hermesc = inRoot(
  'node_modules/hermes-compiler/hermesc',
  HERMES_FOLDERS[process.platform],
  'hermesc',
);

async function bundle(platform, serverUrl) {
  const file = inRoot('.cache/phone', `${platform}.js`);
  mkdirSync(path.dirname(file), { recursive: true });
  const asRelease = ['--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'];
  const output = ['--bundle-output', file, '--sourcemap-output', `${file}.map`];
  await run(
    process.execPath,
    [cli, 'bundle', '--platform', platform, ...asRelease, ...output],
    serverUrl,
  );
  return file;
}

const ourFilesAmong = sources =>
  sources
    .filter(source => path.isAbsolute(source) && !source.includes('node_modules'))
    .map(source => path.relative(inRoot(), source).replaceAll(path.sep, '/'));

function assertOnlyProduct(sources, entry) {
  const isProduct = source =>
    ['core', entry.split('/')[0]].includes(source.split('/')[0]) && !/[./]test[./]/.test(source);
  assert.ok(sources.includes(entry));
  assert.deepEqual(
    sources.filter(source => !isProduct(source)),
    [],
  );
}

test('the web bundle holds only the product', async () => {
  const { output } = await build({
    configFile: inRoot('app/vite.config.mjs'),
    logLevel: 'error',
    build: { outDir: inRoot('.cache/web') },
  });
  assertOnlyProduct(
    ourFilesAmong(output.flatMap(chunk => chunk.moduleIds ?? [])),
    'app/web/main.ts',
  );
});

test('the built server holds only the product', () => {
  const sources = readdirSync(inRoot('server/dist'))
    .filter(name => name.endsWith('.map'))
    .flatMap(name => readJson(inRoot('server/dist', name)).sources)
    .map(source => inRoot('server/dist', source))
    .filter(existsSync);
  assertOnlyProduct(ourFilesAmong(sources), 'server/src/main.ts');
});

describe('phone builds', { concurrency: true }, () => {
  for (const platform of ['ios', 'android']) {
    test(`the ${platform} release bundle holds only the product, and Hermes compiles it`, async () => {
      const file = await bundle(platform);
      const sources = ourFilesAmong(readJson(`${file}.map`).sources);
      assertOnlyProduct(sources, 'app/phone/main.ts');
      assert.deepEqual(
        sources.filter(source => /[./]web[./]/.test(source)),
        [],
      );
      assert.ok(readFileSync(file, 'utf8').includes(`"${SERVER_URL}"`));

      // Optimising takes most of the time, and refuses nothing more.
      await run(hermesc, ['-O0', '-w', '-emit-binary', '-out', `${file}.hbc`, file]);
      assert.ok(statSync(`${file}.hbc`).size > 0);
    });
  }

  test('a build with no server address stops, and says so', () =>
    assert.rejects(bundle('ios', ''), /CORKLOOM_SERVER_URL is not set/));

  test('every library with native code is linked on both platforms', async () => {
    const { dependencies, project } = JSON.parse(
      (await run(process.execPath, [cli, 'config'])).stdout,
    );
    const hasNativeCode = folder =>
      existsSync(path.join(folder, 'android')) &&
      readdirSync(folder).some(name => name.endsWith('.podspec'));
    // The lock file also has libraries that only another library asks for, which are never linked.
    const native = Object.keys(readJson(inRoot('package-lock.json')).packages)
      .filter(folder => hasNativeCode(inRoot(folder)))
      .map(folder => folder.split('node_modules/').at(-1));
    const linked = Object.values(dependencies).filter(
      ({ platforms }) => platforms.ios && platforms.android,
    );
    assert.deepEqual(linked.map(({ name }) => name).sort(), native.sort());
    assert.equal(project.android.applicationId, 'com.corkloom.app');
  });
});
