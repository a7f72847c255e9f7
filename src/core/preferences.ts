import type { TextReadingMode } from './book';
import type { NumericRange } from './math';

export const THEME_NAMES = ['white', 'paper', 'lavender', 'sage', 'night', 'gray', 'dark', 'black'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const PAGE_TRANSITIONS = ['slide', 'curl', 'none'] as const;
export type PageTransition = (typeof PAGE_TRANSITIONS)[number];

export const TAP_LAYOUTS = ['edges', 'one-handed'] as const;
export type TapLayout = (typeof TAP_LAYOUTS)[number];

export const SLEEP_MODES = ['off', 'm15', 'm30', 'm60', 'chapter'] as const;
export type SleepMode = (typeof SLEEP_MODES)[number];

export const LIBRARY_SORTS = ['recent', 'added', 'title', 'progress'] as const;
export type LibrarySort = (typeof LIBRARY_SORTS)[number];

export const LIBRARY_LAYOUTS = ['grid', 'list'] as const;
export type LibraryLayout = (typeof LIBRARY_LAYOUTS)[number];

export const UI_LANGUAGE_SETTINGS = ['system', 'en', 'ko'] as const;
export type UiLanguageSetting = (typeof UI_LANGUAGE_SETTINGS)[number];
export type UiLanguage = Exclude<UiLanguageSetting, 'system'>;

export interface ReaderPrefs {
  fontId: string;
  weight: number;
  size: number;
  letterSpacing: number;
  lineSpacing: number;
  paragraphSpacing: number;
  margin: number;
  /** Screen brightness from 0.05 to 1, or null to follow the system. */
  brightness: number | null;
  theme: ThemeName;
  volumeKeys: boolean;
  indentFirstLine: boolean;
  keepScreenOn: boolean;
  tapLayout: TapLayout;
  transition: PageTransition;
  /** Auto-scroll speed in lines per minute. */
  autoScrollSpeed: number;
  /** Whether paged comics show two pages in landscape. */
  twoPageSpread: boolean;
}

export interface TtsPrefs {
  voiceId: string | null;
  rate: number;
  pitch: number;
  sleepMode: SleepMode;
  skipHanjaGlosses: boolean;
  hasRequestedNotificationPermission: boolean;
}

export interface AppPrefs {
  uiLanguage: UiLanguageSetting;
  defaultReadingMode: TextReadingMode;
  librarySort: LibrarySort;
  libraryLayout: LibraryLayout;
}

export const PREF_RANGES = {
  weight: { min: 300, max: 900, step: 100 },
  size: { min: 12, max: 40, step: 1 },
  letterSpacing: { min: -1, max: 5, step: 0.1 },
  lineSpacing: { min: 1, max: 3, step: 0.1 },
  paragraphSpacing: { min: 0, max: 40, step: 1 },
  margin: { min: 0, max: 60, step: 1 },
  brightness: { min: 0.05, max: 1, step: 0.01 },
  autoScrollSpeed: { min: 10, max: 120, step: 5 },
  rate: { min: 0.5, max: 2, step: 0.1 },
  pitch: { min: 0.5, max: 2, step: 0.1 },
} as const satisfies Record<string, NumericRange>;

/** A serif that suits the book's language. */
export const DEFAULT_FONT_ID = 'default';
export const SYSTEM_FONT_ID = 'system';

export const DEFAULT_READER_PREFS: ReaderPrefs = {
  fontId: DEFAULT_FONT_ID,
  weight: 400,
  size: 18,
  letterSpacing: 0,
  lineSpacing: 1.7,
  paragraphSpacing: 14,
  margin: 26,
  brightness: null,
  theme: 'white',
  volumeKeys: true,
  indentFirstLine: false,
  keepScreenOn: false,
  tapLayout: 'edges',
  transition: 'slide',
  autoScrollSpeed: 35,
  twoPageSpread: true,
};

export const DEFAULT_TTS_PREFS: TtsPrefs = {
  voiceId: null,
  rate: 1,
  pitch: 1,
  sleepMode: 'off',
  skipHanjaGlosses: false,
  hasRequestedNotificationPermission: false,
};

export const DEFAULT_APP_PREFS: AppPrefs = {
  uiLanguage: 'system',
  defaultReadingMode: 'page',
  librarySort: 'recent',
  libraryLayout: 'grid',
};

/** Resolves 'system' to the first of `deviceLanguages` that the app supports, else English. */
export function resolveUiLanguage(
  setting: UiLanguageSetting,
  deviceLanguages: readonly string[],
): UiLanguage {
  if (setting !== 'system') return setting;
  return deviceLanguages.find((language) => language === 'ko' || language === 'en') ?? 'en';
}
