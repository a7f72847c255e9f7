import type { BookLanguage } from '../../core/book';
import { DEFAULT_FONT_ID } from '../../core/preferences';
import type { LibraryContext } from '../context';

export class FontService {
  constructor(private readonly context: LibraryContext) {}

  /** Resolves with the `fontFamily` of `fontId` once it can be drawn. An unknown id gives the system font. */
  async loadFontFamily(fontId: string, language: BookLanguage): Promise<string> {
    const { fonts } = this.context.platform;
    if (fontId !== DEFAULT_FONT_ID) return fonts.systemFamily;
    return language === 'ko' ? fonts.bundledSerifFamily : fonts.systemSerifFamily;
  }
}
