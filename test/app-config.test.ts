import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { dependencies, version } from '../package.json';

const PROJECT_ROOT = join(__dirname, '..');

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      android: { manifest: AndroidManifest };
      ios: { entitlements: object; infoPlist: InfoPlist };
    };
  };
}

/** Returns the app config together with the native files that its plugins generate. */
function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  return JSON.parse(output) as IntrospectedConfig;
}

const config = introspectConfig();
const { manifest } = config._internal.modResults.android.manifest;
const { entitlements, infoPlist } = config._internal.modResults.ios;
const application = manifest.application?.[0];

function listPermissions({ isRemoved }: { isRemoved: boolean }) {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'])
    .sort();
}

function getMetaDataValue(name: string) {
  return application?.['meta-data']?.find(({ $ }) => $['android:name'] === name)?.$[
    'android:value'
  ];
}

function listDependencyApiReasons() {
  return Object.keys(dependencies)
    .map((name) => join(PROJECT_ROOT, 'node_modules', name, 'ios/PrivacyInfo.xcprivacy'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap(
      (manifestPath) => readFileSync(manifestPath, 'utf8').match(/\b[\dA-F]{4}\.\d\b/g) ?? [],
    );
}

it('takes its version from package.json', () => {
  expect(infoPlist.CFBundleShortVersionString).toBe(version);
});

it('targets only iOS and Android', () => {
  expect(config.platforms).toEqual(['ios', 'android']);
});

it('has no sitemap route', () => {
  expect(config.extra).toMatchObject({ router: { sitemap: false } });
});

it('turns off over-the-air updates', () => {
  expect(config.updates).toEqual({ enabled: false });
});

describe('Android', () => {
  it('declares exactly the expected permissions', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the microphone, overlay, push and install referrer permissions', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });

  it('turns off cloud backup and device transfer', () => {
    expect(application?.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('does not start Firebase Messaging', () => {
    expect(getMetaDataValue('firebase_messaging_auto_init_enabled')).toBe('false');
  });
});

describe('iOS', () => {
  it('has the time-sensitive entitlement and no push entitlement', () => {
    expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  });

  it('explains camera and photo access and requests no other', () => {
    const usageDescriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('stays on this device'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('stays on this device'),
    });
  });

  it('declares no tracking and no collected data', () => {
    expect(config.ios?.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it("repeats the API reasons of its dependencies' privacy manifests", () => {
    const declaredReasons = config.ios?.privacyManifests?.NSPrivacyAccessedAPITypes?.flatMap(
      (apiType) => apiType.NSPrivacyAccessedAPITypeReasons,
    );
    const dependencyReasons = listDependencyApiReasons();

    expect(dependencyReasons).not.toHaveLength(0);
    expect(declaredReasons).toEqual(expect.arrayContaining(dependencyReasons));
  });
});
