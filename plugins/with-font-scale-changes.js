const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Keeps the activity, and so the open book and any unsaved edit, when the system text size changes. */
module.exports = function withFontScaleChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configChanges = new Set(activity.$['android:configChanges'].split('|')).add('fontScale');
    activity.$['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });
};
