const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Once a rule set has an <include>, Android backs up nothing else. Tokens and downloads stay out.
const INCLUDE_DATABASE = '<include domain="file" path="SQLite/" />';

const RULE_FILES = {
  // Android 11 and earlier.
  'backup_rules.xml': `<full-backup-content>${INCLUDE_DATABASE}</full-backup-content>`,
  // Android 12 and later.
  'data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${INCLUDE_DATABASE}</cloud-backup>
  <device-transfer>${INCLUDE_DATABASE}</device-transfer>
</data-extraction-rules>`,
};

async function writeRuleFiles(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(xmlDirectory, { recursive: true });
  for (const [fileName, rules] of Object.entries(RULE_FILES)) {
    await writeFile(
      path.join(xmlDirectory, fileName),
      `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`,
    );
  }
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** Includes the journal database in Android's cloud backup and device transfer. */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeRuleFiles]),
    referenceRuleFiles,
  );
};
