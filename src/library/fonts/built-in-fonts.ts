import type { BookLanguage } from '../../core/book';
import type { FontRegistry } from '../../core/ports/fonts';
import { DEFAULT_FONT_ID, SYSTEM_FONT_ID } from '../../core/preferences';

/** The ids of the fonts that exist on every platform. Stored settings hold them. */
type StandardFontId =
  typeof DEFAULT_FONT_ID | typeof SYSTEM_FONT_ID | 'system-serif' | 'bundled-serif' | 'system-monospace';

/** The UI translates the name of a standard font. A font of one platform brings its own. */
type BuiltInFont = { family: string } & ({ id: StandardFontId; name: null } | { id: string; name: string });

export function listBuiltInFonts(registry: FontRegistry, language: BookLanguage): BuiltInFont[] {
  const defaultFamily = language === 'ko' ? registry.bundledSerifFamily : registry.systemSerifFamily;
  return [
    { id: DEFAULT_FONT_ID, name: null, family: defaultFamily },
    { id: SYSTEM_FONT_ID, name: null, family: registry.systemFamily },
    { id: 'bundled-serif', name: null, family: registry.bundledSerifFamily },
    { id: 'system-serif', name: null, family: registry.systemSerifFamily },
    { id: 'system-monospace', name: null, family: registry.systemMonospaceFamily },
    ...registry.otherSystemFonts.map(({ name, family }) => ({ id: `system:${family}`, name, family })),
  ];
}
