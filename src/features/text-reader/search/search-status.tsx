import Replace from 'lucide-react-native/icons/replace';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { match } from 'ts-pattern';
import { useStore } from 'zustand';

import { Button } from '../../../ui/controls/button';
import { LiveText } from '../../../ui/controls/live-text';
import { ProgressBar } from '../../../ui/controls/progress-bar';
import { commonStrings } from '../../../ui/strings/common';
import { formatPercent } from '../../../ui/strings/format';
import { useStrings } from '../../../ui/strings/language-context';
import { searchStrings } from '../../../ui/strings/search';
import { useTheme } from '../../../ui/theme/theme-context';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import type { ReplaceTarget } from '../editing/replace-sheet';
import { useBookSearch } from './use-book-search';

/** The line under the search field: the progress or the count, and the action that goes with it. */
export function SearchStatus({ onReplace }: { onReplace: (target: ReplaceTarget) => void }) {
  const strings = useStrings(searchStrings);
  const common = useStrings(commonStrings);
  const search = useBookSearch();
  const { status, query, results, matchCount, progress } = useStore(search.store);
  const percent = formatPercent(progress);
  const countText = strings.matchCount(matchCount);

  return match(status)
    .with('idle', 'stale', 'failed', () => null)
    .with('running', () => (
      <StatusRow text={`${strings.searching(percent)} · ${countText}`} hasEnded={false}>
        <Button variant="plain" label={common.cancel} onPress={() => search.cancelSearch()} />
        <View style={styles.progress}>
          <ProgressBar fraction={progress} />
        </View>
      </StatusRow>
    ))
    .with('cancelled', () => (
      <StatusRow text={`${strings.stopped(percent)} · ${countText}`} hasEnded>
        <Button variant="plain" label={strings.searchAgain} onPress={() => search.startSearch(query)} />
      </StatusRow>
    ))
    .with('done', () => (
      <StatusRow text={matchCount === 0 ? strings.noMatches : countText} hasEnded>
        {results && matchCount > 0 && (
          <Button
            variant="plain"
            icon={Replace}
            label={strings.replaceAll}
            onPress={() => onReplace({ query, results })}
          />
        )}
      </StatusRow>
    ))
    .exhaustive();
}

function StatusRow({ text, hasEnded, children }: { text: string; hasEnded: boolean; children: ReactNode }) {
  const theme = useTheme();
  return (
    <View style={[styles.row, { borderColor: theme.border }]}>
      <LiveText
        testID={hasEnded ? 'search-done' : undefined}
        isSilent={!hasEnded}
        variant="label"
        color="muted"
        containerStyle={styles.status}
        style={styles.text}
      >
        {text}
      </LiveText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE + SPACING.xs,
    paddingLeft: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  status: { flex: 1 },
  text: { fontVariant: ['tabular-nums'] },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
