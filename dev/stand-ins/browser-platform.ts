import type { PlatformPorts } from '../../src/core/ports/platform';
import { TemporaryFiles } from './blob-files';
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
  const temporaryFiles = new TemporaryFiles();
  const cache = createOpfsFileStore('cache', temporaryFiles);
  return {
    clock: createBrowserClock(),
    documents: createOpfsFileStore('documents', temporaryFiles),
    cache,
    filePicker: createBrowserFilePicker(temporaryFiles),
    incomingFiles: createDroppedFiles(temporaryFiles),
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
