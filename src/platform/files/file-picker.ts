import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { createCheckpoint } from '../../core/async/checkpoint';
import { toAppError } from '../../core/errors';
import type { Clock } from '../../core/ports/clock';
import type { FilePicker } from '../../core/ports/file-exchange';
import { translateReadErrors } from './file-errors';
import { createTemporaryFile } from './local-files';
import { createOriginalFile, listOriginalFiles } from './original-files';

/** The `code` with which `Directory.pickDirectoryAsync` rejects on cancel, on Android and on iOS. */
const CANCEL_ERROR_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

export function createPhoneFilePicker(clock: Clock): FilePicker {
  return {
    async pickFiles(purpose) {
      const { assets } = await translateReadErrors(() =>
        getDocumentAsync({
          // Providers disagree on the MIME types of .cbz, .epub and fonts, so any filter disables valid files.
          type: '*/*',
          multiple: purpose === 'books',
          // The picker would copy on the UI thread, which freezes the app for a large file.
          copyToCacheDirectory: false,
        }),
      );
      // The iOS picker returns the system's own temporary copy. The Android picker returns the original.
      const createFile = Platform.OS === 'ios' ? createTemporaryFile : createOriginalFile;
      return (assets ?? []).map(({ uri, name }) => createFile(uri, name));
    },
    async pickDirectory() {
      const directory = await showDirectoryPicker();
      return directory && listOriginalFiles(directory.uri, createCheckpoint(clock));
    },
  };
}

/** Resolves with null on cancel. On iOS the directory's security scope stays open until the app exits. */
export async function showDirectoryPicker(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCEL_ERROR_CODES.includes((error as { code?: unknown }).code)) return null;
    throw toAppError(error);
  }
}
