import { Image, type ImageProps } from 'expo-image';

import { PALETTES } from '../../../ui/theme/palettes';
import { useTheme } from '../../../ui/theme/theme-context';
import type { ZoomedImage } from './image-zoom-context';

type IllustrationProps = ZoomedImage & Pick<ImageProps, 'allowDownscaling' | 'onError'>;

export function Illustration({ uri, size, label, ...imageProps }: IllustrationProps) {
  const theme = useTheme();
  // Line art is usually black on a transparent background, which a dark page would hide.
  const backgroundColor = theme.isDark ? PALETTES.white.border : undefined;
  return (
    <Image
      {...imageProps}
      accessible
      accessibilityLabel={label}
      source={{ uri }}
      contentFit="contain"
      cachePolicy="memory"
      draggable={false}
      style={[size, { backgroundColor }]}
    />
  );
}
