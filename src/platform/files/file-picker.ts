import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createCheckpoint } from '../../core/async/checkpoint';
import { toAppError } from '../../core/errors';
import { createId } from '../../core/ids';
import type { Clock } from '../../core/ports/clock';
import type { FilePicker } from '../../core/ports/file-exchange';
import type { ExternalFile } from '../../core/ports/files';
import { translateReadErrors } from './file-errors';
import { createTemporaryFile, moveLocalFile } from './local-files';
import { createOriginalFile, listOriginalFiles } from './original-files';

const PICKED_FILES_DIRECTORY = 'picked';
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
      if (assets === null) return [];
      // The iOS picker returns the system's own temporary copy. The Android picker returns the original.
      if (Platform.OS === 'ios') return Promise.all(assets.map(moveToCache));
      return assets.map(({ uri, name }) => createOriginalFile(uri, name));
    },
    async pickDirectory() {
      const directory = await showDirectoryPicker();
      return directory && listOriginalFiles(directory.uri, createCheckpoint(clock));
    },
  };
}

/** iOS may delete its copy soon after the picker closes, before a long import has reached it. */
async function moveToCache({ uri, name }: DocumentPickerAsset): Promise<ExternalFile> {
  const pickedFile = new File(uri);
  const cachedFile = new File(Paths.cache, PICKED_FILES_DIRECTORY, createId());
  // A package directory is not a file. Its import reports that, without failing the other files.
  if (pickedFile.exists) await moveLocalFile(pickedFile, cachedFile);
  return createTemporaryFile(cachedFile.uri, name);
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
