import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { getContentFilesModule } from '../../../modules/content-files';
import { toAppError } from '../../core/errors';
import { createId } from '../../core/ids';
import type { ExportRequest, FileExporter } from '../../core/ports/file-exchange';
import { translateWriteErrors } from './file-errors';
import { showDirectoryPicker } from './file-picker';
import { assertFileExists, deleteLocalFile, getChildUri, moveLocalFile } from './local-files';

export function createPhoneFileExporter(cacheRoot: Directory): FileExporter {
  const saveFile = Platform.OS === 'ios' ? saveToDirectory : saveAsDocument;
  return {
    destinations: ['save', 'share'],
    exportFile: (request) =>
      translateWriteErrors(async () => {
        const file = new File(cacheRoot, request.cachePath);
        assertFileExists(file);
        if (request.destination === 'share') {
          await shareFile(file, request);
          return true;
        }
        try {
          return await saveFile(file, request);
        } finally {
          await deleteLocalFile(file);
        }
      }),
  };
}

/**
 * The share sheet shows the name on disk. The receiving app may read the file after the sheet has closed, so it
 * stays under the directory of `cachePath`, which the next launch empties.
 */
async function shareFile(file: File, { fileName, mimeType }: ExportRequest): Promise<void> {
  const namedFile = getChildFile(new Directory(file.parentDirectory, createId()), fileName);
  await moveLocalFile(file, namedFile);
  await shareAsync(namedFile.uri, { mimeType });
}

/** Android's directory picker refuses the Downloads directory; its save dialog does not. */
async function saveAsDocument(file: File, { fileName, mimeType }: ExportRequest): Promise<boolean> {
  const contentFiles = getContentFilesModule();
  const documentUri = await contentFiles.createDocument(fileName, mimeType);
  if (documentUri === null) return false;
  await contentFiles.writeDocument(documentUri, file.uri);
  return true;
}

async function saveToDirectory(file: File, { fileName }: ExportRequest): Promise<boolean> {
  const directory = await showDirectoryPicker();
  if (directory === null) return false;
  const target = findUnusedFile(directory, fileName);
  try {
    await file.copy(target);
  } catch (error) {
    await deleteLocalFile(target);
    throw toAppError(error, Paths.availableDiskSpace < file.size ? 'storage-full' : 'unexpected');
  }
  return true;
}

/** Returns the first of "name.txt", "name (2).txt", ... that does not exist in `directory`. */
function findUnusedFile(directory: Directory, fileName: string): File {
  const extensionIndex = fileName.includes('.') ? fileName.lastIndexOf('.') : fileName.length;
  const stem = fileName.slice(0, extensionIndex);
  const extension = fileName.slice(extensionIndex);
  let file = getChildFile(directory, fileName);
  for (let copyNumber = 2; file.exists; copyNumber += 1) {
    file = getChildFile(directory, `${stem} (${copyNumber})${extension}`);
  }
  return file;
}

function getChildFile(directory: Directory, fileName: string): File {
  return new File(getChildUri(directory.uri, fileName));
}
