import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { inRoot, matches, read } from './files';
import {
  autolinked,
  bundleForPhone,
  bundleForWeb,
  compileWithHermes,
  generateNativeCode,
  linkedLibraries,
} from './tools';

const scratch = mkdtempSync(path.join(tmpdir(), 'unbolt-bundles-'));
const newFolder = name => mkdtempSync(path.join(scratch, name));
after(() => rmSync(scratch, { recursive: true }));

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

// Lint keeps these out of our own code, and this out of the libraries'.
const HERMES_LACKS =
  /\.toSorted\(|\b(Object|Map)\.groupBy|Array\.fromAsync|\bIterator\.from|FinalizationRegistry|Intl\.(DisplayNames|DurationFormat|Segmenter|supportedValuesOf)/g;

const [librariesTable] = matches('docs/phone.md', /^## Libraries\n([^#]+)/gm);
const documented = librariesTable.match(/(?<=^\|[^|]*[ |]`)[^`]+/gm);

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle`, async context => {
    const folder = newFolder(platform);
    const { file, sources } = await bundleForPhone(platform, folder, scratch);

    await context.test('compiles with Hermes', () => compileWithHermes(file));
    await context.test('calls nothing that Hermes lacks', () =>
      assert.equal(read(file).match(HERMES_LACKS), null),
    );
    await context.test('holds nothing from dev/ or test/', () =>
      assertNoTooling(sources),
    );
    await context.test('holds every library that the docs give a job', () => {
      const bundled = sources.flatMap(packageOf);
      assert.deepEqual(
        documented.filter(name => !bundled.includes(name)),
        [],
      );
    });
    await context.test('has every native library autolinked', async () => {
      const linked = await autolinked(platform);
      assert.deepEqual(
        nativeLibraries(platform, sources).filter(
          name => !linked.includes(name),
        ),
        [],
      );
      assert(linked.includes('copied-files'));
    });
  });

  test(`codegen writes each library’s ${platform} code`, async () => {
    const files = await generateNativeCode(platform, newFolder('codegen'));
    const specs = Object.values(await linkedLibraries())
      .filter(library => library.platforms[platform])
      .map(({ root }) => JSON.parse(read(`${root}/package.json`)).codegenConfig)
      .filter(spec => spec && !spec.includesGeneratedCode);
    assert.notEqual(specs.length, 0);
    assert.deepEqual(
      specs.filter(({ name }) => !files.some(file => file.includes(name))),
      [],
    );
  });
}

test('Crashlytics uploads symbols only where there is a Firebase project', async () => {
  const crashlytics = (await linkedLibraries())[
    '@react-native-firebase/crashlytics'
  ];
  assert.equal(
    crashlytics.platforms.ios.scriptPhases.length > 0,
    existsSync(inRoot('App/ios/GoogleService-Info.plist')),
  );
});

test('the web bundle holds nothing from dev/ or test/', async () => {
  assertNoTooling(await bundleForWeb(newFolder('web')));
});
