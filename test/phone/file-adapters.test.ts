import { setImmediate } from 'node:timers/promises';

import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { storeExternalFile } from '../../src/core/files/file-operations';
import type { ExternalFile } from '../../src/core/ports/files';
import { createPhonePlatform } from '../../src/platform/phone-platform';
import { readText, writeText } from '../contracts/text-files';
import {
  createIncomingUri,
  dialogs,
  PICKER_INBOX,
  selectFiles,
  USER_DIRECTORY,
  writeUserFile,
} from './native/user-files';
import { testOn } from './support/platform-tests';

const createPorts = () => createPhonePlatform().platform;

afterEach(() => {
  jest.restoreAllMocks();
});

describe('picking', () => {
  test("storing and releasing a picked file leaves the user's original", async () => {
    const { filePicker, documents } = createPorts();
    selectFiles({ 'book.txt': 'text' });
    const [file] = await filePicker.pickFiles('books');
    await storeExternalFile(documents, file, 'books/1/book');
    await file.release();
    expect(new File(USER_DIRECTORY, 'book.txt').textSync()).toBe('text');
  });

  testOn('ios', "the picker's copy is moved, not copied again", async () => {
    const { filePicker, documents } = createPorts();
    selectFiles({ 'book.txt': 'text' });
    const [file] = await filePicker.pickFiles('books');
    await storeExternalFile(documents, file, 'books/1/book');
    expect(new File(file.temporaryUri).exists).toBe(false);
  });

  test('releasing a stored file leaves the stored copy', async () => {
    const { filePicker, documents } = createPorts();
    selectFiles({ 'book.txt': 'text' });
    const [file] = await filePicker.pickFiles('books');
    await storeExternalFile(documents, file, 'books/1/book');
    await file.release();
    expect(await documents.hasFile('books/1/book')).toBe(true);
  });

  testOn('ios', "a picked file outlives the system's inbox", async () => {
    selectFiles({ 'book.txt': 'text' });
    const [file] = await createPorts().filePicker.pickFiles('books');
    PICKER_INBOX.delete();
    expect(await readText(file.openSource())).toBe('text');
  });

  test('a picked directory yields originals with composed names', async () => {
    writeUserFile('웹툰/1화/표지.jpg'.normalize('NFD'), 'image');
    dialogs.pickedDirectory = new Directory(USER_DIRECTORY, '웹툰'.normalize('NFD'));
    expect(await createPorts().filePicker.pickDirectory()).toMatchObject([
      { name: '표지.jpg', directoryNames: ['웹툰', '1화'], temporaryUri: null },
    ]);
  });
});

describe('"Open with"', () => {
  async function collectFiles({ incomingFiles }): Promise<ExternalFile[]> {
    const files: ExternalFile[] = [];
    const unsubscribe = incomingFiles.subscribe((file) => files.push(file));
    await setImmediate();
    unsubscribe();
    return files;
  }

  test('the file that launched the app reaches only the first subscriber', async () => {
    dialogs.launchUri = createIncomingUri(writeUserFile('소설.txt', 'text'));
    const ports = createPorts();
    expect(await collectFiles(ports)).toMatchObject([{ name: '소설.txt' }]);
    expect(await collectFiles(ports)).toEqual([]);
  });

  test('a file that arrives before any subscriber is kept', async () => {
    const ports = createPorts();
    dialogs.urlOpened.emit({ url: createIncomingUri(writeUserFile('book.txt', 'text')) });
    await setImmediate();
    expect(await collectFiles(ports)).toMatchObject([{ name: 'book.txt' }]);
  });

  testOn('android', 'a new activity delivers its own launch file', async () => {
    dialogs.launchUri = createIncomingUri(writeUserFile('first.txt', 'text'));
    const ports = createPorts();
    await collectFiles(ports);
    dialogs.launchUri = createIncomingUri(writeUserFile('second.txt', 'text'));
    expect(await collectFiles(ports)).toMatchObject([{ name: 'second.txt' }]);
  });

  test('only the Inbox copy of iOS is temporary', async () => {
    const uri = createIncomingUri(writeUserFile('book.txt', 'text'));
    dialogs.launchUri = uri;
    expect(await collectFiles(createPorts())).toMatchObject([
      { temporaryUri: Platform.OS === 'ios' ? uri : null },
    ]);
  });

  testOn('ios', "a file in the user's own directory named Inbox is an original", async () => {
    dialogs.launchUri = writeUserFile('Inbox/book.txt', 'text').uri;
    expect(await collectFiles(createPorts())).toMatchObject([{ temporaryUri: null }]);
  });

  test('a link that is not a file is ignored', async () => {
    dialogs.launchUri = 'exp+offline-novel-reader://expo-development-client';
    expect(await collectFiles(createPorts())).toEqual([]);
  });
});

describe('exporting', () => {
  async function exportText(fileName: string, destination: 'save' | 'share') {
    const { cache, fileExporter } = createPorts();
    await writeText(cache, 'temporary/export', 'exported');
    return fileExporter.exportFile({
      cachePath: 'temporary/export',
      fileName,
      mimeType: 'text/plain',
      destination,
    });
  }

  test('the shared file has the requested name and outlives the sheet', async () => {
    await exportText('[완결] 등대 #1.txt', 'share');
    const sharedFile = new File(dialogs.sharedUris[0]);
    expect([sharedFile.name, sharedFile.textSync()]).toEqual(['[완결] 등대 #1.txt', 'exported']);
  });

  test('the shared URI escapes the characters that java.net.URI rejects', async () => {
    await exportText('[a] ^b.txt', 'share');
    expect(dialogs.sharedUris[0]).toMatch(/\/%5Ba%5D%20%5Eb\.txt$/);
  });

  test('a cancelled save resolves with false and leaves no file', async () => {
    expect(await exportText('book.txt', 'save')).toBe(false);
    expect(new Directory(Paths.cache, 'temporary').list()).toEqual([]);
  });

  testOn('ios', 'saving never replaces an existing file', async () => {
    dialogs.pickedDirectory = USER_DIRECTORY;
    writeUserFile('book.txt', 'original');
    await exportText('book.txt', 'save');
    expect(Object.fromEntries(USER_DIRECTORY.list().map((file) => [file.name, file.textSync()]))).toEqual({
      'book.txt': 'original',
      'book (2).txt': 'exported',
    });
  });
});

test('a read after close never reaches the native handle', async () => {
  const { documents } = createPorts();
  await writeText(documents, 'books/file', 'text');
  const handle = { readBytes: jest.fn(), close() {} };
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle);
  const source = await documents.openSource('books/file');
  source.close();
  await expect(source.readBytes(0, 4)).rejects.toMatchObject({ kind: 'file-unreadable' });
  expect(handle.readBytes).not.toHaveBeenCalled();
});

describe('write errors', () => {
  test.each([
    { message: 'write failed: ENOSPC (No space left on device)', freeBytes: 1e9, kind: 'storage-full' },
    { message: '공간이 부족하기 때문에 파일을 저장할 수 없습니다.', freeBytes: 4096, kind: 'storage-full' },
    { message: '권한이 없기 때문에 파일을 저장할 수 없습니다.', freeBytes: 1e9, kind: 'unexpected' },
  ])('"$message" with $freeBytes bytes free is $kind', async ({ message, freeBytes, kind }) => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeBytes);
    jest.spyOn(File.prototype, 'open').mockReturnValue({
      writeBytes() {
        throw new Error(message);
      },
    });
    await expect(writeText(createPorts().documents, 'books/file', 'text')).rejects.toMatchObject({ kind });
  });
});
