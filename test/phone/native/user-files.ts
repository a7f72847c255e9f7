// The files outside the app's stores, and the system dialogs that give access to them.
import { jest } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { Linking, Platform } from 'react-native';

import { createEmitter } from '../../../src/core/async/emitter';
import { registerNativeModule } from './module-registry';

type FileContent = string | Uint8Array;

/** The mock of expo-file-system puts the app's container at "file:///mock/". */
export const USER_DIRECTORY = new Directory('file:///user-storage/');
export const PICKER_INBOX = new Directory('file:///mock/tmp/app.offlinenovelreader-Inbox/');
const CONTENT_URI_PREFIX = 'content://provider/document/';

function createDialogState() {
  return {
    pickedFiles: [] as File[],
    /** The answer to the directory picker and the save dialog. Null cancels them. */
    pickedDirectory: null as Directory | null,
    sharedUris: [] as string[],
    launchUri: null as string | null,
    urlOpened: createEmitter<{ url: string }>(),
  };
}

export const dialogs = createDialogState();

export function resetUserFiles(): void {
  Object.assign(dialogs, createDialogState());
  for (const directory of [Paths.document, Paths.cache, USER_DIRECTORY, PICKER_INBOX]) {
    if (directory.exists) directory.delete();
    directory.create({ intermediates: true });
  }
}

function getChildFile(directory: Directory, path: string): File {
  return new File(directory.uri + path.split('/').map(encodeURIComponent).join('/'));
}

function writeFile(directory: Directory, path: string, content: FileContent): File {
  const file = getChildFile(directory, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

export function writeUserFile(path: string, content: FileContent): File {
  return writeFile(USER_DIRECTORY, path, content);
}

/** Sets the answer to the next file picker. `files` maps each file name to its content. */
export function selectFiles(files: Record<string, FileContent>): void {
  dialogs.pickedFiles = Object.entries(files).map(([name, content]) => writeUserFile(name, content));
}

/** Sets the answer to the next directory picker or save dialog. */
export function selectEmptyDirectory(): Directory {
  const directory = new Directory(USER_DIRECTORY, 'exports/');
  directory.create();
  dialogs.pickedDirectory = directory;
  return directory;
}

/** Returns the URI that the app receives when the user opens `file` with it. */
export function createIncomingUri(file: File): string {
  return grantAccess(file, new Directory(Paths.document, 'Inbox/'));
}

/** Android grants access to the original; iOS puts a copy with a decomposed name in `inbox`. */
function grantAccess(file: File, inbox: Directory): string {
  if (Platform.OS === 'android') return toContentUri(file);
  return writeFile(inbox, file.name.normalize('NFD'), file.bytesSync()).uri;
}

/** A content URI holds only an index into this array, since real ones need not reveal a name either. */
const documents: (File | Directory)[] = [];

function toContentUri(entry: File | Directory): string {
  return CONTENT_URI_PREFIX + (documents.push(entry) - 1);
}

function getDocumentIndex(contentUri: string): number {
  return parseInt(contentUri.slice(CONTENT_URI_PREFIX.length), 10);
}

jest
  .mocked(readDirectoryAsync)
  .mockImplementation(async (uri) => new Directory(uri).list().map((child) => child.name));

Linking.getInitialURL = async () => dialogs.launchUri;
Linking.addEventListener = (_type, listener) => ({ remove: dialogs.urlOpened.subscribe(listener) });

Directory.pickDirectoryAsync = async () => {
  const { pickedDirectory } = dialogs;
  if (pickedDirectory)
    return Platform.OS === 'ios' ? pickedDirectory : new Directory(toContentUri(pickedDirectory));
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  throw Object.assign(new Error('The picker was cancelled'), { code });
};

registerNativeModule('ExpoDocumentPicker', {
  async getDocumentAsync() {
    if (dialogs.pickedFiles.length === 0) return { canceled: true, assets: null };
    const assets = dialogs.pickedFiles.map((file) => ({
      uri: grantAccess(file, PICKER_INBOX),
      name: Platform.OS === 'ios' ? file.name.normalize('NFD') : file.name,
    }));
    return { canceled: false, assets };
  },
});

registerNativeModule('ExpoSharing', { shareAsync: async (uri: string) => void dialogs.sharedUris.push(uri) });

if (Platform.OS === 'android') {
  const getDocument = (uri: string) => documents[getDocumentIndex(uri)];
  registerNativeModule('ContentFiles', {
    getDisplayName: async (uri: string) => getDocument(uri).name,
    listDirectory: async (uri: string) =>
      getDocument(uri)
        .list()
        .map((child) => ({
          uri: toContentUri(child),
          name: child.name,
          isDirectory: child instanceof Directory,
        })),
    openReader: async (uri: string) => ({
      readerId: getDocumentIndex(uri),
      size: getDocument(uri).bytesSync().length,
    }),
    readBytes: async (readerId: number, offset: number, length: number) =>
      documents[readerId].bytesSync().slice(offset, offset + length),
    closeReader() {},
    createDocument: async (fileName: string) =>
      dialogs.pickedDirectory && toContentUri(writeFile(dialogs.pickedDirectory, fileName, '')),
    writeDocument: async (uri: string, sourceUri: string) =>
      getDocument(uri).write(new File(sourceUri).bytesSync()),
    consumeLaunchIntent() {
      const hasUri = dialogs.launchUri !== null;
      dialogs.launchUri = null;
      return hasUri;
    },
  });
}
