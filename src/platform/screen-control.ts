import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import { createSerialQueue } from '../core/async/serial-queue';
import type { ScreenControl } from '../core/ports/device';

const KEEP_AWAKE_TAG = 'reader';

export function createPhoneScreenControl(): ScreenControl {
  const enqueue = createSerialQueue();
  return {
    setBrightness: Platform.OS === 'ios' ? createDeviceBrightnessSetter() : setWindowBrightness,
    setKeepAwake: (isEnabled) =>
      enqueue(async () => {
        // Android ignores the activation of a tag that is still held for a destroyed activity.
        await deactivateKeepAwake(KEEP_AWAKE_TAG);
        if (isEnabled) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      }),
  };
}

function setWindowBrightness(level: number | null): Promise<void> {
  return level === null ? restoreSystemBrightnessAsync() : setBrightnessAsync(level);
}

/** iOS has one brightness for the whole device, so the user's level is restored whenever the app is not active. */
function createDeviceBrightnessSetter(): ScreenControl['setBrightness'] {
  const enqueue = createSerialQueue();
  let requestedLevel: number | null = null;
  let savedSystemLevel: number | null = null;

  async function applyBrightness() {
    const level = AppState.currentState === 'active' ? requestedLevel : null;
    if (level !== null) {
      savedSystemLevel ??= await getBrightnessAsync();
      await setBrightnessAsync(level);
    } else if (savedSystemLevel !== null) {
      await setBrightnessAsync(savedSystemLevel);
      savedSystemLevel = null;
    }
  }

  AppState.addEventListener('change', () => enqueue(applyBrightness));
  return (level) => {
    requestedLevel = level;
    return enqueue(applyBrightness);
  };
}
