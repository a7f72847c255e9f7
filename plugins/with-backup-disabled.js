const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidSourceFile = require('./with-android-source-file');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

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

/** Since Android 12, `allowBackup: false` does not disable device-to-device transfer. These rules do. */
module.exports = function withBackupDisabled(config) {
  const configWithRules = withAndroidSourceFile(config, {
    path: 'main/res/xml/data_extraction_rules.xml',
    content: DATA_EXTRACTION_RULES,
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
