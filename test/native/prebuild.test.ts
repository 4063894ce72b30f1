import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './support/projectFiles';
import { runPrebuild } from './support/runPrebuild';

const { readAndroidManifestAsync, getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const LIBRARY_MANIFEST_PATH = 'android/src/main/AndroidManifest.xml';
const AUDIO_MANIFEST_PATH = path.join(PROJECT_ROOT, 'modules/citric-audio', LIBRARY_MANIFEST_PATH);

let outputDirectory: string;

beforeAll(() => {
  outputDirectory = runPrebuild();
});

function getAppManifestPath(sourceSet: string) {
  return path.join(outputDirectory, `android/app/src/${sourceSet}/AndroidManifest.xml`);
}

/** Applies the manifest merger's rule to the installed libraries, the app and `buildType`. */
async function listMergedPermissions(buildType: string) {
  const packagesDirectory = path.join(PROJECT_ROOT, 'node_modules');
  const libraryManifestPaths = fs
    .readdirSync(packagesDirectory)
    .map((name) => path.join(packagesDirectory, name, LIBRARY_MANIFEST_PATH))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const pathsByPriority = [
    ...libraryManifestPaths,
    AUDIO_MANIFEST_PATH,
    getAppManifestPath('main'),
    getAppManifestPath(buildType),
  ];

  const permissions = new Set<string>();
  for (const manifestPath of pathsByPriority) {
    const { manifest } = await readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
}

function readAppPlist(fileName: string) {
  return plist.parse(fs.readFileSync(path.join(outputDirectory, 'ios/Citric', fileName), 'utf8'));
}

describe('Android', () => {
  test('a release build has no network, overlay or storage permission', async () => {
    expect(await listMergedPermissions('release')).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'VIBRATE',
    ]);
  });

  test('a debug build can reach Metro', async () => {
    expect(await listMergedPermissions('debug')).toContain('INTERNET');
  });

  test('banks are excluded from cloud backup', async () => {
    const manifest = await readAndroidManifestAsync(getAppManifestPath('main'));

    expect(getMainApplicationOrThrow(manifest).$['android:allowBackup']).toBe('false');
  });

  test('connecting a hardware keyboard does not recreate the activity', async () => {
    const manifest = await readAndroidManifestAsync(getAppManifestPath('main'));

    expect(getMainActivityOrThrow(manifest).$['android:configChanges']?.split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  test('B17: playback has a private foreground service of type mediaPlayback', async () => {
    const { manifest } = await readAndroidManifestAsync(AUDIO_MANIFEST_PATH);

    expect(manifest.application?.[0].service?.map((service) => service.$)).toEqual([
      {
        'android:name': 'app.citric.audio.playback.PlaybackService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'mediaPlayback',
      },
    ]);
  });

  test('a phone without MIDI support can install the app', async () => {
    const { manifest } = await readAndroidManifestAsync(AUDIO_MANIFEST_PATH);

    expect(manifest['uses-feature']).toEqual([
      { $: { 'android:name': 'android.software.midi', 'android:required': 'false' } },
    ]);
  });
});

describe('iOS', () => {
  test('B2: audio is the only background mode', () => {
    expect(readAppPlist('Info.plist').UIBackgroundModes).toEqual(['audio']);
  });

  test('the Bluetooth prompt states its purpose', () => {
    expect(readAppPlist('Info.plist').NSBluetoothAlwaysUsageDescription).toContain('MIDI');
  });

  test('the app uses the scene life cycle', () => {
    expect(readAppPlist('Info.plist')).toHaveProperty('UIApplicationSceneManifest');
  });

  test('the App Group is the only entitlement', () => {
    expect(readAppPlist('Citric.entitlements')).toEqual({
      'com.apple.security.application-groups': ['group.app.citric.editor'],
    });
  });
});
