import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { inRoot, read, root } from './files';

async function run(program, args, env) {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd: inRoot('App'),
    env: { ...process.env, NODE_ENV: 'production', ...env },
    maxBuffer: Infinity,
  });
  return stdout;
}

const runScript = (script, args, env) =>
  run(process.execPath, [inRoot('node_modules', script), ...args], env);

const reactNative = (args, env) => runScript('react-native/cli.js', args, env);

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
export async function bundleForPhone(platform, folder, sharedFolder) {
  const file = path.join(folder, 'index.bundle');
  await reactNative(
    [
      'bundle',
      `--config=${inRoot('test/phone/metro.config.cjs')}`,
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      // A worker would load Babel all over again.
      '--max-workers=1',
      `--bundle-output=${file}`,
      `--sourcemap-output=${file}.map`,
      `--assets-dest=${folder}`,
    ],
    { SHARED_FOLDER: sharedFolder },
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

/** The native code that a build generates from the libraries' specs. Gives the files' names. */
export async function generateNativeCode(platform, folder) {
  const output = path.join(folder, 'generated');
  await runScript(
    'react-native/scripts/generate-codegen-artifacts.js',
    [
      `--path=${inRoot('App')}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${output}`,
      // Or React Native's own part is written into node_modules.
      '--forceOutputPath',
    ],
    // It leaves a temporary folder behind for each library.
    { TMPDIR: folder },
  );
  return readdirSync(output, { recursive: true });
}

let config;

export async function linkedLibraries() {
  config ??= reactNative(['config']);
  return JSON.parse(await config).dependencies;
}

/** What Gradle or CocoaPods is told to link, by React Native and by Expo. */
export async function autolinked(platform) {
  const { modules } = JSON.parse(
    await runScript('expo/bin/autolinking', [
      'resolve',
      '--json',
      `--platform=${platform === 'ios' ? 'apple' : platform}`,
    ]),
  );
  const linked = Object.values(await linkedLibraries())
    .filter(library => library.platforms[platform])
    .map(library => library.name);
  // React Native links `expo` only into a project that sets its modules up.
  return linked.includes('expo')
    ? [...linked, ...modules.map(({ packageName }) => packageName)]
    : linked;
}
