const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const RELEASE_MANIFEST_PATH = 'app/src/release/AndroidManifest.xml';
const REMOVED_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': REMOVED_PERMISSIONS.map((permission) => ({
      $: { 'android:name': `android.permission.${permission}`, 'tools:node': 'remove' },
    })),
  },
};

/**
 * Removes the network and overlay permissions from Android release builds. `blockedPermissions`
 * would also remove them from debug builds, which load their bundle from Metro.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(modConfig.modRequest.platformProjectRoot, RELEASE_MANIFEST_PATH),
        RELEASE_MANIFEST,
      );
      return modConfig;
    },
  ]);
};
