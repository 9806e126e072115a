const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_DIRECTORY = path.join(__dirname, 'androidBackupRules');

/** Replaces expo-secure-store's rules, which omit the database from a backup and a transfer. */
module.exports = function withAndroidBackupRules(config) {
  return withRuleReferences(withRuleFiles(config));
};

function withRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
      await fs.cp(RULES_DIRECTORY, outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
}

function withRuleReferences(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}
