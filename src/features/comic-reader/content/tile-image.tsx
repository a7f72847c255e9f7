import { Image } from 'expo-image';
import { memo, useCallback, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { Size } from '../../../core/ports/images';
import type { PageTile } from '../../../library/comics/comic-images';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { LoadingView } from '../../../ui/screen/loading-view';
import { comicStrings } from '../../../ui/strings/comics';
import { useStrings } from '../../../ui/strings/language-context';
import { DOUBLE_TAP_SCALE } from '../../../ui/zoom/zoom-view';
import { useComicSession } from '../session/session-context';
import { PagePlaceholder } from './page-placeholder';

/** Draws a tile at `width` by `height`. It takes that size at once, so nothing moves when the image loads. */
export const TileImage = memo(function TileImage({ page, tileIndex, width, height }: PageTile & Size) {
  const { images } = useComicSession();
  const strings = useStrings(comicStrings);
  const loadUri = useCallback(() => images.getTileUri({ page, tileIndex }), [images, page, tileIndex]);
  const { value: uri, error } = useAsyncValue(loadUri);
  const [hasDecodeFailed, setHasDecodeFailed] = useState(false);

  // expo-image decodes at the size of its view, which a zoom then blurs, or at full size, which can exhaust
  // memory. So an image with more pixels than a zoomed page can show gets a view of the zoomed size.
  const isOversized = page.width > PixelRatio.getPixelSizeForLayoutSize(width * DOUBLE_TAP_SCALE);

  function renderContent() {
    if (error || hasDecodeFailed) return <PagePlaceholder pageIndex={page.index} error={error} />;
    if (uri === undefined) return <LoadingView />;
    // The transform is on a wrapper, because iOS includes an image view's own transform in its size.
    return (
      <View style={isOversized ? styles.zoomedSize : StyleSheet.absoluteFill}>
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={strings.pageName(page.index + 1)}
          cachePolicy="none"
          loading="eager"
          draggable={false}
          allowDownscaling={isOversized}
          // Android does not downscale with 'fill'.
          contentFit={isOversized ? 'cover' : 'fill'}
          onError={() => setHasDecodeFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }

  return <View style={[styles.tile, { width, height }]}>{renderContent()}</View>;
});

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  zoomedSize: {
    width: `${100 * DOUBLE_TAP_SCALE}%`,
    height: `${100 * DOUBLE_TAP_SCALE}%`,
    transformOrigin: 'left top',
    transform: [{ scale: 1 / DOUBLE_TAP_SCALE }],
  },
});
