import type { UiLanguage } from '../../core/preferences';

export type StringTable<Strings> = Record<UiLanguage, Strings>;

/** Declares the strings of one area. The type checker requires a Korean string for each English one. */
export function defineStrings<Strings>(table: { en: Strings; ko: NoInfer<Strings> }): StringTable<Strings> {
  return table;
}
