import { Directory, File, Paths } from 'expo-file-system';

import { getContentFilesModule } from '../../../modules/content-files';
import type { Checkpoint } from '../../core/async/checkpoint';
import type { ExternalFile, FileSource } from '../../core/ports/files';
import { translateReadErrors } from './file-errors';
import { openLocalSource } from './local-files';

export function isContentUri(uri: string): boolean {
  return uri.startsWith('content://');
}

export async function getDisplayName(uri: string): Promise<string> {
  return isContentUri(uri) ? getContentFilesModule().getDisplayName(uri) : Paths.basename(uri);
}

/** Wraps a user's own file, at a `content://` or a `file://` URI. The app only reads it. */
export function createOriginalFile(uri: string, name: string, directoryNames: string[] = []): ExternalFile {
  return {
    // Names that come from iOS or macOS have decomposed Hangul syllables.
    name: name.normalize('NFC'),
    directoryNames: directoryNames.map((directoryName) => directoryName.normalize('NFC')),
    temporaryUri: null,
    openSource: () => (isContentUri(uri) ? openContentSource(uri) : openLocalSource(new File(uri))),
    async release() {},
  };
}

/** Lists every file under the picked directory `rootUri`, recursively. */
export async function listOriginalFiles(rootUri: string, checkpoint: Checkpoint): Promise<ExternalFile[]> {
  const files: ExternalFile[] = [];

  async function visitDirectory(directoryUri: string, directoryNames: string[]) {
    for (const { uri, name, isDirectory } of await listChildren(directoryUri)) {
      if (isDirectory) await visitDirectory(uri, [...directoryNames, name]);
      else files.push(createOriginalFile(uri, name, directoryNames));
      await checkpoint();
    }
  }

  await translateReadErrors(async () => visitDirectory(rootUri, [await getDisplayName(rootUri)]));
  return files;
}

async function listChildren(directoryUri: string) {
  if (isContentUri(directoryUri)) return getContentFilesModule().listDirectory(directoryUri);
  return new Directory(directoryUri)
    .list()
    .map((child) => ({ uri: child.uri, name: child.name, isDirectory: child instanceof Directory }));
}

async function openContentSource(uri: string): Promise<FileSource> {
  const contentFiles = getContentFilesModule();
  const { readerId, size } = await translateReadErrors(() => contentFiles.openReader(uri));
  return {
    size,
    readBytes: (offset, length) =>
      translateReadErrors(() => contentFiles.readBytes(readerId, offset, length)),
    close: () => contentFiles.closeReader(readerId),
  };
}
