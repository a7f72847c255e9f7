import { FlashList } from '@shopify/flash-list';
import BookmarkGlyph from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../controls/app-text';
import { IconButton } from '../controls/icon-button';
import { SectionHeading } from '../controls/section-heading';
import { useToast } from '../overlays/toast-context';
import { EmptyState } from '../screen/empty-state';
import { commonStrings } from '../strings/common';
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

interface BookmarkListProps<Bookmark> {
  bookmarks: readonly Bookmark[];
  getPositionLabel: (bookmark: Bookmark) => string;
  onSelect: (bookmark: Bookmark) => void;
  onRemove: (bookmark: Bookmark) => Promise<void>;
  /** Undoes `onRemove`. */
  onRestore: (bookmark: Bookmark) => Promise<void>;
}

interface BookmarkRowProps {
  bookmark: ListedBookmark;
  positionLabel: string;
  onSelect: () => void;
  onRemove: () => void;
}

/** Lists manual bookmarks in the given order, and then the sleep timer's marks, the latest first. */
export function BookmarkList<Bookmark extends ListedBookmark>(props: BookmarkListProps<Bookmark>) {
  const { bookmarks, getPositionLabel, onSelect, onRemove, onRestore } = props;
  const { showToast, showError, hideToast } = useToast();
  const strings = useStrings(contentsStrings);
  const common = useStrings(commonStrings);
  const items = useMemo((): (Bookmark | typeof SLEEP_HEADING)[] => {
    const manualBookmarks = bookmarks.filter(({ kind }) => kind === 'manual');
    const sleepMarks = bookmarks
      .filter(({ kind }) => kind === 'sleep')
      .sort((left, right) => right.createdAt - left.createdAt);
    return sleepMarks.length > 0 ? [...manualBookmarks, SLEEP_HEADING, ...sleepMarks] : manualBookmarks;
  }, [bookmarks]);

  async function removeWithUndo(bookmark: Bookmark) {
    await onRemove(bookmark);
    const undoAction = { label: common.undo, onPress: () => onRestore(bookmark).then(hideToast, showError) };
    showToast({ kind: 'info', title: strings.bookmarkRemoved, action: undoAction });
  }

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
          <BookmarkRow
            bookmark={item}
            positionLabel={getPositionLabel(item)}
            onSelect={() => onSelect(item)}
            onRemove={() => removeWithUndo(item).catch(showError)}
          />
        )
      }
    />
  );
}

function BookmarkRow({ bookmark, positionLabel, onSelect, onRemove }: BookmarkRowProps) {
  const theme = useTheme();
  const strings = useStrings(contentsStrings);
  const positionAndDate = `${positionLabel} · ${strings.formatDate(bookmark.createdAt)}`;
  return (
    <View style={[styles.row, { borderColor: theme.border }]}>
      <Pressable
        role="button"
        testID="bookmark-entry"
        onPress={() => onSelect()}
        style={({ pressed }) => [styles.texts, pressed && { backgroundColor: theme.fill }]}
      >
        {bookmark.kind === 'sleep' && <AppText isBold>{strings.formatTimeOfDay(bookmark.createdAt)}</AppText>}
        {bookmark.excerpt !== '' && <AppText numberOfLines={2}>{bookmark.excerpt}</AppText>}
        <AppText variant="label" color="muted">
          {positionAndDate}
        </AppText>
      </Pressable>
      <IconButton icon={Trash} color="muted" label={strings.removeBookmark} onPress={onRemove} />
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
