// The Android manifest and the iOS plist, as Expo's own command generates them.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../package.json';

const ROOT = join(__dirname, '../..');
const SETTINGS = { EXPO_PUBLIC_API_URL: 'https://bus.example.com' };
const MAP_KEY = 'com.google.android.geo.API_KEY';

const runConfig = (workspace, settings) =>
  spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(ROOT, workspace),
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings },
      encoding: 'utf8',
    }
  );

const generate = (workspace, settings) => {
  const { status, stdout, stderr } = runConfig(workspace, settings);
  if (status !== 0) throw new Error(stderr);
  const { _internal, ...config } = JSON.parse(stdout);
  const { android, ios } = _internal.modResults;
  return { config, ...android.manifest, ...ios, linked: _internal.autolinkedModules };
};

const metaData = ({ application }, name) =>
  application[0]['meta-data'].find(({ $ }) => $['android:name'] === name)?.$;

/** The manifests of the libraries, which Gradle merges into the app's. */
const libraryManifests = ({ linked }) =>
  [...linked, ...Object.keys(dependencies)]
    .map((name) => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'))
    .join('');

const permissionsOf = (build) => {
  const fromLibraries = libraryManifests(build).matchAll(/<uses-permission[^>]*name="([^"]+)"/g);
  const names = new Set([...fromLibraries].map(([, name]) => name));
  for (const { $ } of build.manifest['uses-permission']) {
    names[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
};

describe('a production build', () => {
  let build;
  beforeAll(() => {
    build = generate('app', SETTINGS);
  });

  test('asks Android for what background location needs, and for nothing else', () => {
    expect(permissionsOf(build)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
    ]);
    expect(libraryManifests(build)).toContain('android:foregroundServiceType="location"');
    expect(metaData(build.manifest, 'expo.modules.location.foreground_service_icon')).toBeDefined();
  });

  test('keeps its data out of backups and off plain http', () => {
    const [{ $: application }] = build.manifest.application;
    expect(application['android:allowBackup']).toBe('false');
    expect(application['android:usesCleartextTraffic']).toBeUndefined();
    expect(build.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  test('asks iOS for location alone, and says why in both languages', () => {
    const { infoPlist, entitlements, config } = build;
    const reasons = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(reasons.sort()).toEqual([
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
    for (const reason of reasons) {
      expect(infoPlist[reason]).toMatch(/parents/);
      expect(config.locales.ko.ios[reason]).toMatch(/보호자/);
    }
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
    expect(entitlements).toEqual({});
  });

  test('links no development tool', () => {
    expect(build.linked).toContain('expo-task-manager');
    expect(build.linked.filter((name) => name.startsWith('expo-dev'))).toEqual([]);
  });

  test('tells the app of a map key exactly when the manifest has one', () => {
    expect(metaData(build.manifest, MAP_KEY)).toBeUndefined();
    expect(build.config.extra.hasGoogleMapsKey).toBe(false);

    const keyed = generate('app', { ...SETTINGS, GOOGLE_MAPS_API_KEY: 'a-key' });
    expect(metaData(keyed.manifest, MAP_KEY)['android:value']).toBe('a-key');
    expect(keyed.config.extra.hasGoogleMapsKey).toBe(true);
  });

  test.each([undefined, 'http://bus.example.com', 'bus.example.com', 'https://', 'https://a.kr?b'])(
    'is refused with EXPO_PUBLIC_API_URL=%s',
    (EXPO_PUBLIC_API_URL) => {
      const { status, stderr } = runConfig('app', { EXPO_PUBLIC_API_URL });
      expect(status).toBe(1);
      expect(stderr).toContain('Set EXPO_PUBLIC_API_URL to the https address of your server');
    }
  );
});

test('the dev client tracks as the app does, installs beside it, and finds its pictures', () => {
  const build = generate('dev');
  const { config, infoPlist } = build;
  expect(permissionsOf(build)).toEqual(
    expect.arrayContaining(permissionsOf(generate('app', SETTINGS)))
  );
  expect(build.linked).toEqual(expect.arrayContaining(['expo-dev-client', 'expo-location']));
  expect(infoPlist.UIBackgroundModes).toContain('location');
  expect(infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
  expect([config.android.package, config.ios.bundleIdentifier]).toEqual(
    Array(2).fill(expect.stringMatching(/\.dev$/))
  );
  const pictures = JSON.stringify(config).match(/[^"]+\.png/g);
  expect(pictures.filter((path) => !existsSync(join(ROOT, 'dev', path)))).toEqual([]);
});
