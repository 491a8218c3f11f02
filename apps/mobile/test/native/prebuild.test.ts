import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { dependencies } from '../../package.json';
import { MOBILE_DIRECTORY, runExpo } from './runExpo';

const INFO_PLIST = 'ios/Portico/Info.plist';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const NODE_MODULES_DIRECTORY = path.join(MOBILE_DIRECTORY, '../../node_modules');
const PERMISSION_PATTERN = /<uses-permission\s+android:name="([\w.]+)"/g;
const BLOCKED_PERMISSION_PATTERN = /<uses-permission android:name="([\w.]+)" tools:node="remove"/g;

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'portico-prebuild-'));

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'locales', 'plugins']) {
    cpSync(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(NODE_MODULES_DIRECTORY, path.join(projectDirectory, 'node_modules'), 'junction');
  await runExpo(['prebuild', projectDirectory, '--no-install']);
});
afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Gradle merges these into the app's manifest, with those of their Maven dependencies. */
function readLibraryManifests(): string[] {
  return Object.keys(dependencies)
    .map((name) => path.join(NODE_MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

function listPermissions(manifest: string, pattern: RegExp): string[] {
  return [...manifest.matchAll(pattern)].map(([, permission = '']) => permission);
}

describe('prebuild output', () => {
  it.each([
    [
      'the iOS bundle identifier',
      'ios/Portico.xcodeproj/project.pbxproj',
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.portico\.mobile/,
    ],
    [
      'the audio background mode',
      INFO_PLIST,
      /UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/,
    ],
    [
      'the Face ID usage description',
      INFO_PLIST,
      /NSFaceIDUsageDescription<\/key>\s*<string>Portico uses/,
    ],
    [
      'the Spanish Face ID usage description',
      'ios/Portico/Supporting/es.lproj/InfoPlist.strings',
      /tu diario/,
    ],
    [
      'the Portuguese Face ID usage description',
      'ios/Portico/Supporting/pt.lproj/InfoPlist.strings',
      /seu diário/,
    ],
    // Without it, "Save Image" in the share sheet terminates the app.
    [
      'the photo library usage description',
      INFO_PLIST,
      /NSPhotoLibraryAddUsageDescription<\/key>\s*<string>Portico saves/,
    ],
    [
      'the Spanish photo library usage description',
      'ios/Portico/Supporting/es.lproj/InfoPlist.strings',
      /tus fotos/,
    ],
    [
      'the Portuguese photo library usage description',
      'ios/Portico/Supporting/pt.lproj/InfoPlist.strings',
      /suas fotos/,
    ],
    ['the large heap', ANDROID_MANIFEST, /<application [^>]*android:largeHeap="true"/],
    [
      'the Android application id',
      'android/app/build.gradle',
      /applicationId 'app\.portico\.mobile'/,
    ],
    [
      'the media playback service',
      ANDROID_MANIFEST,
      /ExpoVideoPlaybackService"[^>]*foregroundServiceType="mediaPlayback"/,
    ],
    [
      'the references to the backup rules',
      ANDROID_MANIFEST,
      /fullBackupContent="@xml\/backup_rules" android:dataExtractionRules="@xml\/data_extraction_rules"/,
    ],
    [
      'the database in the legacy backup rules',
      `${ANDROID_RESOURCES}/xml/backup_rules.xml`,
      /<include domain="file" path="SQLite\/"/,
    ],
    [
      'the database in the device transfer rules',
      `${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`,
      /<device-transfer><include domain="file" path="SQLite\/"/,
    ],
    ['the Android locales', `${ANDROID_RESOURCES}/xml/locales_config.xml`, /"en".*"es".*"pt"/s],
  ])('declares %s', (_description, relativePath, expectedPattern) => {
    expect(readProjectFile(relativePath)).toMatch(expectedPattern);
  });

  it.each([
    'ios/Portico/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.webp`,
    `${ANDROID_RESOURCES}/drawable-xxxhdpi/notification_icon.png`,
    `${ANDROID_RESOURCES}/drawable-night-xxxhdpi/splashscreen_logo.png`,
  ])('contains the image %s', (relativePath) => {
    expect(existsSync(path.join(projectDirectory, relativePath))).toBe(true);
  });

  it('requests only the required Android permissions, including those of the libraries', () => {
    const appManifest = readProjectFile(ANDROID_MANIFEST);
    const declaredPermissions = [appManifest, ...readLibraryManifests()].flatMap((manifest) =>
      listPermissions(manifest, PERMISSION_PATTERN),
    );
    const blockedPermissions = listPermissions(appManifest, BLOCKED_PERMISSION_PATTERN);

    expect(difference(uniq(declaredPermissions), blockedPermissions).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      // expo-screen-capture registers a screenshot callback at launch, which throws without it.
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });
});
