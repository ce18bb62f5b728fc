/// <reference types="node" />
import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withInfoPlist,
} from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

const INK = '#201C16';
const WHY_LOCATION =
  'While you are on duty, your company sees where your car is, to send you nearby trips and to record their routes.';

/** The template and some libraries ask for these, for features that this app doesn't use. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications brings remote messages, and badges for each maker's launcher.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const plugins: ExpoConfig['plugins'] = [
  '@maplibre/maplibre-react-native',
  [
    'expo-location',
    {
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      isIosBackgroundLocationEnabled: true,
      androidForegroundServiceIcon: './assets/icon-notification.png',
      locationWhenInUsePermission: WHY_LOCATION,
      locationAlwaysAndWhenInUsePermission: `${WHY_LOCATION} This goes on when the app is closed, and stops when you go off duty.`,
      locationAlwaysPermission: false,
      locationFullAccuracyPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-notifications',
    {
      icon: './assets/icon-notification.png',
      color: INK,
      sounds: ['./assets/alert.wav'],
      enableRemoteNotifications: false,
    },
  ],
  ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
  'expo-background-task',
  // Its rules also keep the database out of a transfer to a new phone, which ignores `allowBackup` since Android 12.
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash.png',
      imageWidth: 160,
      backgroundColor: '#EFE6D2',
      dark: { image: './assets/splash-dark.png', backgroundColor: '#12151D' },
    },
  ],
];

/** What Expo has no field for. It runs only when the native projects are written, so the web build needs no address. */
function withNativeRules(config: ExpoConfig, development: boolean): ExpoConfig {
  const requireServer = (): void => {
    if (config.extra?.serverUrl) return;
    throw new Error(
      'A release speaks HTTPS only: set PUBLIC_URL to your server’s https:// address. See docs/phones.md.',
    );
  };
  const forAndroid = withAndroidManifest(config, (manifest) => {
    requireServer();
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:usesCleartextTraffic'] = development ? 'true' : 'false';
    // Google Play requires this of an app with which an employer follows staff.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'isMonitoringTool',
      'enterprise_management',
    );
    return manifest;
  });
  return withInfoPlist(forAndroid, (plist) => {
    requireServer();
    // expo-task-manager adds "fetch", which neither of our tasks uses.
    plist.modResults.UIBackgroundModes = ['location', 'processing'];
    plist.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: development,
    };
    if (!development) {
      // Only expo-dev-client looks for computers on the local network.
      delete plist.modResults.NSLocalNetworkUsageDescription;
      delete plist.modResults.NSBonjourServices;
    }
    return plist;
  });
}

// A launch by the user has its scene within the second. In a debug build, expo-dev-client picks the bundle.
const START_WITHOUT_WINDOW = `    #if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: nil,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration.default()
        )
      }
    }
    #endif`;

/** Expo loads the bundle only for a window, and iOS can launch the app for a background task without one. */
function withStartWithoutWindow(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      newSrc: START_WITHOUT_WINDOW,
      tag: 'start-without-window',
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: '    //',
    }).contents;
    return delegate;
  });
}

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // The app is built with the server's own settings file.
  const file = join(projectRoot, '../.env');
  const settings = { ...(existsSync(file) && parseEnv(readFileSync(file, 'utf8'))), ...process.env };
  const { PUBLIC_URL, MAPTILER_KEY, APP_ID, APP_VARIANT, APP_BUILD } = settings as Record<
    string,
    string | undefined
  >;
  const development = APP_VARIANT === 'development';
  const server = new URL(PUBLIC_URL || 'http://localhost:3000');
  const id = (APP_ID || 'com.example.cabfleet') + (development ? '.dev' : '');
  const build = Number(APP_BUILD || 1);

  const config: ExpoConfig = {
    name: 'Cab Fleet Dispatch',
    slug: 'cab-fleet-dispatch',
    scheme: 'cabfleet',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    plugins,
    extra: {
      serverUrl: development || server.protocol === 'https:' ? server.origin : undefined,
      mapTilerKey: MAPTILER_KEY || undefined,
    },
    web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
    ios: {
      bundleIdentifier: id,
      buildNumber: String(build),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: id,
      versionCode: build,
      // A backup would copy customers and positions to Google.
      allowBackup: false,
      blockedPermissions: UNUSED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/icon-adaptive.png',
        monochromeImage: './assets/icon-adaptive.png',
        backgroundColor: INK,
      },
    },
  };
  return withStartWithoutWindow(withNativeRules(config, development));
}
