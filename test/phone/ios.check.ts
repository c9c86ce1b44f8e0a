import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { test } from 'node:test';

import { parse } from '@bacons/xcode/json';
import plist from 'plist';

import { mayCarryPasswords } from '../../App/app/features/auth/serverAddress';
import { APP_ID, APP_NAME, linkScheme, permissionsAsked } from './app';
import { assertHas, inRoot, matches, read, readPng } from './files';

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
const PODFILE = 'App/ios/Podfile';
const DELEGATE = 'App/ios/Unbolt/AppDelegate.swift';
const info = readPlist('Unbolt/Info.plist');

function readAsset(name) {
  const folder = `App/ios/Unbolt/Images.xcassets/${name}`;
  const { images = [], colors } = JSON.parse(read(`${folder}/Contents.json`));
  const pngOf = ({ filename }) => readPng(`${folder}/${filename}`);
  return {
    colors,
    images: images.map(each => ({ ...each, png: pngOf(each) })),
  };
}

test('iOS has the app’s own name and id', () => {
  assert.equal(info.CFBundleDisplayName, APP_NAME);
  for (const settings of settingsOf(app)) {
    assert.equal(settings.PRODUCT_NAME, APP_NAME);
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, APP_ID);
  }
  assertHas(DELEGATE, `withModuleName: "${APP_NAME}"`);
});

test('iOS has an opaque icon at every size', () => {
  const [{ ASSETCATALOG_COMPILER_APPICON_NAME: name }] = settingsOf(app);
  const { images } = readAsset(`${name}.appiconset`);
  const slotsOf = device =>
    images
      .filter(({ idiom }) => idiom === device)
      .map(({ size, scale }) => `${parseFloat(size)}@${scale}`)
      .join(' ');
  assert.equal(
    slotsOf('iphone'),
    '20@2x 20@3x 29@2x 29@3x 40@2x 40@3x 60@2x 60@3x',
  );
  assert.equal(slotsOf('ipad'), '20@2x 29@2x 40@2x 76@2x 83.5@2x');
  assert.equal(slotsOf('ios-marketing'), '1024@1x');
  for (const { size, scale, png } of images) {
    const side = parseFloat(size) * parseFloat(scale);
    assert.deepEqual(png, { size: `${side}x${side}`, hasAlpha: false });
  }
});

test('iOS launches on the mark, with a colour for light and for dark', () => {
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  assert.equal(readAsset(`${UIColorName}.colorset`).colors.length, 2);
  assert.deepEqual(
    readAsset(`${UIImageName}.imageset`).images.map(({ png }) => png.size),
    ['192x192', '288x288'],
  );
});

test('iOS launches into a scene whose delegate passes on the app’s links', () => {
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, [linkScheme]);
  const { UISceneConfigurations } = info.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [, name] = scene.UISceneDelegateClassName.split('.');
  assertHas(
    `App/ios/Unbolt/${name}.swift`,
    `class ${name}: ExpoAppSceneDelegate`,
    'connectionOptions.urlContexts',
  );
});

test('iOS and its widget take their version from the shared file', () => {
  const keys = matches('App/version.xcconfig', /^(\w+) = [\d.]+$/gm);
  assert.deepEqual(keys, ['CURRENT_PROJECT_VERSION', 'MARKETING_VERSION']);
  const { buildConfigurations } =
    objects[objects[rootObject].buildConfigurationList];
  for (const id of buildConfigurations) {
    const base = objects[objects[id].baseConfigurationReference];
    assertHas(`App/ios/${base.path}`, '#include "../version.xcconfig"');
  }
  assert.doesNotMatch(JSON.stringify(objects), new RegExp(keys.join('|')));
  for (const own of [info, readPlist('UnboltWidget/Info.plist')]) {
    assert.deepEqual(
      [own.CFBundleVersion, own.CFBundleShortVersionString],
      keys.map(key => `$(${key})`),
    );
  }
});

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

