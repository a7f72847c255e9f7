import { Paths } from 'expo-file-system';
import type { ComponentType } from 'react';

import type { PlatformPorts } from '../core/ports/platform';
import { createPhoneClock } from './clock';
import { createPhoneDeviceSettings } from './device-settings';
import { createPhoneFileExporter } from './files/file-exporter';
import { createPhoneFilePicker } from './files/file-picker';
import { createPhoneFileStore } from './files/file-store';
import { createPhoneIncomingFiles } from './files/incoming-files';
import { createPhoneImageProcessor } from './image-processor';
import { createPhoneScreenControl } from './screen-control';
import { createPhoneSpeechPorts } from './speech/phone-speech';
import { createPhoneFontRegistry } from './text/font-registry';
import { LayoutHost } from './text/layout-host';
import { createLayoutQueue } from './text/layout-queue';
import { createPhoneLineMeasurer } from './text/line-measurer';
import { createPhoneVolumeKeys } from './volume-keys';

/** Returns the phone's ports, and the component that must be mounted for the line measurer to work. */
export function createPhonePlatform(): { platform: PlatformPorts; PlatformHost: ComponentType } {
  const clock = createPhoneClock();
  const layoutQueue = createLayoutQueue();
  return {
    platform: {
      clock,
      documents: createPhoneFileStore(Paths.document, clock),
      cache: createPhoneFileStore(Paths.cache, clock),
      filePicker: createPhoneFilePicker(clock),
      incomingFiles: createPhoneIncomingFiles(),
      fileExporter: createPhoneFileExporter(Paths.cache),
      imageProcessor: createPhoneImageProcessor(),
      fonts: createPhoneFontRegistry(),
      lineMeasurer: createPhoneLineMeasurer(layoutQueue),
      deviceSettings: createPhoneDeviceSettings(),
      screen: createPhoneScreenControl(),
      volumeKeys: createPhoneVolumeKeys(),
      speech: createPhoneSpeechPorts(),
    },
    PlatformHost: () => <LayoutHost queue={layoutQueue} />,
  };
}
