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
import { mediaSessionContract, schedulerContract, speechEngineContract } from '../../contracts/speech';
import { createFakePlatform } from '../../fakes/fake-platform';
import { createFakeSpeechPorts } from '../../fakes/fake-speech-ports';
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

describeContract('speech engine', speechEngineContract, () => {
  const { engine } = createFakeSpeechPorts();
  return { engine, finishUtterance: (type) => engine.finishUtterance(type) };
});

describeContract('media session', mediaSessionContract, () => {
  const { mediaSession } = createFakeSpeechPorts();
  return { mediaSession, sendCommand: mediaSession.sendCommand, getShownState: () => mediaSession.state };
});

describeContract('scheduler', schedulerContract, () => {
  const { scheduler } = createFakeSpeechPorts();
  return {
    scheduler,
    expireAlarms() {
      for (const name of scheduler.alarmDelays.keys()) void scheduler.expireAlarm(name);
    },
  };
});
