import type { Clock } from './clock';
import type { DeviceSettings, ScreenControl, VolumeKeys } from './device';
import type { FileExporter, FilePicker, IncomingFiles } from './file-exchange';
import type { FileStore } from './files';
import type { FontRegistry } from './fonts';
import type { ImageProcessor } from './images';
import type { LineMeasurer } from './line-measurer';
import type { SpeechPorts } from './speech';

/** Everything that the app needs from a device. An entry point builds it and passes it to `createApp`. */
export interface PlatformPorts {
  clock: Clock;
  /** Permanent storage. */
  documents: FileStore;
  /** Storage for data that can be rebuilt. The system may clear it at any time. */
  cache: FileStore;
  filePicker: FilePicker;
  incomingFiles: IncomingFiles;
  fileExporter: FileExporter;
  imageProcessor: ImageProcessor;
  fonts: FontRegistry;
  lineMeasurer: LineMeasurer;
  deviceSettings: DeviceSettings;
  screen: ScreenControl;
  volumeKeys: VolumeKeys;
  speech: SpeechPorts;
}
