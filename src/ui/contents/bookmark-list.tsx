import { FlashList } from '@shopify/flash-list';
import BookmarkGlyph from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../controls/app-text';
import { IconButton } from '../controls/icon-button';
import { SectionHeading } from '../controls/section-heading';
import { EmptyState } from '../screen/empty-state';
import { contentsStrings } from '../strings/contents';
import { useStrings } from '../strings/language-context';
import { useTheme } from '../theme/theme-context';
import { SPACING } from '../theme/tokens';

const SLEEP_HEADING = 'sleep-heading';

interface ListedBookmark {
  id: string;
  kind: 'manual' | 'sleep';
  excerpt: string;
  createdAt: number;
}

interface BookmarkActions<Bookmark> {
  getPositionLabel: (bookmark: Bookmark) => string;
  onSelect: (bookmark: Bookmark) => void;
  onRemove: (bookmark: Bookmark) => void;
}

/** Lists manual bookmarks in the given order, and then the sleep timer's marks, the latest first. */
export function BookmarkList<Bookmark extends ListedBookmark>(
  props: BookmarkActions<Bookmark> & { bookmarks: readonly Bookmark[] },
) {
  const { bookmarks, ...actions } = props;
  const strings = useStrings(contentsStrings);
  const items = useMemo((): (Bookmark | typeof SLEEP_HEADING)[] => {
    const manualBookmarks = bookmarks.filter(({ kind }) => kind === 'manual');
    const sleepMarks = bookmarks
      .filter(({ kind }) => kind === 'sleep')
      .sort((left, right) => right.createdAt - left.createdAt);
    return sleepMarks.length > 0 ? [...manualBookmarks, SLEEP_HEADING, ...sleepMarks] : manualBookmarks;
  }, [bookmarks]);

  if (items.length === 0) {
    return <EmptyState icon={BookmarkGlyph} title={strings.noBookmarks} message={strings.noBookmarksHint} />;
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (item === SLEEP_HEADING ? item : item.id)}
      getItemType={(item) => (item === SLEEP_HEADING ? item : 'bookmark')}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) =>
        item === SLEEP_HEADING ? (
          <SectionHeading title={strings.sleepMarks} />
        ) : (
          <BookmarkRow bookmark={item} {...actions} />
        )
      }
    />
  );
}

function BookmarkRow<Bookmark extends ListedBookmark>(
  props: BookmarkActions<Bookmark> & { bookmark: Bookmark },
) {
  const { bookmark, getPositionLabel, onSelect, onRemove } = props;
  const theme = useTheme();
  const strings = useStrings(contentsStrings);
  const positionAndDate = `${getPositionLabel(bookmark)} · ${strings.formatDate(bookmark.createdAt)}`;
  return (
    <View style={[styles.row, { borderColor: theme.border }]}>
      <Pressable
        role="button"
        testID="bookmark-entry"
        onPress={() => onSelect(bookmark)}
        style={({ pressed }) => [styles.texts, pressed && { backgroundColor: theme.fill }]}
      >
        {bookmark.kind === 'sleep' && <AppText isBold>{strings.formatTimeOfDay(bookmark.createdAt)}</AppText>}
        {bookmark.excerpt !== '' && <AppText numberOfLines={2}>{bookmark.excerpt}</AppText>}
        <AppText variant="label" color="muted">
          {positionAndDate}
        </AppText>
      </Pressable>
      <IconButton
        icon={Trash}
        color="muted"
        label={strings.removeBookmark}
        onPress={() => onRemove(bookmark)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: {
    flex: 1,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
    gap: SPACING.xs,
  },
});
