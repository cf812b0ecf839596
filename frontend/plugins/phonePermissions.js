const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

const android = (names) => names.map((name) => `android.permission.${name}`);

// Declared by Expo's template and by the libraries' own manifests.
const FROM_PACKAGES = android([
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
]);

// Declared by what Gradle fetches for them: biometrics, install referrer, push and launcher badges.
const FROM_GRADLE = [
  ...android(['USE_BIOMETRIC', 'USE_FINGERPRINT', 'READ_APP_BADGE']),
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.c2dm.permission.RECEIVE',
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

/** Takes away what libraries ask for and the app never uses. */
module.exports = (config) => {
  const unused = [...FROM_PACKAGES, ...FROM_GRADLE];
  const blocked = AndroidConfig.Permissions.withBlockedPermissions(config, unused);
  // Reminders are local, and a free Apple account cannot sign an app that claims push.
  return withEntitlementsPlist(blocked, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
