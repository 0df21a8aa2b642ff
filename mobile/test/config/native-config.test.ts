import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1' },
      encoding: 'utf8',
    },
  ),
);
const { ios, android } = config._internal.modResults;

describe('iOS', () => {
  it('describes only the permissions that the app uses', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSFaceIDUsageDescription: expect.stringContaining('journal'),
      NSMicrophoneUsageDescription: expect.stringContaining('journal'),
      NSSpeechRecognitionUsageDescription: expect.stringContaining('journal'),
    });
  });

  it('forbids cleartext traffic', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  it('adopts the scene life cycle', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  it('declares no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('has only the entitlements that its libraries require', () => {
    expect(ios.entitlements).toEqual({
      'aps-environment': expect.any(String),
      'com.apple.developer.applesignin': ['Default'],
    });
  });

  it('declares no tracking', () => {
    expect(config.ios.privacyManifests.NSPrivacyTracking).toBe(false);
  });

  it('has an icon without an alpha channel', () => {
    expect(readFileSync(config.ios.icon.light)[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  function listPermissions(mergeRule) {
    return manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] ?? 'merge') === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  it('requests only the permissions that the app uses', () => {
    expect(listPermissions('merge').sort()).toEqual([
      'INTERNET',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  it.each([
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'SYSTEM_ALERT_WINDOW',
  ])('removes %s from the merged manifest', (permission) => {
    expect(listPermissions('remove')).toContain(permission);
  });

  it('keeps the permission that expo-screen-capture needs at launch', () => {
    expect(listPermissions('remove')).not.toContain('DETECT_SCREEN_CAPTURE');
  });

  it.each(['usesCleartextTraffic', 'allowBackup'])('turns %s off', (attribute) => {
    expect(application.$[`android:${attribute}`]).toBe('false');
  });

  it("handles the sign-in redirect's scheme", () => {
    const intentData = application.activity[0]['intent-filter'].flatMap(({ data }) => data ?? []);

    expect(intentData).toContainEqual({ $: { 'android:scheme': 'faithmoodjournal' } });
  });

  it.each(['colors', 'colorsNight'])('defines the accent colour in %s', (resourceName) => {
    expect(android[resourceName].resources.color.map(({ $ }) => $.name)).toContain('colorAccent');
  });
});
