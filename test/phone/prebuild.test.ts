import { execFile } from 'node:child_process';
import { cp, glob, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { parse as parsePlist } from 'plist';
import { afterAll, expect, test } from 'vitest';
import { parseStringPromise } from 'xml2js';

const root = join(import.meta.dirname, '../..');
const copy = await mkdtemp(join(tmpdir(), 'cab-prebuild-'));
const app = join(copy, 'app');
afterAll(() => rm(copy, { recursive: true }));

await symlink(join(root, 'node_modules'), join(copy, 'node_modules'), 'junction');
for (const name of ['app.config.ts', 'package.json', 'assets', 'modules'])
  await cp(join(root, 'app', name), join(app, name), { recursive: true });

function prebuild(PUBLIC_URL: string) {
  const settings = { PUBLIC_URL, APP_ID: 'com.example.testcabs', APP_VARIANT: '' };
  const env = { ...process.env, ...settings, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return promisify(execFile)(join(root, 'node_modules/.bin/expo'), ['prebuild', '--no-install'], {
    cwd: app,
    env,
  });
}

/** What Gradle or CocoaPods would be told to build. */
async function linked(platform: string) {
  const tool = join(root, 'node_modules/.bin/expo-modules-autolinking');
  const { stdout } = await promisify(execFile)(tool, ['resolve', '--platform', platform, '--json'], {
    cwd: app,
  });
  return JSON.parse(stdout);
}

async function written(pattern: string) {
  const [file] = await Array.fromAsync(glob(join(app, pattern)));
  return readFile(file!, 'utf8');
}

await prebuild('https://cabs.example.com');
const { manifest } = await parseStringPromise(await written('android/app/src/main/AndroidManifest.xml'));
const [application] = manifest.application;
const info = parsePlist(await written('ios/*/Info.plist'));

test('Android asks for background location and its foreground service, and for nothing that is unused', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('Android declares the app an employer’s monitoring tool, with no cloud backup and no remote updates', () => {
  const declared = Object.fromEntries(
    application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
  );
  expect(declared).toMatchObject({
    isMonitoringTool: 'enterprise_management',
    'expo.modules.updates.ENABLED': 'false',
  });
  expect(application.$['android:allowBackup']).toBe('false');
});

test('a transfer to a new Android phone takes neither the database nor the session', async () => {
  const name = application.$['android:dataExtractionRules'].replace('@', '');
  const rules = await parseStringPromise(
    await written(`../node_modules/expo-secure-store/android/src/main/res/${name}.xml`),
  );
  expect(rules['data-extraction-rules']['device-transfer']).toEqual([
    {
      include: [{ $: { domain: 'sharedpref', path: '.' } }],
      exclude: [{ $: { domain: 'sharedpref', path: 'SecureStore' } }],
    },
  ]);
});

test('both systems compile the patched expo-location, and iOS gets the module that keeps data out of backups', async () => {
  const [android, apple] = await Promise.all([linked('android'), linked('apple')]);
  for (const { configuration } of [android, apple])
    expect(configuration?.buildFromSource).toEqual(['expo-location']);
  expect(apple.modules.find(({ packageName }) => packageName === 'backups')).toMatchObject({
    pods: [{ podName: 'Backups' }],
    modules: [{ class: 'BackupsModule' }],
  });
});

test('iOS runs in the background only to track and to send, says why, and has no remote notifications', async () => {
  expect(info.UIBackgroundModes).toEqual(['location', 'processing']);
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.expo.modules.backgroundtask.processing']);
  expect(
    Object.fromEntries(Object.entries(info).filter(([key]) => key.includes('UsageDescription'))),
  ).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('While you are on duty'),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('when the app is closed'),
  });
  expect(await written('ios/*/*.entitlements')).not.toContain('aps-environment');
});

test('an iPhone that launches the app with no window loads the bundle, where the tasks are', async () => {
  expect(await written('ios/*/AppDelegate.swift')).toMatch(
    /let factory = .*connectedScenes\.isEmpty.*initializeReactHost\(.*return super\.application\(/s,
  );
});

test('the iOS project fetches MapLibre, without which it does not compile', async () => {
  expect(await written('ios/Podfile')).toContain('$MLRN.post_install(installer)');
});

test('an invite link opens the app on both systems', () => {
  const filters = application.activity.flatMap((activity) => activity['intent-filter']);
  expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']))).toContain('cabfleet');
  expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('cabfleet');
});

test('a release speaks HTTPS only', async () => {
  expect(application.$['android:usesCleartextTraffic']).toBe('false');
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  await expect(prebuild('http://cabs.example.com')).rejects.toThrow('A release speaks HTTPS only');
});
