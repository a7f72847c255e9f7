import { createContext, use } from 'react';

import type { UiLanguage } from '../../core/preferences';
import type { StringTable } from './define-strings';

export const LanguageContext = createContext<UiLanguage>('en');

export function useStrings<Strings>(table: StringTable<Strings>): Strings {
  return table[use(LanguageContext)];
}
