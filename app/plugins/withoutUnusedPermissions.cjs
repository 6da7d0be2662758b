const {
  AndroidConfig,
  createRunOncePlugin,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const UNUSED_ON_ANDROID = [
  // From Expo's project template, expo-file-system and NetInfo.
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // From androidx.biometric, under expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // From Firebase Messaging, the install referrer and ShortcutBadger, under expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// expo-task-manager adds this for a kind of task that the app does not have.
const dropBackgroundFetch = (config) => {
  const plist = config.modResults;
  plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  return config;
};

// expo-notifications adds this, although local notifications need no entitlement.
const dropRemotePush = (config) => {
  delete config.modResults['aps-environment'];
  return config;
};

// Expo applies the dev client's plugin, which asks for the local network, if any workspace has
// it installed. It runs once by name, so an empty plugin of that name takes its turn.
const withoutDevClient = createRunOncePlugin((config) => config, 'expo-dev-client');

/** Takes out what libraries ask of the phone for features that Majung does not use. */
module.exports = (config) =>
  withPlugins(config, [
    withoutDevClient,
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_ON_ANDROID],
    [withInfoPlist, dropBackgroundFetch],
    [withEntitlementsPlist, dropRemotePush],
  ]);
