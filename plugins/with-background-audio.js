const { withInfoPlist } = require('expo/config-plugins');

/** Read-aloud needs the 'audio' mode. This also drops 'fetch', which expo-task-manager adds and nothing uses. */
module.exports = function withBackgroundAudio(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['audio'];
    return modConfig;
  });
};
