import { File } from 'expo-file-system';
import { AppState, Dimensions, PermissionsAndroid, Platform, ScrollView } from 'react-native';

import { createEmitter } from '../../../src/core/async/emitter';
import { registerNativeModule } from './module-registry';

export const SYSTEM_BRIGHTNESS = 0.6;
const FONT_SIGNATURES = ['OTTO', '\0\x01\0\0'];
const ANDROID_API_LEVEL = 35;
const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

function createDeviceState() {
  return {
    brightness: SYSTEM_BRIGHTNESS,
    keepAwakeTags: new Set<string>(),
    backupExclusions: [] as string[],
    fontFamiliesWithStyles: [] as string[],
    appStateChanged: createEmitter<string>(),
  };
}

export const device = createDeviceState();

export function resetDevice(): void {
  Object.assign(device, createDeviceState());
  AppState.currentState = 'active';
}

export function setAppState(state: 'active' | 'inactive' | 'background'): void {
  AppState.currentState = state;
  device.appStateChanged.emit(state);
}

AppState.addEventListener = (_type, listener) => ({ remove: device.appStateChanged.subscribe(listener) });
Dimensions.set({ window: WINDOW, screen: WINDOW });
if (Platform.OS === 'android') Object.defineProperty(Platform, 'Version', { get: () => ANDROID_API_LEVEL });
PermissionsAndroid.request = async () => 'granted';
globalThis.requestIdleCallback = setImmediate;
// Under Jest, Reanimated treats a scroll view as a DOM element.
Object.assign(ScrollView.prototype, {
  getScrollableNode() {
    return this;
  },
  addEventListener() {},
  removeEventListener() {},
});

export const volumeKeysModule = registerNativeModule('VolumeKeys', {});

registerNativeModule('ExpoBrightness', {
  getBrightnessAsync: async () => device.brightness,
  setBrightnessAsync: async (level: number) => void (device.brightness = level),
  ...(Platform.OS === 'android' && {
    restoreSystemBrightnessAsync: async () => void (device.brightness = SYSTEM_BRIGHTNESS),
  }),
});

registerNativeModule('ExpoKeepAwake', {
  activate: async (tag: string) => void device.keepAwakeTags.add(tag),
  deactivate: async (tag: string) => void device.keepAwakeTags.delete(tag),
});

registerNativeModule('ExpoAsset', { downloadAsync: async (fileUri: string) => fileUri });

registerNativeModule('ExpoFontLoader', {
  getLoadedFonts: () => [],
  async loadAsync(family: string, uri: string) {
    const signature = Buffer.from(new File(uri).bytesSync()).toString('latin1', 0, 4);
    if (!FONT_SIGNATURES.includes(signature)) throw new Error(`Could not create font '${family}'`);
  },
});

if (Platform.OS === 'android') {
  registerNativeModule('FontStyles', {
    deriveStyles: (family: string) => void device.fontFamiliesWithStyles.push(family),
  });
} else {
  registerNativeModule('BackupExclusion', {
    excludeDirectory: async (uri: string) => void device.backupExclusions.push(uri),
  });
}
