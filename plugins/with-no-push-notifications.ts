import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

const withNoPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withNoFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });

/** Removes the push set-up that expo-notifications adds even when all notifications are local. */
const withNoPushNotifications: ConfigPlugin = (config) =>
  withNoFirebaseAutoInit(withNoPushEntitlement(config));

export default withNoPushNotifications;
