import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../../ui/controls/icon-button';
import { LiveText } from '../../../ui/controls/live-text';
import { useToast } from '../../../ui/overlays/toast-context';
import { FloatingPill } from '../../../ui/reader/floating-pill';
import { formatCount } from '../../../ui/strings/format';
import { useStrings } from '../../../ui/strings/language-context';
import { searchStrings } from '../../../ui/strings/search';
import { SPACING } from '../../../ui/theme/tokens';
import { useBookSearch, useSearchRefresh } from './use-book-search';

/** Steps through the matches once the reader has gone to one. Leaving the book stops a running search. */
export function MatchNavigator() {
  const search = useBookSearch();
  const selection = useStore(search.store, (state) => state.selection);
  useEffect(() => () => search.cancelSearch(), [search]);
  return selection && <MatchPill matchIndex={selection.index} />;
}

function MatchPill({ matchIndex }: { matchIndex: number | null }) {
  const strings = useStrings(searchStrings);
  const { showError } = useToast();
  const search = useBookSearch();
  const { matchCount, status } = useStore(search.store);
  useSearchRefresh(search);

  const matchNumber = matchIndex === null ? '–' : formatCount(matchIndex + 1);
  return (
    <FloatingPill>
      <IconButton
        icon={ChevronUp}
        label={strings.previousMatch}
        isDisabled={matchCount === 0}
        onPress={() => search.showAdjacentMatch(-1).catch(showError)}
      />
      <LiveText variant="label" isBold isSilent={status === 'running'} style={styles.count}>
        {`${matchNumber}/${formatCount(matchCount)}${status === 'done' ? '' : '+'}`}
      </LiveText>
      <IconButton
        icon={ChevronDown}
        label={strings.nextMatch}
        isDisabled={matchCount === 0}
        onPress={() => search.showAdjacentMatch(1).catch(showError)}
      />
      <IconButton
        icon={X}
        color="muted"
        label={strings.closeMatches}
        onPress={() => search.clearSelection()}
      />
    </FloatingPill>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACING.xs, fontVariant: ['tabular-nums'] },
});
