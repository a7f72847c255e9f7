import ImageOff from 'lucide-react-native/icons/image-off';
import { use, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { sumLineHeights } from '../../../core/layout/page';
import { EDGE_ZONE_WIDTH } from '../../../core/tap-zones';
import { AppText } from '../../../ui/controls/app-text';
import { Icon } from '../../../ui/controls/icon';
import { useStrings } from '../../../ui/strings/language-context';
import { richContentStrings } from '../../../ui/strings/rich-content';
import { SPACING } from '../../../ui/theme/tokens';
import type { FragmentProps } from './fragment-props';
import { Illustration } from './illustration';
import { ImageZoomContext } from './image-zoom-context';
import { useImageUri } from './use-image-uri';

const MIN_COVER_HEIGHT_FRACTION = 0.5;

interface ImageFragmentProps extends FragmentProps {
  resourcePath: string;
  description: string;
}

export function ImageFragment({ fragment, metrics, resourcePath, description }: ImageFragmentProps) {
  const strings = useStrings(richContentStrings);
  const zoomImage = use(ImageZoomContext);
  const windowSize = useWindowDimensions();
  const { value: uri, error } = useImageUri(resourcePath);
  const [hasDecodeError, setHasDecodeError] = useState(false);
  const { imageSize, paragraph } = fragment.block;
  const frame = [styles.frame, { top: fragment.top, height: sumLineHeights(fragment.lines) }];

  if (!imageSize || error || hasDecodeError) {
    return (
      <View style={frame}>
        <Icon glyph={ImageOff} color="muted" size={16} />
        <AppText
          variant="label"
          color="muted"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.label}
        >
          {description || strings.imageUnavailable}
        </AppText>
      </View>
    );
  }
  if (!uri) return null;

  const image = { uri, size: imageSize, label: description || strings.image };
  // A book opens on its cover, where a tap in the centre must show the menu.
  const isCover =
    paragraph.sectionIndex === 0 &&
    paragraph.start === 0 &&
    imageSize.height > metrics.height * MIN_COVER_HEIGHT_FRACTION;
  // The button covers only the centre tap zone, so that taps in the edge zones still turn the page.
  const buttonWidth = Math.min(imageSize.width, windowSize.width * (1 - 2 * EDGE_ZONE_WIDTH));
  return (
    <View style={frame}>
      <Illustration {...image} onError={() => setHasDecodeError(true)} />
      {!isCover && (
        <Pressable
          role="button"
          aria-label={strings.zoomImage}
          onPress={() => zoomImage?.(image)}
          style={[styles.zoomButton, { width: buttonWidth }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  zoomButton: { position: 'absolute', top: 0, bottom: 0 },
});
