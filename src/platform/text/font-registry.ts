import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

import { getFontStylesModule } from '../../../modules/font-styles';
import { toAppError } from '../../core/errors';
import type { FontRegistry } from '../../core/ports/fonts';

/** The family name inside the font files, which iOS uses. `app.json` gives Android the same name. */
const BUNDLED_SERIF_FAMILY = 'Gowun Batang';

const ANDROID_SYSTEM_FONTS = {
  systemFamily: 'sans-serif',
  systemSerifFamily: 'serif',
  systemMonospaceFamily: 'monospace',
  otherSystemFonts: [],
};

const IOS_SYSTEM_FONTS = {
  systemFamily: 'system-ui',
  systemSerifFamily: 'ui-serif',
  systemMonospaceFamily: 'ui-monospace',
  otherSystemFonts: ['Avenir Next', 'Charter', 'Georgia', 'Palatino'].map((name) => ({ name, family: name })),
};

export function createPhoneFontRegistry(): FontRegistry {
  return {
    ...(Platform.OS === 'ios' ? IOS_SYSTEM_FONTS : ANDROID_SYSTEM_FONTS),
    bundledSerifFamily: BUNDLED_SERIF_FAMILY,
    async registerFont(family, uri) {
      try {
        await loadAsync(family, uri);
      } catch (error) {
        throw toAppError(error, 'invalid-font');
      }
      if (Platform.OS === 'android') getFontStylesModule().deriveStyles(family);
    },
  };
}
