import {
  byteSourceContract,
  clockContract,
  deviceSettingsContract,
  fileStoreContract,
  incomingFilesContract,
  lineMeasurerContract,
  volumeKeysContract,
} from '../../contracts';
import { describeContract } from '../../contracts/describe-contract';
import { SOURCE_CONTENT } from '../../contracts/files';
import { createFakePlatform } from '../../fakes/fake-platform';
import { createMemoryFile } from '../../fakes/memory-file-store';

// The other fakes are stubs with fixed results, to which no contract applies.
describeContract('byte source', byteSourceContract, () =>
  createMemoryFile('file', SOURCE_CONTENT).openSource(),
);
describeContract('clock', clockContract, () => createFakePlatform().clock);
describeContract('device settings', deviceSettingsContract, () => createFakePlatform().deviceSettings);
describeContract('file store', fileStoreContract, () => createFakePlatform().documents);
describeContract('line measurer', lineMeasurerContract, () => createFakePlatform().lineMeasurer);

describeContract('incoming files', incomingFilesContract, () => {
  const { incomingFiles } = createFakePlatform();
  return { incomingFiles, sendFile: ({ name, text }) => incomingFiles.emit(createMemoryFile(name, text)) };
});

describeContract('volume keys', volumeKeysContract, () => {
  const { volumeKeys } = createFakePlatform();
  return { volumeKeys, pressKey: volumeKeys.emit };
});
