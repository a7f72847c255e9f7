const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * From Android 15 a TextView breaks lines by glyph bounds, while React Native measures by glyph advances. A glyph
 * that overhangs its advance could wrap the last word of a paragraph onto a line that is clipped.
 */
module.exports = function withAdvanceLineBreaks(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    return modConfig;
  });
};
