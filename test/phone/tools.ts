import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const root = path.join(import.meta.dirname, '../..');
export const inRoot = (...parts) => path.join(root, ...parts);
export const read = file => readFileSync(path.resolve(root, file), 'utf8');

async function run(program, args) {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd: inRoot('App'),
    env: { ...process.env, NODE_ENV: 'production' },
    maxBuffer: Infinity,
  });
  return stdout;
}

const runScript = (script, args) =>
  run(process.execPath, [inRoot('node_modules', script), ...args]);

const reactNative = (...args) => runScript('react-native/cli.js', args);

/** Every file that went into a folder's bundles, by its path from the repository's root. */
const sourcesIn = folder =>
  readdirSync(folder, { recursive: true })
    .filter(file => file.endsWith('.map'))
    .map(file => path.join(folder, file))
    .flatMap(map =>
      JSON.parse(read(map)).sources.map(source =>
        path
          .relative(root, path.resolve(path.dirname(map), source))
          .replaceAll(path.sep, '/'),
      ),
    );

/** As a release build does it, which leaves minifying to Hermes. */
export async function bundleForPhone(platform, folder) {
  const file = path.join(folder, 'index.bundle');
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // The platforms run side by side, and a worker would load Babel all over again.
    '--max-workers=1',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    `--assets-dest=${folder}`,
  );
  return { file, sources: sourcesIn(folder) };
}

export async function bundleForWeb(folder) {
  await runScript('vite/bin/vite.js', [
    'build',
    '--config=web/vite.config.mts',
    '--sourcemap',
    `--outDir=${folder}`,
  ]);
  return sourcesIn(folder);
}

export function compileWithHermes(file) {
  const system = { darwin: 'osx', win32: 'win64' }[process.platform];
  const folder = `hermes-compiler/hermesc/${system ?? 'linux64'}-bin`;
  return run(inRoot('node_modules', folder, 'hermesc'), [
    // Optimising takes five times as long, and the bytecode is thrown away.
    '-O0',
    '-w',
    '-emit-binary',
    `-out=${file}.hbc`,
    file,
  ]);
}

/** What Gradle or CocoaPods is told to link, by React Native and by Expo. */
export async function autolinked(platform) {
  const { dependencies } = JSON.parse(await reactNative('config'));
  const { modules } = JSON.parse(
    await runScript('expo/bin/autolinking', [
      'resolve',
      '--json',
      `--platform=${platform === 'ios' ? 'apple' : platform}`,
    ]),
  );
  const linked = Object.values(dependencies)
    .filter(library => library.platforms[platform])
    .map(library => library.name);
  // React Native links `expo` only into a project that sets its modules up.
  return linked.includes('expo')
    ? [...linked, ...modules.map(({ packageName }) => packageName)]
    : linked;
}
