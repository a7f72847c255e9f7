import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { locateEdit } from '../../../src/library/editing/edit-location';
import { toStoredPosition } from '../../../src/library/reading/book-document';
import { insertBookmark, listBookmarks } from '../../../src/store/queries/bookmarks';
import { getBook } from '../../../src/store/queries/books';
import { chapters } from '../../../src/store/schema/chapters';
import { openEditableBook } from '../../support/editing';

// Each marker is a character that occurs once, so the plain string tells where a position on it must be.
const FIRST_MARKER_CODE = 0x4e00;
const NAMES = ['foo', 'bzzz', 'w', 'quuux'];
/** Puts the first section edge in the middle of the text that is edited. */
const PADDING = `${'-'.repeat(65_400)}\n\n`;
/** How much unchanged text an edited page has on each side. */
const PAGE_MARGIN = 12;

const operationArbitrary = fc.oneof(
  fc.record({
    name: fc.constant('editPage'),
    seed: fc.nat(),
    deletedLength: fc.nat(25),
    typedParts: fc.array(fc.constantFrom('marker', ' ', '\n', ...NAMES), { maxLength: 6 }),
  }),
  fc.record({
    name: fc.constant('replaceAll'),
    query: fc.constantFrom(...NAMES),
    replacement: fc.constantFrom('', ...NAMES),
  }),
  fc.record({ name: fc.constantFrom('undoReplacement', 'revertEdit', 'moveAnchor'), seed: fc.nat() }),
);

/** A book and a plain string, to which the same operations are applied. */
class EditModel {
  book;
  text = PADDING;
  markerCount = 0;
  anchorMarker = null;
  /** The markers that have a bookmark, and have been in the text ever since. */
  trackedMarkers = [];
  /** The replacements since the last other change, each with the text before it. */
  undoStack = [];

  async openBook() {
    for (let number = 1; number <= 6; number += 1) {
      this.text += `Chapter ${number}\n\n${NAMES.map((name) => name + this.createMarker()).join(' ')}.\n\n`;
    }
    this.book = await openEditableBook(this.text);
    await this.book.services.chapterScanner.completeScan(this.book.session.bookId);
    await this.addBookmarks(this.text);
  }

  async editPage({ seed, deletedLength, typedParts }) {
    const start = PADDING.length + (seed % (this.text.length - PADDING.length + 1));
    const end = Math.min(start + deletedLength, this.text.length);
    const typedText = typedParts.map((part) => (part === 'marker' ? this.createMarker() : part)).join('');
    const range = {
      start: await this.toPosition(start - PAGE_MARGIN),
      end: await this.toPosition(end + PAGE_MARGIN),
    };
    await this.book.editPage(
      (page) => page.slice(0, PAGE_MARGIN) + typedText + page.slice(PAGE_MARGIN + end - start),
      range,
    );
    this.spliceText(start, end, typedText);
    this.anchorMarker = null;
    expect(await this.toOffset(this.book.session.store.getState().anchor)).toBe(start - PAGE_MARGIN);
    await this.addBookmarks(typedText);
  }

  async replaceAll({ query, replacement }) {
    this.undoStack.push({ text: this.text, batchId: await this.book.replaceAll(query, replacement) });
    this.text = this.text.replaceAll(query, replacement);
  }

  async undoReplacement() {
    if (this.undoStack.length === 0) return;
    const { text, batchId } = this.undoStack.pop();
    await this.book.undoBatch(batchId);
    this.text = text;
  }

  async revertEdit({ seed }) {
    const edits = (await this.book.listEdits()).filter((edit) => edit.supersededEdits === null);
    const edit = edits[seed % edits.length];
    if (!edit) return;
    const start = await this.toOffset((await locateEdit(this.book.getDocument(), edit)).range.start);
    await this.book.revertEdit(edit);
    this.spliceText(start, start + edit.newText.length, edit.originalText);
  }

  async moveAnchor({ seed }) {
    this.anchorMarker = this.trackedMarkers[seed % this.trackedMarkers.length];
    if (this.anchorMarker)
      await this.book.session.jumpTo(await this.toPosition(this.text.indexOf(this.anchorMarker)));
  }

  async expectSamePositions() {
    const { services, session, getDocument } = this.book;
    const { orm } = services.database;
    const readCharacter = async (locator) =>
      this.text[await this.toOffset(await getDocument().resolveLocator(locator))];
    this.trackedMarkers = this.trackedMarkers.filter((marker) => this.text.includes(marker));

    for (const { id: marker, locator } of await listBookmarks(orm, session.bookId)) {
      if (this.trackedMarkers.includes(marker)) expect(await readCharacter(locator)).toBe(marker);
    }
    if (this.trackedMarkers.includes(this.anchorMarker)) {
      await session.flushPosition();
      expect(await readCharacter((await getBook(orm, session.bookId)).lastLocator)).toBe(this.anchorMarker);
    }
    const paragraphs = (await this.book.loadSections()).flatMap((section) => section.paragraphs);
    for (const { title } of await orm.select().from(chapters)) {
      const heading = paragraphs.find((paragraph) => paragraph.text === title);
      if (heading) expect(heading.isChapterStart).toBe(true);
    }
  }

  createMarker() {
    this.markerCount += 1;
    return String.fromCharCode(FIRST_MARKER_CODE + this.markerCount);
  }

  async addBookmarks(addedText) {
    const { services, session } = this.book;
    for (const marker of addedText.match(/[\u4E00-\u9FFF]/g) ?? []) {
      const position = await toStoredPosition(
        session.store.getState(),
        await this.toPosition(this.text.indexOf(marker)),
      );
      const bookmark = {
        ...position,
        id: marker,
        bookId: session.bookId,
        kind: 'manual',
        excerpt: '',
        createdAt: 0,
      };
      await insertBookmark(services.database.orm, bookmark);
      this.trackedMarkers.push(marker);
    }
  }

  spliceText(start, end, newText) {
    this.text = this.text.slice(0, start) + newText + this.text.slice(end);
    this.undoStack = [];
  }

  async toPosition(textOffset) {
    const { length } = (await this.book.getDocument().loadSection(0)).text;
    const offset = Math.min(textOffset, this.text.length);
    return offset < length ? { sectionIndex: 0, offset } : { sectionIndex: 1, offset: offset - length };
  }

  async toOffset({ sectionIndex, offset }) {
    return sectionIndex === 0 ? offset : (await this.book.getDocument().loadSection(0)).text.length + offset;
  }
}

test('after random edits, replacements and undos, the export and every stored position agree with a plain string', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { maxLength: 25, size: 'max' }),
    async (operations) => {
      const model = new EditModel();
      await model.openBook();
      for (const operation of operations) {
        await model[operation.name](operation);
        expect((await model.book.exportText()).slice(PADDING.length)).toBe(model.text.slice(PADDING.length));
        await model.expectSamePositions();
      }
    },
  );
  await fc.assert(property, { numRuns: 25 });
});
