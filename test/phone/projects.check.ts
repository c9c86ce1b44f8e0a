import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { parse } from '@bacons/xcode/json';

import { inRoot, read } from './tools';

const matches = (file, pattern) =>
  [...read(file).matchAll(pattern)].map(match => match[1]).sort();

test('Gradle’s paths reach the hoisted node_modules', () => {
  for (const file of ['settings.gradle', 'app/build.gradle']) {
    const script = inRoot('App/android', file);
    const paths = matches(script, /["']([./]+node_modules[^"']*)/g);
    assert.notEqual(paths.length, 0);
    assert.deepEqual(
      paths.filter(to => !existsSync(path.join(path.dirname(script), to))),
      [],
    );
  }
});

test('the Xcode project’s files exist, and it compiles every source file', () => {
  const { objects } = parse(read('App/ios/Unbolt.xcodeproj/project.pbxproj'));
  const all = Object.values(objects);
  const missing = all
    .filter(object => object.path?.startsWith('Unbolt/'))
    .filter(file => !existsSync(inRoot('App/ios', file.path)));
  assert.deepEqual(missing, []);

  const compiled = all
    .filter(object => object.isa === 'PBXSourcesBuildPhase')
    .flatMap(phase => phase.files)
    .map(id => path.basename(objects[objects[id].fileRef].path));
  const written = readdirSync(inRoot('App/ios/Unbolt')).filter(file =>
    /\.(swift|mm?)$/.test(file),
  );
  assert.deepEqual(compiled.sort(), written.sort());
});

test('each iOS permission has its usage text in English and Russian', () => {
  const texts = matches(
    'App/ios/Unbolt/Info.plist',
    /<key>NS(\w+)UsageDescription<\/key>\s*<string>[^<]/g,
  );
  const [handlers] = matches('App/ios/Podfile', /setup_permissions\(([^)]+)/g);
  assert.deepEqual(
    handlers.match(/\w+/g).filter(handler => !texts.includes(handler)),
    [],
  );
  for (const language of ['en', 'ru']) {
    const file = `App/ios/Unbolt/${language}.lproj/InfoPlist.strings`;
    assert.deepEqual(
      matches(file, /"NS(\w+)UsageDescription" = ".+";/g),
      texts,
    );
  }
});
