import { render } from '@testing-library/react-native';
import { imageMeta } from 'image-meta';

import type { ExternalFile } from '../../src/core/ports/files';
import { createPhonePlatform } from '../../src/platform/phone-platform';
import * as contracts from '../contracts';
import { describeContract } from '../contracts/describe-contract';
import { SOURCE_CONTENT } from '../contracts/files';
import { IMAGE_SIZE } from '../contracts/images';
import { mediaSessionContract, schedulerContract, speechEngineContract } from '../contracts/speech';
import { writeText } from '../contracts/text-files';
import { createJpegHeader } from '../fixtures/images';
import { device, SYSTEM_BRIGHTNESS, volumeKeysModule } from './native/device';
import { expireAlarms, finishUtterance, readAloudModule, readAloudState } from './native/read-aloud';
import { createIncomingUri, dialogs, selectFiles, USER_DIRECTORY, writeUserFile } from './native/user-files';

const createPorts = () => createPhonePlatform().platform;

async function readImageSize(file: ExternalFile) {
  const source = await file.openSource();
  const { width, height } = imageMeta(await source.readBytes(0, source.size));
  return { width, height };
}

describeContract('clock', contracts.clockContract, () => createPorts().clock);
describeContract('device settings', contracts.deviceSettingsContract, () => createPorts().deviceSettings);
describeContract('file store', contracts.fileStoreContract, () => createPorts().documents);

describeContract('stored file', contracts.byteSourceContract, async () => {
  const { documents } = createPorts();
  await writeText(documents, 'books/file', SOURCE_CONTENT);
  return documents.openSource('books/file');
});

describeContract('picked file', contracts.byteSourceContract, async () => {
  selectFiles({ 'book.txt': SOURCE_CONTENT });
  const [file] = await createPorts().filePicker.pickFiles('books');
  return file.openSource();
});

describeContract('file picker', contracts.filePickerContract, () => ({
  ...createPorts(),
  selectFiles: (files) => selectFiles(Object.fromEntries(files.map(({ name, text }) => [name, text]))),
}));

describeContract('incoming files', contracts.incomingFilesContract, () => ({
  ...createPorts(),
  sendFile: ({ name, text }) => dialogs.urlOpened.emit({ url: createIncomingUri(writeUserFile(name, text)) }),
}));

describeContract('file exporter', contracts.fileExporterContract, () => {
  dialogs.pickedDirectory = USER_DIRECTORY;
  return {
    ...createPorts(),
    readSavedFiles: async () =>
      USER_DIRECTORY.list().map((file) => ({ name: file.name, text: file.textSync() })),
  };
});

describeContract('image processor', contracts.imageProcessorContract, () => ({
  ...createPorts(),
  imageUri: writeUserFile('image.jpg', createJpegHeader(IMAGE_SIZE.width, IMAGE_SIZE.height)).uri,
  corruptUri: writeUserFile('corrupt.jpg', 'not an image').uri,
  readImageSize,
}));

describeContract('font registry', contracts.fontRegistryContract, () => ({
  ...createPorts(),
  fontUri: writeUserFile('font.otf', 'OTTO').uri,
  corruptUri: writeUserFile('corrupt.otf', 'not a font').uri,
}));

describeContract('line measurer', contracts.lineMeasurerContract, () => {
  const { platform, PlatformHost } = createPhonePlatform();
  render(<PlatformHost />);
  return platform.lineMeasurer;
});

describeContract('screen', contracts.screenContract, () => ({
  ...createPorts(),
  hasSystemBrightness: () => device.brightness === SYSTEM_BRIGHTNESS,
}));

describeContract('volume keys', contracts.volumeKeysContract, () => ({
  ...createPorts(),
  pressKey: (key) => volumeKeysModule.emit('onKeyPress', { key }),
}));

describeContract('speech engine', speechEngineContract, () => ({ ...createPorts().speech, finishUtterance }));
describeContract('scheduler', schedulerContract, () => ({ ...createPorts().speech, expireAlarms }));

describeContract('media session', mediaSessionContract, () => ({
  ...createPorts().speech,
  sendCommand: (command) => readAloudModule.emit('onCommand', { command }),
  getShownState: () => readAloudState.sessionState,
}));
