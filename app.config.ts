import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.citric.editor';
const BACKGROUND_COLOR = '#121318';

/** A debug build needs these for Metro and the developer menu. */
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** Writes the release build type's manifest, which overrides the app's and every library's. */
const withOfflineRelease: ConfigPlugin = (expoConfig) =>
  withDangerousMod(expoConfig, [
    'android',
    async (modConfig) => {
      const manifest = AndroidConfig.Manifest.ensureToolsAvailable({
        manifest: {
          $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
          queries: [],
        },
      });
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        `${modConfig.modRequest.platformProjectRoot}/app/src/release/AndroidManifest.xml`,
        AndroidConfig.Permissions.addBlockedPermissions(manifest, DEBUG_ONLY_PERMISSIONS),
      );
      return modConfig;
    },
  ]);

/**
 * Connecting a hardware keyboard changes the `navigation` configuration. Unless the activity
 * declares it, Android recreates the activity, which stops playback and a running transfer.
 */
const withNavigationConfigChange: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configChanges = new Set(attributes['android:configChanges']?.split('|')).add(
      'navigation',
    );
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });

const config: ExpoConfig = {
  name: 'Citric',
  slug: 'citric',
  description: 'Pattern editor for the TD-3',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] },
    infoPlist: {
      UIBackgroundModes: ['audio'],
      NSBluetoothAlwaysUsageDescription: 'Citric uses Bluetooth to connect to MIDI devices.',
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Android would otherwise upload the bank database to the user's Google account.
    allowBackup: false,
    // The system's file picker and share sheet need no permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    './plugins/withAudioUnit',
  ],
};

export default withNavigationConfigChange(withOfflineRelease(config));
