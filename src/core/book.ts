export const BOOK_FORMATS = ['txt', 'epub', 'comic'] as const;
export type BookFormat = (typeof BOOK_FORMATS)[number];

export const BOOK_LANGUAGES = ['ko', 'en', 'other'] as const;
export type BookLanguage = (typeof BOOK_LANGUAGES)[number];

export const TEXT_READING_MODES = ['page', 'scroll'] as const;
export type TextReadingMode = (typeof TEXT_READING_MODES)[number];

export const COMIC_READING_MODES = ['webtoon', 'paged', 'manga'] as const;
export type ComicReadingMode = (typeof COMIC_READING_MODES)[number];

export const READING_MODES = [...TEXT_READING_MODES, ...COMIC_READING_MODES] as const;

export const TEXT_ENCODINGS = [
  'utf-8',
  'cp949',
  'utf-16le',
  'utf-16be',
  'windows-1252',
  'windows-1251',
  'shift_jis',
  'euc-jp',
  'gb18030',
  'big5',
] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];
