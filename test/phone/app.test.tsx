import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createComic, createTallWebtoon } from '../fixtures/comics';
import { createEpub } from '../fixtures/epub';
import { createFont } from '../fixtures/fonts';
import { createPng } from '../fixtures/images';
import { encodeCp949, generateNovel } from '../fixtures/novels';
import { resetDatabase } from './native/sqlite';
import { device, volumeKeysModule } from './native/device';
import { readAloudState } from './native/read-aloud';
import {
  createIncomingUri,
  dialogs,
  resetUserFiles,
  selectEmptyDirectory,
  selectFiles,
  writeUserFile,
} from './native/user-files';
import {
  getPageText,
  launchApp,
  launchWithBook,
  launchWithOpenBook,
  pressBarButton,
  pressControl,
} from './support/app';
import { findWebOnlyUsage } from './support/native-tree';
import { testOn } from './support/platform-tests';

const FIRST_SENTENCE = '똠방각하는 등대에 올랐다.';
const NOVEL = `${FIRST_SENTENCE}\n\n${generateNovel({ chapterCount: 2, paragraphsPerChapter: 8 })}`;

const launchWithOpenNovel = () => launchWithOpenBook('등대.txt', encodeCp949(NOVEL));

async function enableVolumeKeys() {
  if (Platform.OS === 'android') return;
  await pressBarButton('Display settings');
  await pressControl('Volume keys turn pages', 'switch');
  await pressControl('Close');
}

async function turnPageWithVolumeKey() {
  const previousText = getPageText();
  await waitFor(() => expect(volumeKeysModule.listenerCount('onKeyPress')).toBe(1));
  volumeKeysModule.emit('onKeyPress', { key: 'down' });
  await waitFor(() => expect(getPageText()).not.toBe(previousText));
}

describe('on the phone adapters', () => {
  test('a CP949 book opens as readable Korean', async () => {
    await launchWithOpenNovel();
    expect(getPageText()).toContain(FIRST_SENTENCE);
  });

  test('the page that the volume keys reached is resumed after a relaunch', async () => {
    await launchWithOpenNovel();
    await enableVolumeKeys();
    await turnPageWithVolumeKey();
    await turnPageWithVolumeKey();
    const expectedText = getPageText();

    screen.unmount();
    launchApp();
    fireEvent.press(await screen.findByTestId('book-card'));
    await waitFor(() => expect(getPageText()).toBe(expectedText));
  });

  test('the volume keys go back to the system outside the reader', async () => {
    await launchWithOpenNovel();
    await enableVolumeKeys();
    await turnPageWithVolumeKey();
    await pressBarButton('Back');
    await waitFor(() => expect(volumeKeysModule.listenerCount('onKeyPress')).toBe(0));
  });

  test('a book that launches the app is imported and opened', async () => {
    dialogs.launchUri = createIncomingUri(writeUserFile('등대.txt', NOVEL));
    launchApp();
    await waitFor(() => expect(getPageText()).toContain(FIRST_SENTENCE));
  });

  test('read-aloud sends the first sentence to the native engine', async () => {
    await launchWithOpenNovel();
    await pressBarButton('Read aloud');
    await waitFor(() => expect(readAloudState.queue[0]?.text).toBe(FIRST_SENTENCE));
  });

  test('an export is saved as UTF-8 where the user chooses', async () => {
    const directory = selectEmptyDirectory();
    fireEvent(await launchWithBook('등대.txt', encodeCp949(NOVEL)), 'longPress');
    await pressControl('Export TXT');
    await pressControl('Save to a folder');
    await screen.findByText(/^Exported/);
    expect(directory.list().map((file) => file.textSync())).toEqual([NOVEL]);
  });

  test('a saved backup restores its book on a new phone', async () => {
    const directory = selectEmptyDirectory();
    await launchWithBook('등대.txt', NOVEL);
    await pressControl('Settings');
    await pressControl(/^Save .*backup/);
    await pressControl('Save to a folder');
    await screen.findByText(/saved$/);
    const backupBytes = directory.list()[0].bytesSync();

    screen.unmount();
    resetUserFiles();
    resetDatabase();
    launchApp();
    await pressControl('Settings');
    selectFiles({ 'backup.zip': backupBytes });
    await pressControl(/^Restore/);
    await screen.findByText(/restored$/);
    await pressControl('Back');
    fireEvent.press(await screen.findByTestId('book-card'));
    await waitFor(() => expect(getPageText()).toContain(FIRST_SENTENCE));
  });

  testOn('ios', 'launching excludes the library from iCloud backup', async () => {
    launchApp();
    await screen.findByText('No books yet');
    expect(device.backupExclusions).toEqual([Paths.document.uri]);
  });
});

