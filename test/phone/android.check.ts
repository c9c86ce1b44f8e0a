import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { XMLParser } from 'fast-xml-parser';

import { dark, light } from '../../App/app/palette';
import { APP_ID, APP_NAME, linkScheme, permissionsAsked } from './app';
import { assertHas, inRoot, matches, read, readPng } from './files';

const ANDROID = 'App/android/app/src/main';
const KOTLIN = `${ANDROID}/java/app/unbolt`;
const GRADLE = 'App/android/app/build.gradle';
const readXml = file =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(read(`${ANDROID}/${file}.xml`), true);
const { manifest } = readXml('AndroidManifest');
const { application } = manifest;
const { activity } = application;

const named = (name, list) => [list].flat().find(each => each.name === name);

/** What `@string/app_name` or the like stands for. */
function resource(reference, folder = 'values') {
  const [type, name] = reference.slice(1).split('/');
  return type === 'drawable' || type === 'xml'
    ? readXml(`res/${type}/${name}`)
    : named(name, readXml(`res/${folder}/${type}s`).resources[type]);
}

test('Android has the app’s own name and id', () => {
  assert.equal(resource(application.label)['#text'], APP_NAME);
  assert.deepEqual(matches(GRADLE, /(?:namespace|applicationId) "(.+)"/g), [
    APP_ID,
    APP_ID,
  ]);
  for (const { name } of [application, activity]) {
    assertHas(`${KOTLIN}/${name.slice(1)}.kt`, `package ${APP_ID}\n`);
  }
  assertHas(
    `${KOTLIN}/MainActivity.kt`,
    `getMainComponentName(): String = "${APP_NAME}"`,
  );
});

test('Android has its icon at every density, and an adaptive one', () => {
  const icon = path.basename(application.icon);
  const sides = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
  for (const [density, side] of Object.entries(sides)) {
    const file = `${ANDROID}/res/mipmap-${density}/${icon}.png`;
    assert.equal(readPng(file).size, `${side}x${side}`);
  }
  const layers = readXml(`res/mipmap-anydpi-v26/${icon}`)['adaptive-icon'];
  for (const layer of ['background', 'foreground', 'monochrome']) {
    assert(resource(layers[layer].drawable), layer);
  }
});

test('Android launches on the mark and the page’s colour, then drops the mark', () => {
  const { item, parent } = resource(activity.theme);
  const picture = resource(named('android:windowBackground', item)['#text']);
  const [ground, ...mark] = picture['layer-list'].item;
  assert.equal(resource(ground.drawable)['#text'], light.page);
  assert.equal(resource(ground.drawable, 'values-night')['#text'], dark.page);
  assert(resource(mark.at(-1).drawable).vector);
  assert.equal(application.theme, `@style/${parent}`);
  assertHas(`${KOTLIN}/MainActivity.kt`, `setTheme(R.style.${parent})`);
});

test('Android hands the app’s links to the running activity', () => {
  const filter = activity['intent-filter'].find(({ data }) => data);
  assert.equal(filter.data.scheme, linkScheme);
  assert.equal(filter.action.name, 'android.intent.action.VIEW');
  for (const category of ['DEFAULT', 'BROWSABLE']) {
    assert(named(`android.intent.category.${category}`, filter.category));
  }
  assert.equal(activity.launchMode, 'singleTask');
  assert.equal(activity.exported, 'true');
});

