import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { difference, uniq } from 'es-toolkit';
import sdkVersions from 'expo/bundledNativeModules.json';
import { satisfies } from 'semver';
import sharp from 'sharp';

import { LANGUAGES } from '@/locales/i18n';

import { expo as appJson } from './app.json';
import { packages as lockedPackages } from './package-lock.json';
import { dependencies } from './package.json';

const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

function runExpoTool(toolName, toolArguments) {
  const toolPath = require.resolve(`expo/bin/${toolName}`);
  const output = execFileSync(process.execPath, [toolPath, ...toolArguments, '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output);
}

/** Gradle merges the manifest of each linked library into the app's. */
function listLibraryPermissions() {
  const expoModules = runExpoTool('autolinking', ['search', '--platform', 'android']);
  const otherModules = runExpoTool('autolinking', ['react-native-config', '--platform', 'android']);
  const directories = [
    ...Object.values(expoModules).map((library) => library.path),
    ...Object.values(otherModules.dependencies).map((library) => library.root),
  ];
  return directories
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map(([, name]) => name);
}

let android;
let ios;

beforeAll(() => {
  ({ android, ios } = runExpoTool('cli', ['config', '--type', 'introspect'])._internal.modResults);
});

describe('Android', () => {
  const listAppPermissions = (mergeRule) =>
    android.manifest.manifest['uses-permission']
      .filter((element) => element.$['tools:node'] === mergeRule)
      .map((element) => element.$['android:name']);

  test('requests no microphone, camera, location, storage or advertising-ID permission', () => {
    const requestedPermissions = uniq([...listAppPermissions(), ...listLibraryPermissions()]);
    expect(difference(requestedPermissions, listAppPermissions('remove')).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
  });

  test('blocks the advertising ID for libraries that are added later', () => {
    expect(listAppPermissions('remove')).toContain('com.google.android.gms.permission.AD_ID');
  });

  test('leaves the orientation unlocked for tablets', () => {
    const [mainActivity] = android.manifest.manifest.application[0].activity;
    expect(mainActivity.$).not.toHaveProperty('android:screenOrientation');
  });

  test('does not mirror equations in a right-to-left device language', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    });
  });
});

describe('iOS', () => {
  test('has no usage description, so it can request no permission', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'))).toEqual(
      [],
    );
  });

  test('declares no tracking in the privacy manifest', () => {
    expect(appJson.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test('refuses plain HTTP outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('rotates on iPads only', () => {
    expect(ios.infoPlist).toMatchObject({
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
      'UISupportedInterfaceOrientations~ipad': expect.arrayContaining([
        'UIInterfaceOrientationLandscapeLeft',
      ]),
    });
  });

  test('declares each interface language', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('has the opaque 1024-pixel icon that the App Store requires', async () => {
    const metadata = await sharp(path.join(__dirname, appJson.icon)).metadata();
    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});

test('locks each native module at a version that the Expo SDK supports', () => {
  const unsupportedNames = Object.keys(dependencies)
    .filter((name) => name in sdkVersions)
    .filter(
      (name) => !satisfies(lockedPackages[`node_modules/${name}`].version, sdkVersions[name]),
    );
  expect(unsupportedNames).toEqual([]);
});
