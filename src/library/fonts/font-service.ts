import { createEmitter } from '../../core/async/emitter';
import { createSerialQueue } from '../../core/async/serial-queue';
import type { BookLanguage } from '../../core/book';
import { toAppError } from '../../core/errors';
import { withFileSource } from '../../core/files/byte-sources';
import { storeExternalFile } from '../../core/files/file-operations';
import { readFontName } from '../../core/formats/font/font-name';
import { readSfntFont, type SfntFont } from '../../core/formats/font/sfnt';
import { createId } from '../../core/ids';
import type { ExternalFile } from '../../core/ports/files';
import { resolveUiLanguage, SYSTEM_FONT_ID } from '../../core/preferences';
import {
  deleteFontFile,
  findFontFile,
  findFontFileByFingerprint,
  insertFontFile,
  listFontFiles,
} from '../../store/queries/font-files';
import type { FontFile } from '../../store/schema/font-files';
import type { LibraryContext } from '../context';
import { computeFingerprint } from '../importing/fingerprint';
import { FONTS_DIRECTORY } from '../storage-paths';
import { listBuiltInFonts } from './built-in-fonts';

export interface ImportedFont {
  id: string;
  name: string;
  /** Null if the file is missing or cannot be registered. */
  family: string | null;
}

export interface FontImport {
  font: FontFile;
  isDuplicate: boolean;
}

export function getFontPath(fontId: string, extension: SfntFont['extension']): string {
  return `${FONTS_DIRECTORY}/${fontId}.${extension}`;
}

/** Imports and deletes font files, and registers each with the system when it is first needed. */
export class FontService {
  readonly fontsChanged = createEmitter();
  private readonly familiesByFontId = new Map<string, Promise<string | null>>();
  /** Orders imports and deletions, so that the duplicate check stays true until the row is written. */
  private readonly enqueue = createSerialQueue();

  constructor(private readonly context: LibraryContext) {}

  /** Resolves with the `fontFamily` of `fontId` once it can be drawn. An unusable font gives the system font. */
  async loadFontFamily(fontId: string, language: BookLanguage): Promise<string> {
    const { fonts } = this.context.platform;
    const builtInFont = listBuiltInFonts(fonts, language).find((font) => font.id === fontId);
    return builtInFont?.family ?? (await this.loadImportedFamily(fontId)) ?? fonts.systemFamily;
  }

  async listImportedFonts(): Promise<ImportedFont[]> {
    const fontFiles = await listFontFiles(this.context.database.orm);
    return Promise.all(
      fontFiles.map(async ({ id, name }) => ({ id, name, family: await this.loadImportedFamily(id) })),
    );
  }

  /** Shows the system picker and imports the chosen file. Resolves with null on cancel. */
  async pickFont(): Promise<FontImport | null> {
    const [file] = await this.context.platform.filePicker.pickFiles('font');
    return file ? this.importFont(file) : null;
  }

  /** Stores `file` and releases it. The same file again gives the existing font, and restores its file if lost. */
  importFont(file: ExternalFile): Promise<FontImport> {
    return this.enqueue(async () => {
      try {
        const newFont = await this.describeFont(file);
        const existingFont = await findFontFileByFingerprint(this.context.database.orm, newFont.fingerprint);
        if (existingFont && (await this.loadImportedFamily(existingFont.id))) {
          return { font: existingFont, isDuplicate: true };
        }
        const font = existingFont ?? newFont;
        await this.installFont(font, file, !existingFont);
        return { font, isDuplicate: false };
      } finally {
        await file.release();
      }
    });
  }

  /** Settings that use the font change to the system font. */
  deleteFont(fontId: string): Promise<void> {
    const { platform, database, preferences } = this.context;
    return this.enqueue(async () => {
      const font = await findFontFile(database.orm, fontId);
      if (!font) return;
      await deleteFontFile(database.orm, fontId);
      this.familiesByFontId.delete(fontId);

      const { reader, readerByBookId } = preferences.store.getState();
      for (const [bookId, prefs] of [[null, reader] as const, ...Object.entries(readerByBookId)]) {
        if (prefs.fontId === fontId) preferences.updateReaderPrefs(bookId, { fontId: SYSTEM_FONT_ID });
      }
      this.fontsChanged.emit();
      await platform.documents.deletePath(font.path);
    });
  }

  private describeFont(file: ExternalFile): Promise<FontFile> {
    const { platform, preferences } = this.context;
    const { uiLanguage } = preferences.store.getState().app;
    const language = resolveUiLanguage(uiLanguage, platform.deviceSettings.getLanguages());
    return withFileSource(file.openSource(), async (source) => {
      const sfntFont = await readSfntFont(source);
      const id = createId();
      return {
        id,
        name: (await readFontName(source, sfntFont, language)) ?? file.name.normalize('NFC'),
        path: getFontPath(id, sfntFont.extension),
        fingerprint: await computeFingerprint(source),
        importedAt: platform.clock.now(),
      };
    });
  }

  private async installFont(font: FontFile, file: ExternalFile, needsRow: boolean): Promise<void> {
    const { platform, database } = this.context;
    try {
      await storeExternalFile(platform.documents, file, font.path);
      const family = await this.registerFont(font);
      if (needsRow) await insertFontFile(database.orm, font);
      this.familiesByFontId.set(font.id, Promise.resolve(family));
    } catch (error) {
      await platform.documents.deletePath(font.path);
      throw toAppError(error);
    }
    this.fontsChanged.emit();
  }

  /** A failure gives null, which the font lists show, so that a broken font never blocks reading. */
  private loadImportedFamily(fontId: string): Promise<string | null> {
    const family =
      this.familiesByFontId.get(fontId) ??
      findFontFile(this.context.database.orm, fontId)
        .then((font) => (font ? this.registerFont(font) : null))
        .catch(() => {
          // Not cached, because an import or a restore may bring the file back.
          this.familiesByFontId.delete(fontId);
          return null;
        });
    this.familiesByFontId.set(fontId, family);
    return family;
  }

  /** A family cannot be unregistered, so each import has its own. */
  private async registerFont(font: FontFile): Promise<string> {
    const { fonts, documents } = this.context.platform;
    const family = `imported-${font.id}`;
    await fonts.registerFont(family, await documents.getFileUri(font.path));
    return family;
  }
}
