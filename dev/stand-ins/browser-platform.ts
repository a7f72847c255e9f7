import type { PlatformPorts } from '../../src/core/ports/platform';
import {
  createArrowKeys,
  createBrowserClock,
  createBrowserDeviceSettings,
  createBrowserScreen,
} from './device';
import { createBrowserFilePicker, createDownloadExporter, createDroppedFiles } from './file-exchange';
import { createBrowserFontRegistry } from './fonts';
import { createCanvasImageProcessor } from './image-processor';
import { createDomLineMeasurer } from './line-measurer';
import { createOpfsFileStore } from './opfs-file-store';
import { createBrowserSpeechPorts } from './speech/browser-speech';

/** `query` is the page's query string. `?speech=fake` selects the fake speech engine. */
export async function createBrowserPlatform(query: URLSearchParams): Promise<PlatformPorts> {
  const cache = createOpfsFileStore('cache');
  return {
    clock: createBrowserClock(),
    documents: createOpfsFileStore('documents'),
    cache,
    filePicker: createBrowserFilePicker(),
    incomingFiles: createDroppedFiles(),
    fileExporter: createDownloadExporter(cache),
    imageProcessor: createCanvasImageProcessor(),
    fonts: await createBrowserFontRegistry(),
    lineMeasurer: createDomLineMeasurer(),
    deviceSettings: createBrowserDeviceSettings(),
    screen: createBrowserScreen(),
    volumeKeys: createArrowKeys(),
    speech: createBrowserSpeechPorts(query),
  };
}
