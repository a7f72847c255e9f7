import { Platform } from 'react-native';

import { getVolumeKeysModule } from '../../modules/volume-keys';
import type { VolumeKeys } from '../core/ports/device';

export function createPhoneVolumeKeys(): VolumeKeys {
  return {
    // App Review guideline 2.5.9 forbids altering the function of the volume keys.
    isEnabledByDefault: Platform.OS === 'android',
    subscribe(listener) {
      const subscription = getVolumeKeysModule().addListener('onKeyPress', ({ key }) => listener(key));
      return () => subscription.remove();
    },
  };
}