describe('uses nothing that only the web accepts', () => {
  test("the library and a book's menu", async () => {
    fireEvent(await launchWithBook('등대.txt', NOVEL), 'longPress');
    await screen.findByText('Rename');
    expect(findWebOnlyUsage()).toEqual([]);
  });

  test.each([
    { button: 'Contents', expectedText: '2화' },
    { button: 'Display settings', expectedText: 'Turning pages' },
  ])('$button', async ({ button, expectedText }) => {
    await launchWithOpenNovel();
    await pressBarButton(button);
    await screen.findAllByText(expectedText);
    expect(findWebOnlyUsage()).toEqual([]);
  });

  test.each(['Scroll', /curl/i])('the reader with the option %s', async (option) => {
    await launchWithOpenNovel();
    await pressBarButton('Display settings');
    await pressControl(option, 'radio');
    await screen.findByRole('radio', { name: option, checked: true });
    await pressControl('Close');
    await screen.findByTestId('reader-page');
    expect(findWebOnlyUsage()).toEqual([]);
  });

  test('settings with an imported font', async () => {
    launchApp();
    await pressControl('Settings');
    selectFiles({ 'font.ttf': createFont() });
    await pressControl('Load font');
    await screen.findByRole('button', { name: /^Delete/ });
    expect(findWebOnlyUsage()).toEqual([]);
  });

  test('search results', async () => {
    await launchWithOpenNovel();
    await pressBarButton('Search');
    const queryField = await screen.findByPlaceholderText('Search this book');
    fireEvent.changeText(queryField, '똠방');
    fireEvent(queryField, 'submitEditing', { nativeEvent: { text: '똠방' } });
    await screen.findByTestId('search-result');
    expect(findWebOnlyUsage()).toEqual([]);
  });

  test('the page editor', async () => {
    await launchWithOpenNovel();
    await pressBarButton('Edit');
    await screen.findByLabelText('Page text');
    expect(findWebOnlyUsage()).toEqual([]);
  });

  test('the list of edits', async () => {
    await launchWithOpenNovel();
    await pressBarButton('Edit');
    fireEvent.changeText(await screen.findByLabelText('Page text'), '고친 문장');
    await pressControl('Save');
    await pressBarButton('More');
    await pressControl('Edits');
    await screen.findByRole('button', { name: /Revert/ });
    expect(findWebOnlyUsage()).toEqual([]);
  });

  test('the read-aloud controls', async () => {
    await launchWithOpenNovel();
    await pressBarButton('Read aloud');
    await pressControl(/^Speed, pitch and voice/);
    await screen.findByLabelText('Pitch');
    expect(findWebOnlyUsage()).toEqual([]);
  });

  test('an EPUB page with emphasis, a link and an image', async () => {
    const imageUri = `data:image/png;base64,${Buffer.from(createPng(120, 80)).toString('base64')}`;
    const body = `<p id="top">A <em>grey</em> <a href="#top">sea</a>.</p><hr/><img src="${imageUri}" alt="Map"/>`;
    await launchWithOpenBook('sea.epub', createEpub({ chapters: [{ title: 'One', body }] }));
    await screen.findAllByLabelText(/Map/);
    expect(findWebOnlyUsage()).toEqual([]);
  });

  test.each([
    { name: 'a paged comic', content: createComic(3) },
    { name: 'a tall webtoon', content: createTallWebtoon() },
  ])('$name', async ({ content }) => {
    await launchWithOpenBook('comic.cbz', content);
    await pressControl('Show or hide controls');
    await screen.findByRole('button', { name: 'Back' });
    expect(findWebOnlyUsage()).toEqual([]);
  });
});
