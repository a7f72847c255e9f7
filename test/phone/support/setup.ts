// Replaces only the native layer, so that the JavaScript of every Expo library runs as it does on a phone.
import { beforeEach, jest } from '@jest/globals';

import '../native/module-registry';
import { resetDevice } from '../native/device';
import { resetImageManipulator } from '../native/image-manipulator';
import { resetReadAloud } from '../native/read-aloud';
import { resetDatabase } from '../native/sqlite';
import { resetUserFiles } from '../native/user-files';

jest.mock('react-native/Libraries/Text/Text', () => jest.requireActual('../native/text'));
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('../native/modal'));

// In development, expo-sqlite connects its inspector to Metro.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));

jest.mock('react-native-safe-area-context', () => {
  const metrics = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  };
  return { ...jest.requireActual<object>('react-native-safe-area-context'), initialWindowMetrics: metrics };
});

// The jestSetup file of FlashList 2.0 also replaces FlashList with an export that the package lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 120, height: 100 }),
}));

// @exodus/bytes selects its code path at load. A phone has no Buffer, but the fixtures need it afterwards.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;

beforeEach(() => {
  // Native events and promises update the tree outside `act`, as on a phone. Tests wait for their results.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetDevice();
  resetUserFiles();
  resetImageManipulator();
  resetReadAloud();
  resetDatabase();
});
