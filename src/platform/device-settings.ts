import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import type { DeviceSettings } from '../core/ports/device';

export function createPhoneDeviceSettings(): DeviceSettings {
  return {
    getLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    prefersDarkTheme: () => Appearance.getColorScheme() === 'dark',
  };
}
