import { AndroidConfig, compileModsAsync } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import withOfflineRelease from './withOfflineRelease';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

function listRemovedPermissions({ manifest }: Manifest): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] === 'remove')
    .map((permission) => permission.$['android:name']);
}

describe('the native configuration that app.json generates', () => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;

  it('raises the size limit of the Android database', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });

  it('disables the Android system backup', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('includes the records in the iOS device backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('requests no microphone access', () => {
    expect(listRemovedPermissions(android.manifest)).toContain('android.permission.RECORD_AUDIO');
    expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it('keeps network access in Android debug builds', () => {
    expect(listRemovedPermissions(android.manifest)).not.toContain('android.permission.INTERNET');
  });

  it.each(['NSPhotoLibraryUsageDescription', 'NSCameraUsageDescription'])('explains %s', (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Realmfolio uses/);
  });
});

describe('withOfflineRelease', () => {
  const projectRoot = mkdtempSync(join(tmpdir(), 'realmfolio-'));
  afterAll(() => rmSync(projectRoot, { recursive: true }));

  it('removes the network permissions in the release manifest', async () => {
    const config = withOfflineRelease({ name: 'Test', slug: 'test' });

    await compileModsAsync(config, { projectRoot, platforms: ['android'] });

    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(projectRoot, 'android/app/src/release/AndroidManifest.xml'),
    );
    expect(listRemovedPermissions(manifest)).toEqual([
      'android.permission.INTERNET',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ]);
  });
});
