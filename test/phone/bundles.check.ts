import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';

import { inRoot, read } from './files';
import {
  autolinked,
  bundleForPhone,
  bundleForWeb,
  compileWithHermes,
} from './tools';

function scratchFolder(context) {
  const folder = mkdtempSync(path.join(tmpdir(), 'unbolt-bundle-'));
  context.after(() => rmSync(folder, { recursive: true }));
  return folder;
}

function assertNoTooling(sources) {
  assert(sources.includes('App/app/App.tsx'), 'The bundle holds no app.');
  assert.deepEqual(
    sources.filter(source => /^(dev|test|bench)\//.test(source)),
    [],
  );
}

const packageOf = source =>
  /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [];

const hasNativeCode = {
  android: folder =>
    ['build.gradle', 'build.gradle.kts'].some(file =>
      existsSync(path.join(folder, 'android', file)),
    ),
  ios: folder =>
    [folder, path.join(folder, 'ios')]
      .filter(existsSync)
      .flatMap(place => readdirSync(place))
      .some(file => file.endsWith('.podspec')),
};

/** Those that the app declares, and those that reach the bundle through another library. */
function nativeLibraries(platform, sources) {
  const declared = JSON.parse(read('App/package.json')).dependencies;
  const names = new Set([
    ...Object.keys(declared),
    ...sources.flatMap(packageOf),
  ]);
  names.delete('react-native');
  return [...names].filter(name =>
    ['node_modules', 'App/node_modules'].some(modules =>
      hasNativeCode[platform](inRoot(modules, name)),
    ),
  );
}

describe('production bundles', { concurrency: true }, () => {
  for (const platform of ['android', 'ios']) {
    test(platform, async context => {
      const folder = scratchFolder(context);
      const { file, sources } = await bundleForPhone(platform, folder);

      await context.test('compiles with Hermes', () => compileWithHermes(file));
      await context.test('holds nothing from dev/ or test/', () =>
        assertNoTooling(sources),
      );
      await context.test('has every native library autolinked', async () => {
        const linked = await autolinked(platform);
        assert.deepEqual(
          nativeLibraries(platform, sources).filter(
            name => !linked.includes(name),
          ),
          [],
        );
      });
    });
  }

  test('web holds nothing from dev/ or test/', async context => {
    assertNoTooling(await bundleForWeb(scratchFolder(context)));
  });
});
