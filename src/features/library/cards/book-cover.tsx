import { Image } from 'expo-image';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../library/services-context';
import type { BookSummary } from '../../../store/queries/book-list';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { useTheme } from '../../../ui/theme/theme-context';
import { RADIUS } from '../../../ui/theme/tokens';
import { TitleTile } from './title-tile';

const HEIGHT_TO_WIDTH = 1.5;

export function getCoverHeight(width: number): number {
  return Math.round(width * HEIGHT_TO_WIDTH);
}

export function BookCover({ book, width }: { book: BookSummary; width: number }) {
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.shadow, { width, height: getCoverHeight(width) }]}>
      <View style={[styles.clip, { backgroundColor: theme.fill }]}>
        {book.coverPath === null ? (
          <TitleTile title={book.title} width={width} />
        ) : (
          <CoverImage coverPath={book.coverPath} title={book.title} width={width} />
        )}
      </View>
    </View>
  );
}

/** Falls back to the title tile if the picture is missing or damaged. */
function CoverImage({ coverPath, title, width }: { coverPath: string; title: string; width: number }) {
  const { documents } = useServices().platform;
  const [damagedPath, setDamagedPath] = useState<string | null>(null);
  const [isLandscape, setIsLandscape] = useState(false);
  const loadCover = useCallback(
    async () => ({ coverPath, uri: await documents.getFileUri(coverPath) }),
    [documents, coverPath],
  );
  const { value: cover, error } = useAsyncValue(loadCover);

  if (error || damagedPath === coverPath) return <TitleTile title={title} width={width} />;
  return (
    <Image
      // A recycled cell still holds the previous book's URI until this one has loaded.
      source={cover?.coverPath === coverPath ? cover.uri : null}
      recyclingKey={coverPath}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit={isLandscape ? 'contain' : 'cover'}
      onLoad={({ source }) => setIsLandscape(source.width > source.height)}
      onError={() => setDamagedPath(coverPath)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  shadow: {
    borderRadius: RADIUS.cover,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.22), 0 4px 10px rgba(0, 0, 0, 0.14)',
  },
  clip: { flex: 1, borderRadius: RADIUS.cover, overflow: 'hidden', pointerEvents: 'none' },
  image: { flex: 1 },
});