test('Android takes its version from the shared file', () => {
  assert.deepEqual(
    matches(GRADLE, /appVersion.getProperty\("(\w+)/g),
    matches('App/version.xcconfig', /^(\w+) = [\d.]+$/gm),
  );
  assertHas(GRADLE, 'versionCode appVersion', 'versionName appVersion');
});

test('Android declares each permission that the code asks for, and requires no hardware', () => {
  const declared = manifest['uses-permission']
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name.replace('android.permission.', ''));
  const needed = [
    ...permissionsAsked('ANDROID'),
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ];
  assert.deepEqual(
    needed.filter(name => !declared.includes(name)),
    [],
  );
  assert(manifest['uses-feature'].every(each => each.required === 'false'));
});

test('Android draws edge to edge, and reports the keyboard', () => {
  assertHas('App/android/gradle.properties', 'edgeToEdgeEnabled=true');
  assert.equal(activity.windowSoftInputMode, 'adjustResize');
});

test('Android has the widget’s receiver under the name that the app draws to', () => {
  const [name] = matches(
    'App/native/androidWidget.tsx',
    /widgetName = '(\w+)'/g,
  );
  const { receiver } = application;
  assert.equal(receiver.name, `.${name}`);
  assertHas(`${KOTLIN}/${name}.kt`, `class ${name} : RNWidgetProvider`);
  assert.equal(
    receiver['intent-filter'].action[0].name,
    'android.appwidget.action.APPWIDGET_UPDATE',
  );

  const provider = resource(receiver['meta-data'].resource);
  const { description } = provider['appwidget-provider'];
  for (const folder of ['values', 'values-ru']) {
    for (const text of [receiver.label, description]) {
      assert(resource(text, folder), `${folder} lacks ${text}`);
    }
  }
});

test('Android has the small icon for notifications', () => {
  const [icon] = matches('App/native/notifier.ts', /smallIcon: '(\w+)'/g);
  assert.equal(resource(`@drawable/${icon}`).vector.width, '24dp');
});

test('Android allows http, which sign-in keeps to the local network', () => {
  assert.equal(application.usesCleartextTraffic, 'true');
});

test('Android overrides the libraries that would expose the app’s data', () => {
  assert.equal(application.allowBackup, 'false');
  assert.match(application.replace, /android:allowBackup/);

  const { name, authorities, exported, replace } = application.provider;
  const library = 'node_modules/react-native-android-widget/android/src/main';
  assert(
    existsSync(inRoot(library, 'java', `${name.replaceAll('.', '/')}.java`)),
  );
  assert(read(`${library}/AndroidManifestNew.xml`).includes(authorities));
  assert.deepEqual([exported, replace], ['false', 'android:exported']);
});

test('Gradle’s paths reach the hoisted node_modules', () => {
  for (const file of ['settings.gradle', 'build.gradle', 'app/build.gradle']) {
    const script = inRoot('App/android', file);
    const paths = matches(script, /["']([./]+node_modules[^"']*)/g);
    assert.notEqual(paths.length, 0);
    assert.deepEqual(
      paths.filter(to => !existsSync(path.join(path.dirname(script), to))),
      [],
    );
  }
});

test('Android sets up Expo’s modules, and the libraries that ask for it', () => {
  assertHas(
    'App/android/settings.gradle',
    'id("expo-autolinking-settings")',
    'expoAutolinking.useExpoModules()',
  );
  assertHas('App/android/build.gradle', 'apply plugin: "expo-root-project"');
  assertHas(
    'App/android/gradle.properties',
    'newArchEnabled=true',
    'hermesEnabled=true',
  );
  assertHas(
    `${KOTLIN}/MainApplication.kt`,
    'ExpoReactHostFactory.getDefaultReactHost(',
    'ApplicationLifecycleDispatcher.onApplicationCreate(this)',
    'OrientationActivityLifecycle.getInstance()',
  );
  assertHas(
    `${KOTLIN}/MainActivity.kt`,
    'ReactActivityDelegateWrapper(',
    'RNScreensFragmentFactory()',
  );
});

test('an Android release is signed only with the builder’s key, as documented', () => {
  assert.deepEqual(matches(GRADLE, /signingConfig\b\W*(.+)/g), [
    'signingConfigs.findByName("release")',
  ]);
  assert.deepEqual(
    matches(GRADLE, /(?:store|key)[A-Z]\w+ .*?(?:"(\w+)"\)+)?$/gm),
    matches('docs/phone.md', /^(UNBOLT_\w+)=/gm),
  );
  assertHas('.gitignore', '*.keystore', '*.jks');
});

test('Android has the Firebase plugins that the library asks for, and builds without its file', () => {
  const { android } = JSON.parse(
    read('node_modules/@react-native-firebase/app/package.json'),
  ).sdkVersions;
  assert.deepEqual(
    matches('App/android/build.gradle', /"com\.google\.\w+:([^"]+)/g),
    [
      `firebase-crashlytics-gradle:${android.firebaseCrashlyticsGradle}`,
      `google-services:${android.gmsGoogleServicesGradle}`,
    ],
  );
  const [before, withFile, after] = read(GRADLE).split(
    /if \(file\("google-services.json"\).exists\(\)\) \{([^}]+)\}/,
  );
  assert.match(withFile, /gms.google-services[^]+firebase.crashlytics/);
  assert.doesNotMatch(before + after, /com\.google/);
  assertHas('.gitignore', 'google-services.json');
});
