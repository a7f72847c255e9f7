import List from 'lucide-react-native/icons/list';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextPosition } from '../../../core/text/positions';
import { useServices } from '../../../library/services-context';
import { ContentsList } from '../../../ui/contents/contents-list';
import { LoadState } from '../../../ui/contents/load-state';
import { AppText } from '../../../ui/controls/app-text';
import { ProgressBar } from '../../../ui/controls/progress-bar';
import { EmptyState } from '../../../ui/screen/empty-state';
import { contentsStrings } from '../../../ui/strings/contents';
import { formatPercent } from '../../../ui/strings/format';
import { useStrings } from '../../../ui/strings/language-context';
import { SPACING } from '../../../ui/theme/tokens';
import { useSession } from '../session/session-context';
import { useTableOfContents } from './use-table-of-contents';

export function ChaptersTab({ onJump }: { onJump: (target: Promise<TextPosition>) => void }) {
  const services = useServices();
  const session = useSession();
  const strings = useStrings(contentsStrings);
  const { contents, error } = useTableOfContents();

  // Resumes a scan that failed earlier, for example on a full disk.
  useEffect(() => services.chapterScanner.startScan(session.bookId), [services, session]);

  if (!contents || error) return <LoadState error={error} />;
  const { chapters, currentIndex, scanProgress } = contents;
  if (chapters.length === 0 && scanProgress === null) {
    return <EmptyState icon={List} title={strings.noChapters} message={strings.noChaptersHint} />;
  }
  return (
    <>
      {chapters.length > 0 && (
        <ContentsList
          entries={chapters}
          currentIndex={currentIndex}
          getPositionLabel={({ progress }) => formatPercent(progress)}
          onSelect={({ startOffset }) =>
            onJump(session.store.getState().document.resolveSourceOffset(startOffset))
          }
        />
      )}
      {scanProgress !== null && (
        <View style={styles.scanProgress}>
          <AppText variant="label" color="muted">
            {strings.findingChapters(formatPercent(scanProgress))}
          </AppText>
          <ProgressBar fraction={scanProgress} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scanProgress: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
});
