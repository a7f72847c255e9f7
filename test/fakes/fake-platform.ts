import { setImmediate } from 'node:timers/promises';

import { createEmitter } from '../../src/core/async/emitter';
import type { VolumeKey } from '../../src/core/ports/device';
import type { PlatformPorts } from '../../src/core/ports/platform';
import { createFakeSpeechPorts } from './fake-speech-ports';
import { createFixedWidthMeasurer } from './fixed-width-measurer';
import { createMemoryFile, createMemoryFileStore } from './memory-file-store';

/** Ports that run in Node. The image processor's output is the JSON of its arguments. */
export function createFakePlatform(overrides: Partial<PlatformPorts> = {}): PlatformPorts {
  return {
    clock: { now: () => Date.now(), yieldToEventLoop: () => setImmediate() },
    documents: createMemoryFileStore(),
    cache: createMemoryFileStore(),
    filePicker: { pickFiles: async () => [], pickDirectory: async () => null },
    incomingFiles: createEmitter(),
    fileExporter: { destinations: ['save'], exportFile: async () => true },
    imageProcessor: {
      createThumbnail: async (imageUri, region, targetWidth) =>
        createMemoryFile('thumbnail.jpg', JSON.stringify({ imageUri, region, targetWidth })),
      async *cutTiles(imageUri, regions) {
        for (const region of regions)
          yield createMemoryFile('tile.jpg', JSON.stringify({ imageUri, region }));
      },
    },
    fonts: {
      systemFamily: 'System',
      systemSerifFamily: 'serif',
      systemMonospaceFamily: 'monospace',
      bundledSerifFamily: 'Gowun Batang',
      otherSystemFonts: [],
      async registerFont() {},
    },
    lineMeasurer: createFixedWidthMeasurer(),
    deviceSettings: { getLanguages: () => ['en'], prefersDarkTheme: () => false },
    screen: { async setBrightness() {}, async setKeepAwake() {} },
    volumeKeys: { ...createEmitter<VolumeKey>(), isEnabledByDefault: true },
    speech: createFakeSpeechPorts(),
    ...overrides,
  };
}
