const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Sets the size limit of the AsyncStorage database on Android, which defaults to 6 MB.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeInMegabytes: number }>}
 */
module.exports = function withDatabaseSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return modConfig;
  });
};
