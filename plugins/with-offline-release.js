const withAndroidSourceFile = require('./with-android-source-file');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`;

/**
 * Removes from release builds the permissions that only a development build needs. `blockedPermissions` applies
 * to every build type, and would disconnect a development build from Metro.
 */
module.exports = function withOfflineRelease(config) {
  return withAndroidSourceFile(config, { path: 'release/AndroidManifest.xml', content: RELEASE_MANIFEST });
};
