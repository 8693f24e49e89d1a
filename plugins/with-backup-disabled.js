const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidSourceFile = require('./with-android-source-file');

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="."/>`).join('\n');

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/**
 * Excludes the app's data from cloud backup and device transfer on Android 12 and later, where
 * `android.allowBackup: false` alone does not prevent device transfer.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withBackupDisabled = (config) => {
  const configWithRules = withAndroidSourceFile(config, {
    relativePath: 'main/res/xml/data_extraction_rules.xml',
    contents: DATA_EXTRACTION_RULES,
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};

module.exports = withBackupDisabled;
