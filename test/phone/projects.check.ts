import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { parse } from '@bacons/xcode/json';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

import { mayCarryPasswords } from '../../App/app/features/auth/serverAddress';
import { inRoot, read } from './tools';

const matches = (file, pattern) =>
  [...read(file).matchAll(pattern)].map(match => match[1]).sort();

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

const { objects, rootObject } = parse(
  read('App/ios/Unbolt.xcodeproj/project.pbxproj'),
);
const [app, widget] = objects[rootObject].targets.map(id => objects[id]);
const phasesOf = target => target.buildPhases.map(id => objects[id]);
const pathsIn = phase =>
  phase.files.map(id => objects[objects[id].fileRef].path);
const settingsOf = target =>
  objects[target.buildConfigurationList].buildConfigurations.map(
    id => objects[id].buildSettings,
  );
const readPlist = file => plist.parse(read(`App/ios/${file}`));
const SNAPSHOT = 'UnboltWidget/WidgetSnapshot.swift';

test('the Xcode project’s files exist, and each target compiles its sources', () => {
  const missing = Object.values(objects)
    .filter(object => /^Unbolt\w*\//.test(object.path))
    .filter(file => !existsSync(inRoot('App/ios', file.path)));
  assert.deepEqual(missing, []);
  const named = JSON.stringify(objects).match(/\b[\dA-F]{24}\b/g);
  assert.deepEqual(
    named.filter(id => !objects[id]),
    [],
  );

  for (const target of [app, widget]) {
    const compiled = phasesOf(target)
      .filter(phase => phase.isa === 'PBXSourcesBuildPhase')
      .flatMap(pathsIn);
    const written = readdirSync(inRoot('App/ios', target.name))
      .filter(file => /\.(swift|mm?)$/.test(file))
      .map(file => `${target.name}/${file}`);
    assert.deepEqual(new Set(compiled), new Set([...written, SNAPSHOT]));
  }
});

test('the iOS app builds and embeds its widget, and they share a group', () => {
  assert.deepEqual(
    app.dependencies.map(id => objects[objects[id].target]),
    [widget],
  );
  const PLUG_INS = 13;
  const phases = phasesOf(app);
  const embedding = phases.findIndex(
    each => each.dstSubfolderSpec === PLUG_INS,
  );
  assert.deepEqual(pathsIn(phases[embedding]), [
    objects[widget.productReference].path,
  ]);
  // After the script phases, Xcode would find a cycle.
  assert.equal(phases[embedding - 1].isa, 'PBXResourcesBuildPhase');

  const groups = matches(`App/ios/${SNAPSHOT}`, /"(group\.[\w.]+)"/g);
  for (const [index, own] of settingsOf(widget).entries()) {
    const host = settingsOf(app)[index];
    assert.equal(
      own.PRODUCT_BUNDLE_IDENTIFIER,
      `${host.PRODUCT_BUNDLE_IDENTIFIER}.widget`,
    );
    assert.deepEqual(readPlist(own.INFOPLIST_FILE).NSExtension, {
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
    for (const { CODE_SIGN_ENTITLEMENTS: file } of [own, host]) {
      assert.deepEqual(
        readPlist(file)['com.apple.security.application-groups'],
        groups,
      );
    }
  }
});

test('Swift reads the fields that the app writes into a snapshot', () => {
  assert.deepEqual(
    matches(`App/ios/${SNAPSHOT}`, /(?:let|var) (\w+):/g),
    matches('App/app/device/Widget.ts', /^ +(\w+)\??:/gm),
  );
});

test('iOS may wake the app for background fetch', () => {
  const info = readPlist('Unbolt/Info.plist');
  assert(info.UIBackgroundModes.includes('fetch'));
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.transistorsoft.fetch',
  ]);
});

const ANDROID = 'App/android/app/src/main';
const readXml = file =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(read(`${ANDROID}/${file}.xml`), true);

test('Android has the widget’s receiver under the name that the app draws to', () => {
  const [name] = matches(
    'App/native/androidWidget.tsx',
    /widgetName = '(\w+)'/g,
  );
  const { receiver } = readXml('AndroidManifest').manifest.application;
  assert.equal(receiver.name, `.${name}`);
  assert.match(
    read(`${ANDROID}/java/app/unbolt/${name}.kt`),
    new RegExp(`class ${name} : RNWidgetProvider`),
  );
  assert.equal(
    receiver['intent-filter'].action[0].name,
    'android.appwidget.action.APPWIDGET_UPDATE',
  );

  const provider = readXml(receiver['meta-data'].resource.replace('@', 'res/'));
  for (const folder of ['values', 'values-ru']) {
    const { string: texts } = readXml(`res/${folder}/strings`).resources;
    for (const used of [
      receiver.label,
      provider['appwidget-provider'].description,
    ]) {
      assert(
        texts.some(text => used === `@string/${text.name}`),
        `${folder} lacks ${used}`,
      );
    }
  }
});

test('Android has the permission and the small icon for notifications', () => {
  const permissions = readXml('AndroidManifest').manifest['uses-permission'];
  assert(permissions.some(({ name }) => name.endsWith('.POST_NOTIFICATIONS')));
  const [icon] = matches('App/native/notifier.ts', /smallIcon: '(\w+)'/g);
  assert.equal(readXml(`res/drawable/${icon}`).vector.width, '24dp');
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

test('both apps and the widget take their version from one file', () => {
  const keys = matches('App/version.xcconfig', /^(\w+) = [\d.]+$/gm);
  assert.deepEqual(keys, ['CURRENT_PROJECT_VERSION', 'MARKETING_VERSION']);
  assert.deepEqual(
    matches('App/android/app/build.gradle', /appVersion.getProperty\("(\w+)/g),
    keys,
  );
  const { buildConfigurations } =
    objects[objects[rootObject].buildConfigurationList];
  for (const id of buildConfigurations) {
    const base = objects[objects[id].baseConfigurationReference];
    assert.match(read(`App/ios/${base.path}`), /"\.\.\/version.xcconfig"/);
  }
  assert.doesNotMatch(JSON.stringify(objects), new RegExp(keys.join('|')));
});

test('iOS launches into a scene whose delegate exists', () => {
  const [name] = matches(
    'App/ios/Unbolt/Info.plist',
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
  );
  assert.match(
    read(`App/ios/Unbolt/${name}.swift`),
    new RegExp(`class ${name}:`),
  );
});

test('both systems allow http wherever sign-in does', () => {
  const { application } = readXml('AndroidManifest').manifest;
  assert.equal(application.usesCleartextTraffic, 'true');

  const security = readPlist('Unbolt/Info.plist').NSAppTransportSecurity;
  assert(security.NSAllowsLocalNetworking);
  const domains = Object.keys(security.NSExceptionDomains);
  assert.deepEqual(domains, ['home.arpa', 'internal', 'lan', 'localhost']);
  assert(domains.every(domain => mayCarryPasswords(`http://yard.${domain}`)));
});

test('Android overrides the libraries that would expose the app’s data', () => {
  const { application } = readXml('AndroidManifest').manifest;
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

test('the scanner and text recognition ask for one version of ML Kit', () => {
  const versions = [
    'react-native-vision-camera-barcode-scanner/VisionCameraBarcodeScanner',
    '@react-native-ml-kit/text-recognition/RNMLKitTextRecognition',
  ].flatMap(pod =>
    matches(`node_modules/${pod}.podspec`, /GoogleMLKit\/\w+', '([\d.]+)/g),
  );
  assert.equal(new Set(versions).size, 1);
});

test('Firebase has the Gradle plugins and the linkage that it asks for', () => {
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
  assert.match(read('App/ios/Podfile'), /^\$RNFirebaseDisableSPM = true$/m);
  assert.match(read('App/ios/Podfile'), /^use_frameworks! .*:static$/m);
});
