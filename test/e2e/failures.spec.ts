import { generateNovel } from '../fixtures/novels';
import {
  expectNoAxeViolations,
  getBookCard,
  getButton,
  importFiles,
  launchApp,
  openTextBook,
} from './support/app';
import { expect, test } from './support/test';

const BOOK_FILES = { '등대지기.txt': generateNovel() };

/** Leaves the app for a page of the same origin, so that its files can be changed. */
async function closeApp(page) {
  await page.route('**/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/closed');
}

/** Overwrites the start of the database and of its log. */
async function damageDatabase(page) {
  await closeApp(page);
  // The database worker holds its files for a moment after its page has gone.
  await expect(() =>
    page.evaluate(async () => {
      // expo-sqlite's web build puts a header of this size before the content of each file.
      const headerBytes = 4096;
      const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const handle of directory.values()) {
        if ((await handle.getFile()).size <= headerBytes) continue;
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position: headerBytes, data: 'damaged'.repeat(10) });
        await stream.close();
      }
    }),
  ).toPass();
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await importFiles(page, BOOK_FILES);
  await expect(getBookCard(page)).toBeVisible();
});

test('a book whose file is gone says so, and opens once it is imported again', async ({ page }) => {
  await closeApp(page);
  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('documents', { recursive: true }),
  );
  await launchApp(page);
  await getBookCard(page).click();
  await expect(page.getByText('The file is missing from this device')).toBeVisible();
  await expectNoAxeViolations(page);

  await getButton(page, 'Back').click();
  await importFiles(page, BOOK_FILES);
  await expect(page.getByText('File restored')).toBeVisible();
  await openTextBook(page);
});

test('a database that cannot be opened gets a message and is not reset', async ({ page }) => {
  await damageDatabase(page);
  await launchApp(page);
  await expect(page.getByText('database could not be read')).toBeVisible();
  await expectNoAxeViolations(page);

  await page.reload();
  await expect(page.getByText('database could not be read')).toBeVisible();
});

test('a second tab is told to close the first, and opens the library afterwards', async ({
  page,
  context,
}) => {
  const secondPage = await context.newPage();
  await launchApp(secondPage);
  await expect(secondPage.getByText('open in another tab')).toBeVisible();

  await page.close();
  await getButton(secondPage, 'Try again').click();
  await expect(getBookCard(secondPage)).toBeVisible();
});
