// The entry of the bundle that runs the contracts against the dev entry's stand-ins, inside a page.
import fontUri from '@expo-google-fonts/gowun-batang/400Regular/GowunBatang_400Regular.ttf';

import { createBlobSource } from '../../dev/stand-ins/blob-files';
import { createBrowserPlatform } from '../../dev/stand-ins/browser-platform';
import { createOpfsFileStore } from '../../dev/stand-ins/opfs-file-store';
import type { ExternalFile } from '../../src/core/ports/files';
import type { PlatformPorts } from '../../src/core/ports/platform';
import type { TextFile } from './file-exchange';
import { SOURCE_CONTENT } from './files';
import { IMAGE_SIZE } from './images';
import * as contracts from './index';

const platformPromise = createBrowserPlatform(new URLSearchParams());
const corruptUri = URL.createObjectURL(new Blob(['neither an image nor a font']));

function createDataTransfer(files: TextFile[]): DataTransfer {
  const dataTransfer = new DataTransfer();
  for (const { name, text } of files) dataTransfer.items.add(new File([text], name));
  return dataTransfer;
}

function selectFiles(files: TextFile[]) {
  HTMLInputElement.prototype.click = function answerDialog() {
    this.files = createDataTransfer(files).files;
    this.dispatchEvent(new Event(files.length > 0 ? 'change' : 'cancel'));
  };
}

function recordDownloads(): () => Promise<TextFile[]> {
  const links: HTMLAnchorElement[] = [];
  HTMLAnchorElement.prototype.click = function recordLink() {
    links.push(this);
  };
  return () =>
    Promise.all(
      links.map(async (link) => ({ name: link.download, text: await (await fetch(link.href)).text() })),
    );
}

async function readImageSize(file: ExternalFile) {
  const source = await file.openSource();
  const { width, height } = await createImageBitmap(new Blob([await source.readBytes(0, source.size)]));
  return { width, height };
}

const SUBJECT_FACTORIES: Record<keyof typeof contracts, (platform: PlatformPorts) => unknown> = {
  byteSourceContract: () => createBlobSource(new Blob([SOURCE_CONTENT])),
  clockContract: ({ clock }) => clock,
  deviceSettingsContract: ({ deviceSettings }) => deviceSettings,
  fileExporterContract: ({ fileExporter, cache }) => ({
    fileExporter,
    cache,
    readSavedFiles: recordDownloads(),
  }),
  filePickerContract: ({ filePicker }) => ({ filePicker, selectFiles }),
  fileStoreContract: () => createOpfsFileStore(crypto.randomUUID()),
  fontRegistryContract: ({ fonts }) => ({ fonts, fontUri, corruptUri }),
  imageProcessorContract: ({ imageProcessor }) => ({
    imageProcessor,
    imageUri: Object.assign(document.createElement('canvas'), IMAGE_SIZE).toDataURL(),
    corruptUri,
    readImageSize,
  }),
  incomingFilesContract: ({ incomingFiles }) => ({
    incomingFiles,
    sendFile: (file: TextFile) =>
      dispatchEvent(new DragEvent('drop', { dataTransfer: createDataTransfer([file]) })),
  }),
  lineMeasurerContract: ({ lineMeasurer }) => lineMeasurer,
  screenContract: ({ screen }) => ({
    screen,
    hasSystemBrightness: () => document.getElementById('screen-dimmer')?.hidden,
  }),
  volumeKeysContract: ({ volumeKeys }) => ({
    volumeKeys,
    pressKey: (key: string) =>
      dispatchEvent(new KeyboardEvent('keydown', { key: key === 'up' ? 'ArrowLeft' : 'ArrowRight' })),
  }),
};

export async function runContractCase(
  contractName: keyof typeof contracts,
  caseIndex: number,
): Promise<unknown> {
  return contracts[contractName][caseIndex].run(SUBJECT_FACTORIES[contractName](await platformPromise));
}