test('the iOS app carries its pictures, translations and privacy manifest', () => {
  const { files } = phasesOf(app).find(
    phase => phase.isa === 'PBXResourcesBuildPhase',
  );
  const carried = files
    .map(id => objects[objects[id].fileRef])
    .flatMap(file => file.children?.map(id => objects[id]) ?? file)
    .map(file => file.path.replace('Unbolt/', ''));
  assert.deepEqual(carried.sort(), [
    'Images.xcassets',
    'PrivacyInfo.xcprivacy',
    'en.lproj/InfoPlist.strings',
    'ru.lproj/InfoPlist.strings',
  ]);
});

test('each iOS permission has its handler, and its text in English and Russian', () => {
  const [list] = matches(PODFILE, /setup_permissions\(([^)]+)/g);
  const handlers = list.match(/\w+/g);
  assert.deepEqual(
    handlers.map(name => name.replace(/\B[A-Z]/g, '_$&').toUpperCase()),
    permissionsAsked('IOS'),
  );

  const texts = matches(
    'App/ios/Unbolt/Info.plist',
    /<key>NS(\w+)UsageDescription<\/key>\s*<string>[^<]/g,
  );
  // The system asks for the last two itself.
  assert.deepEqual(
    texts,
    [...handlers, 'LocalNetwork', 'PhotoLibraryAdd'].sort(),
  );
  for (const [language, letter] of [
    ['en', '[a-z]'],
    ['ru', '[а-я]'],
  ]) {
    const file = `App/ios/Unbolt/${language}.lproj/InfoPlist.strings`;
    const line = new RegExp(
      `"NS(\\w+)UsageDescription" = ".+${letter}.*";`,
      'g',
    );
    assert.deepEqual(matches(file, line), texts);
  }
});

test('iOS may wake the app for background fetch, and for nothing else', () => {
  assert.deepEqual(info.UIBackgroundModes, ['fetch']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.transistorsoft.fetch',
  ]);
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

test('iOS allows http wherever sign-in does', () => {
  const security = info.NSAppTransportSecurity;
  assert(security.NSAllowsLocalNetworking);
  const domains = Object.keys(security.NSExceptionDomains);
  assert.deepEqual(domains, ['home.arpa', 'internal', 'lan', 'localhost']);
  assert(domains.every(domain => mayCarryPasswords(`http://yard.${domain}`)));
});

test('iOS sets up Expo’s modules, on a system that they run on', () => {
  assertHas(PODFILE, 'use_expo_modules!');
  assertHas(DELEGATE, ': ExpoAppDelegate', 'ExpoReactNativeFactory(');
  for (const script of matches(PODFILE, /^node_require\('(.+)'\)/gm)) {
    assert(existsSync(inRoot('node_modules', script)), script);
  }

  const [least] = matches('node_modules/expo/Expo.podspec', /:ios => '(.+)'/g);
  assertHas(PODFILE, `platform :ios, '${least}'`);
  for (const settings of [objects[rootObject], app, widget].flatMap(
    settingsOf,
  )) {
    assert.equal(String(settings.IPHONEOS_DEPLOYMENT_TARGET), least);
  }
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

test('iOS is signed only by the builder’s team', () => {
  assertHas('App/ios/Project.xcconfig', '#include? "Signing.xcconfig"');
  assertHas('.gitignore', 'Signing.xcconfig');
  assert.doesNotMatch(
    JSON.stringify(objects),
    /DEVELOPMENT_TEAM|DevelopmentTeam|PROVISIONING_PROFILE/,
  );
});

test('iOS links Firebase as it asks, and builds and starts without its file', () => {
  assertHas(
    PODFILE,
    '\n$RNFirebaseDisableSPM = true',
    '\nuse_frameworks! :linkage => :static',
  );
  const [copying, ...others] = Object.values(objects).filter(object =>
    JSON.stringify(object).includes('GoogleService-Info'),
  );
  assert.match(copying.shellScript, /if \[ -f "\$FROM" \]/);
  assert.deepEqual(others, []);
  assert.match(
    read(DELEGATE),
    /"GoogleService-Info".* != nil \{\s+FirebaseApp.configure\(\)/,
  );
  assertHas('.gitignore', 'GoogleService-Info.plist');
});
