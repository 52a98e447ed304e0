import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        join(projectRoot, 'plugins/data-extraction-rules.xml'),
        join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
      );
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/** From Android 12, `allowBackup: false` no longer stops the transfer of data to a new device. */
const withNoDeviceTransfer: ConfigPlugin = (config) =>
  withRulesAttribute(withRulesResource(config));

export default withNoDeviceTransfer;
