const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');

// Once a rule includes something, Android backs up nothing else. AsyncStorage's database is restored; shared
// preferences, which hold the install id and the previous phone's scheduled notifications, are not.
const RULES = { include: [{ $: { domain: 'database', path: 'RKStorage' } }] };

const RESOURCES = [
  // Android 11 and earlier.
  { attribute: 'android:fullBackupContent', name: 'backup_rules', xml: { 'full-backup-content': RULES } },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': RULES, 'device-transfer': RULES } },
  },
];

async function writeResources(config) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(config.modRequest.projectRoot);
  for (const { name, xml } of RESOURCES) {
    await XML.writeXMLAsync({ path: join(resourceDirectory, 'xml', `${name}.xml`), xml });
  }
  return config;
}

function referenceResources(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RESOURCES) application.$[attribute] = `@xml/${name}`;
  return config;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeResources]), referenceResources);
