import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme } from '../theme/theme-context';
import { ICON_SIZE, ICON_STROKE_WIDTH } from '../theme/tokens';
import type { TextColor } from './app-text';

/** Import each glyph from 'lucide-react-native/icons/<name>': the package's index would bundle them all. */
export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: TextColor;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ glyph: Glyph, color = 'text', size = ICON_SIZE, isFilled = false }: IconProps) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={theme[color]}
        fill={isFilled ? theme[color] : 'none'}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    </View>
  );
}
