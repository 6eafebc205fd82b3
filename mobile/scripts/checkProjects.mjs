// Reads the Android and iOS projects as text, for faults that would show only on a phone.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import { APP_LINK_PATHS, URL_SCHEME } from '../../rules/links.js';

const MOBILE = path.join(import.meta.dirname, '..');
const read = (file) => readFileSync(path.join(MOBILE, file), 'utf8');

const { name, displayName } = JSON.parse(read('app.json'));
const IOS = `ios/${name}`;
const PBXPROJ = `ios/${name}.xcodeproj/project.pbxproj`;
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

// What the server keeps about a person, in Apple's words. docs/phone.md says what each one is.
const COLLECTED = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'UserID',
  'CoarseLocation',
  'PreciseLocation',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
];

const readPlist = (file) => plist.parse(read(`${IOS}/${file}`));

function expectIn(file, ...texts) {
  for (const text of texts) assert(read(file).includes(text), `${file} lacks ${text}`);
}

/** A file is built only if it has a build entry and a place in the phase's list. */
const expectBuilt = (file, phase) =>
  expectIn(PBXPROJ, `/* ${file} in ${phase} */ = {`, `/* ${file} in ${phase} */,`);

// Gradle and Xcode cannot import app.json or list a folder, so they hold copies that could drift.
function checkCopies() {
  const fonts = readdirSync(path.join(MOBILE, 'assets/fonts')).map((font) => `>fonts/${font}<`);
  expectIn('android/app/src/main/res/values/strings.xml', `>${displayName}<`);
  expectIn('android/app/src/main/java/com/sportsteambooking/MainActivity.kt', `"${name}"`);
  expectIn(`${IOS}/Info.plist`, `>${displayName}<`, ...fonts);
  expectIn(`${IOS}/AppDelegate.swift`, `"${name}"`);
  for (const file of ['android/settings.gradle', 'android/build.gradle', 'ios/Podfile']) {
    for (const [target] of read(file).matchAll(/(\.\.\/)+node_modules\/[^'"]+/g)) {
      assert(
        existsSync(path.join(MOBILE, file, '..', target)),
        `${file} names a missing ${target}`,
      );
    }
  }
  return 'names, fonts and paths agree';
}

function checkXcode27() {
  const { UISceneConfigurations: roles } = readPlist('Info.plist').UIApplicationSceneManifest ?? {};
  assert.equal(
    roles?.UIWindowSceneSessionRoleApplication?.[0].UISceneDelegateClassName,
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
    'Info.plist names no scene delegate, so the app would stop at launch.',
  );
  expectIn(`${IOS}/SceneDelegate.swift`, 'class SceneDelegate', 'UIWindow(windowScene:');
  for (const file of readdirSync(path.join(MOBILE, IOS))) {
    if (file.endsWith('.swift')) expectBuilt(file, 'Sources');
  }
  expectIn(
    'ios/Podfile',
    'installer.pods_project.targets',
    "['IPHONEOS_DEPLOYMENT_TARGET'] = min_ios_version_supported",
  );
  expectIn(
    '../node_modules/@react-native-community/cli-platform-apple/build/commands/runCommand/runOnSimulator.js',
    'DeviceHub.app',
  );
  return 'a scene delegate, raised pods, and a CLI that knows Device Hub';
}

function checkLinks() {
  expectIn(MANIFEST, `android:scheme="${URL_SCHEME}"`, 'autoVerify="true"', 'host="${linkHost}"');
  const prefixes = [...read(MANIFEST).matchAll(/pathPrefix="(.*?)"/g)].map(([, prefix]) => prefix);
  assert.deepEqual(prefixes, APP_LINK_PATHS);
  expectIn('android/app/build.gradle', '"linkHost", buildSetting("LINK_HOST")');

  assert.deepEqual(readPlist('Info.plist').CFBundleURLTypes[0].CFBundleURLSchemes, [URL_SCHEME]);
  assert.deepEqual(readPlist(`${name}.entitlements`)['com.apple.developer.associated-domains'], [
    'applinks:$(LINK_HOST)',
  ]);
  expectIn(PBXPROJ, `CODE_SIGN_ENTITLEMENTS = ${name}/${name}.entitlements;`);
  expectIn('ios/Podfile', "attributes['LINK_HOST']");
  expectIn(
    `${IOS}/SceneDelegate.swift`,
    'launchOptions[.url]',
    'openURLContexts',
    'continue userActivity',
  );
  return `${URL_SCHEME}://, ${APP_LINK_PATHS.join(' and ')} on both platforms`;
}

function checkBackground() {
  const info = readPlist('Info.plist');
  assert.deepEqual(info.UIBackgroundModes, ['fetch']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, ['com.transistorsoft.fetch']);
  expectIn(`${IOS}/AppDelegate.swift`, 'if self.window == nil { self.start(');
  expectIn('index.js', 'handleBackground();');

  // Both pins must stay within the range that the npm package asks for.
  const library = '../node_modules/react-native-background-fetch';
  const [, pin, minor] = read('android/build.gradle').match(
    /backgroundFetchVersion = "((\d+\.\d+)\.\d+)"/,
  );
  expectIn('ios/Podfile', `pod 'TSBackgroundFetch', '${pin}'`);
  expectIn(`${library}/android/build.gradle`, `'backgroundFetchVersion', '${minor}.+'`);
  expectIn(`${library}/RNBackgroundFetch.podspec`, `'TSBackgroundFetch', '~> ${minor}.0'`);
  return `fetch declared, and its native library pinned to ${pin}`;
}

function checkPrivacy() {
  const { NSPrivacyCollectedDataTypes: declared } = readPlist('PrivacyInfo.xcprivacy');
  assert.deepEqual(
    declared.map((entry) => entry.NSPrivacyCollectedDataType),
    COLLECTED.map((kind) => `NSPrivacyCollectedDataType${kind}`),
  );
  expectBuilt('PrivacyInfo.xcprivacy', 'Resources');
  expectIn('ios/Podfile', "setup_permissions(['Camera'])");
  assert(readPlist('Info.plist').NSCameraUsageDescription, 'Info.plist lacks the camera’s text.');
  expectIn(MANIFEST, 'WRITE_EXTERNAL_STORAGE" tools:node="remove"');
  return `${declared.length} kinds of data declared, and the permissions set`;
}

export const projectChecks = [
  ['projects', checkCopies],
  ['Xcode 27', checkXcode27],
  ['links', checkLinks],
  ['background', checkBackground],
  ['privacy', checkPrivacy],
];
