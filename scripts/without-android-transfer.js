const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');

const RULES = 'data_extraction_rules';
const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
const nothing = { exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) };

async function writeRules(mod) {
  await XML.writeXMLAsync({
    path: path.join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
  });
  return mod;
}

function nameRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
  return mod;
}

/** A config plugin. From Android 12 on, `allowBackup: false` does not stop a copy from one phone to another. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
