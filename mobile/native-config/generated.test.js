// The iOS and Android projects as `expo prebuild` writes them, which needs neither SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { appLinkPrefixes } from '#rules/app-links.js';
import { requireReleaseAddress } from './release-address.js';

const mobile = join(import.meta.dirname, '..');
const modules = join(mobile, 'node_modules');
const plist = createRequire(join(modules, 'expo/'))('@expo/plist').default;

const scratch = await mkdtemp(join(tmpdir(), 'goodword-prebuild-'));
after(() => rm(scratch, { recursive: true }));
const app = join(scratch, 'mobile');
for (const name of ['app.config.js', 'package.json', 'native-config', 'assets/images']) {
  await cp(join(mobile, name), join(app, name), { recursive: true });
}
await symlink(modules, join(app, 'node_modules'), 'junction');
await symlink(join(mobile, '../rules'), join(scratch, 'rules'), 'junction');
await promisify(execFile)(
  process.execPath,
  [join(modules, 'expo/bin/cli'), 'prebuild', '--no-install'],
  {
    cwd: app,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://goodword.example',
    },
  },
);

const read = (file) => readFileSync(join(app, file), 'utf8');
const info = plist.parse(read('ios/Goodword/Info.plist'));
const manifest = read('android/app/src/main/AndroidManifest.xml');

test('iOS starts through scenes, as Xcode 27 demands', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.match(read('ios/Goodword/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
});

test('iOS has our own reason for each permission, in both languages, and no other', () => {
  const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.map((key) => key.slice(2, -'UsageDescription'.length)).sort(), [
    'Camera',
    'Contacts',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibrary',
    'PhotoLibraryAdd',
  ]);
  const german = read('ios/Goodword/Supporting/de.lproj/InfoPlist.strings');
  for (const key of keys) {
    assert.match(info[key], /Goodword/);
    assert.match(german, new RegExp(`${key}"? = ".*Goodword`));
  }
  assert.equal(info.UIBackgroundModes, undefined);
});

test('the privacy manifest names what is collected, and no tracking', () => {
  const privacy = plist.parse(read('ios/Goodword/PrivacyInfo.xcprivacy'));
  assert.equal(privacy.NSPrivacyTracking, false);
  const types = privacy.NSPrivacyCollectedDataTypes.map((one) => one.NSPrivacyCollectedDataType);
  for (const type of ['Contacts', 'CoarseLocation', 'PhoneNumber', 'PhotosorVideos']) {
    assert.ok(types.includes(`NSPrivacyCollectedDataType${type}`), type);
  }
});

function permissionsIn(xml, { removed = false } = {}) {
  const tags = xml.match(/<uses-permission[^>]+>/g) ?? [];
  return tags
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .map((tag) => tag.match(/android:name="[\w.]*\.(\w+)"/)[1]);
}

test("Android asks for these permissions alone, its libraries' manifests included", () => {
  const packages = readdirSync(modules).flatMap((name) =>
    name.startsWith('@') ? readdirSync(join(modules, name)).map((one) => `${name}/${one}`) : name,
  );
  const ofLibraries = packages
    .map((name) => join(modules, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => permissionsIn(readFileSync(file, 'utf8')));
  const removed = permissionsIn(manifest, { removed: true });
  const asked = [...new Set([...permissionsIn(manifest), ...ofLibraries])];
  assert.deepEqual(asked.filter((name) => !removed.includes(name)).sort(), [
    ...['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'ACCESS_NETWORK_STATE'],
    ...['ACCESS_WIFI_STATE', 'CAMERA', 'INTERNET', 'READ_CONTACTS', 'VIBRATE'],
  ]);
});

test("both claim the server's links", () => {
  assert.match(read('ios/Goodword/Goodword.entitlements'), /applinks:goodword\.example/);
  for (const prefix of appLinkPrefixes) {
    assert.ok(manifest.includes(`android:host="goodword.example" android:pathPrefix="${prefix}"`));
  }
});

test('each claimed link has a screen', () => {
  const { redirectSystemPath } = createRequire(import.meta.url)('../app/+native-intent.js');
  for (const prefix of appLinkPrefixes.filter((one) => one !== '/app/')) {
    const link = redirectSystemPath({ path: `https://goodword.example${prefix}x` });
    const [, folder] = new URL(link, 'https://goodword.example').pathname.split('/');
    assert.match(readdirSync(join(mobile, 'app', folder)).join(), /\[\w+]\.jsx/, prefix);
  }
});

test("Android's backup takes neither the sign-in nor the offline copy", () => {
  for (const key of ['fullBackupContent', 'dataExtractionRules']) {
    const [, name] = manifest.match(new RegExp(`android:${key}="@xml/(\\w+)"`));
    const folder = join(modules, 'expo-secure-store/android/src/main/res/xml');
    const rules = readFileSync(join(folder, `${name}.xml`), 'utf8');
    assert.match(rules, /<include domain="sharedpref".*<exclude [^>]*"SecureStore"/s);
    assert.doesNotMatch(rules, /<include domain="(?!sharedpref)/);
  }
});

test('an Android release is not signed with the debug key', () => {
  const gradle = read('android/app/build.gradle');
  assert.equal(
    gradle.match(/signingConfig signingConfigs\.\w+/g).at(-1),
    'signingConfig signingConfigs.upload',
  );
  assert.match(gradle, /GradleException\('A release needs your own key/);
});

test('a phone release is not bundled without an https address', () => {
  for (const platform of ['ios', 'android']) {
    for (const address of ['', 'http://192.168.1.5:3000', 'goodword.example']) {
      assert.throws(
        () => requireReleaseAddress({ dev: false, platform }, address),
        /EXPO_PUBLIC_SERVER_URL/,
      );
      assert.doesNotThrow(() => requireReleaseAddress({ dev: true, platform }, address));
    }
    assert.doesNotThrow(() => requireReleaseAddress({ platform }, 'https://goodword.example'));
  }
  assert.doesNotThrow(() => requireReleaseAddress({ platform: 'web' }, ''));
});
