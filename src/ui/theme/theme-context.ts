import { createContext, use } from 'react';

import type { ThemeName } from '../../core/preferences';
import { PALETTES, type Palette } from './palettes';

export const ThemeContext = createContext<ThemeName>('white');

export function useTheme(): Palette {
  return PALETTES[use(ThemeContext)];
}
