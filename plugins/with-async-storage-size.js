const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** 1,000 sessions of 150 swings, at under 1 KB a swing, need 150 MB. The limit reserves no storage. */
const MAX_DATABASE_SIZE_MB = 256;

/**
 * Raises the size limit of AsyncStorage's database on Android from its default of 6 MB.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAsyncStorageSize = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_SIZE_MB),
    );
    return modConfig;
  });

module.exports = withAsyncStorageSize;
