const withAndroidSourceFile = require('./with-android-source-file');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/**
 * Removes the INTERNET permission from Android release builds. `android.blockedPermissions` would also remove
 * it from debug builds, which need it to reach Metro.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withOfflineRelease = (config) =>
  withAndroidSourceFile(config, { relativePath: 'release/AndroidManifest.xml', contents: RELEASE_MANIFEST });

module.exports = withOfflineRelease;
