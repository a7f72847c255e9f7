import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createSearchKey } from '../../core/natural-order';
import { findNumberingIssues, type NumberedEntry } from '../../core/text/chapters/numbering-issues';
import { TextField } from '../controls/text-field';
import { EmptyState } from '../screen/empty-state';
import { contentsStrings } from '../strings/contents';
import { useStrings } from '../strings/language-context';
import { SPACING } from '../theme/tokens';
import { CONTENTS_ROW_HEIGHT, ContentsRow } from './contents-row';
import { formatIssueNumbers, NumberingNotice } from './numbering-notice';

/** The number of rows that stay visible above the one that the list scrolls to. */
const CONTEXT_ROW_COUNT = 2;

interface ContentsListProps<Entry extends NumberedEntry> {
  /** Must be memoized. An entry is undefined until it has loaded. */
  entries: readonly (Entry | undefined)[];
  /** The entry that the list opens at, or -1. */
  currentIndex: number;
  getPositionLabel: (entry: Entry) => string;
  onSelect: (entry: Entry) => void;
}

/** A filterable list of chapters or episodes that points out missing and repeated numbers. */
export function ContentsList<Entry extends NumberedEntry>(props: ContentsListProps<Entry>) {
  const { entries, currentIndex, getPositionLabel, onSelect } = props;
  const strings = useStrings(contentsStrings);
  const [noticePressCount, setNoticePressCount] = useState(0);
  const [filterText, setFilterText] = useState('');
  const filterKey = useDeferredValue(createFilterKey(filterText));
  const isFiltered = filterKey !== '';

  const titleKeys = useMemo(
    () => (isFiltered ? entries.map((entry) => entry && createFilterKey(entry.title)) : []),
    [entries, isFiltered],
  );
  const visibleEntries = useMemo(
    () => (filterKey === '' ? entries : entries.filter((_, index) => titleKeys[index]?.includes(filterKey))),
    [entries, titleKeys, filterKey],
  );
  const issues = useMemo(
    () => (entries.every((entry) => entry !== undefined) ? findNumberingIssues(entries) : []),
    [entries],
  );
  const issueByEntry = useMemo(
    () => new Map(issues.map((issue) => [entries[issue.entryIndex], issue])),
    [entries, issues],
  );

  // Each press on the notice shows the next issue.
  const shownIssue = noticePressCount > 0 ? issues[(noticePressCount - 1) % issues.length] : undefined;
  const targetIndex = shownIssue?.entryIndex ?? currentIndex;

  function renderEntry({ item: entry }: { item: Entry | undefined }) {
    if (!entry) return <View style={styles.pendingRow} />;
    const issue = issueByEntry.get(entry);
    return (
      <ContentsRow
        title={entry.title}
        depth={entry.depth}
        positionLabel={getPositionLabel(entry)}
        warning={issue && strings.numberingIssues[issue.kind](formatIssueNumbers(issue))}
        isCurrent={entry === entries[currentIndex]}
        onPress={() => onSelect(entry)}
      />
    );
  }

  return (
    <>
      <View style={styles.filter}>
        <TextField
          icon={Search}
          label={strings.filter}
          value={filterText}
          onChangeText={setFilterText}
          returnKeyType="search"
        />
      </View>
      {visibleEntries.length === 0 ? (
        <EmptyState title={strings.noFilterMatches} message={strings.noFilterMatchesHint} />
      ) : (
        <FlashList
          // A new list reaches a distant row in one render, where `scrollToIndex` takes several.
          key={`${filterKey} ${noticePressCount} ${currentIndex}`}
          data={visibleEntries}
          renderItem={renderEntry}
          initialScrollIndex={isFiltered ? 0 : Math.max(targetIndex - CONTEXT_ROW_COUNT, 0)}
          keyboardShouldPersistTaps="handled"
        />
      )}
      {/* Below the list, so that no row moves when it appears. */}
      {issues.length > 0 && !isFiltered && (
        <NumberingNotice issues={issues} onPress={() => setNoticePressCount(noticePressCount + 1)} />
      )}
    </>
  );
}

/** Ignores spaces, so that "제3장" finds "제 3 장". */
function createFilterKey(text: string): string {
  return createSearchKey(text).replaceAll(' ', '');
}

const styles = StyleSheet.create({
  pendingRow: { height: CONTENTS_ROW_HEIGHT },
  filter: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
