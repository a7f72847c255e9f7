import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '../controls/segmented-control';
import { Sheet } from '../overlays/sheet';
import { contentsStrings } from '../strings/contents';
import { useStrings } from '../strings/language-context';
import { readerStrings } from '../strings/reader';
import { SPACING } from '../theme/tokens';

const TABS = ['chapters', 'bookmarks'] as const;
/** In a lower window the list needs all the height that there is. */
const MIN_TALL_WINDOW_HEIGHT = 500;

type ContentsTab = (typeof TABS)[number];

interface ContentsTabsSheetProps {
  /** Replaces "Chapters". */
  chaptersTabName?: string;
  renderTab: (tab: ContentsTab, close: () => void) => ReactNode;
  onClose: () => void;
}

export function ContentsTabsSheet({ chaptersTabName, renderTab, onClose }: ContentsTabsSheetProps) {
  const { tabNames } = useStrings(contentsStrings);
  const title = useStrings(readerStrings).contents;
  const heightFraction = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT ? 1 : 0.86;
  const [tab, setTab] = useState<ContentsTab>('chapters');
  const tabLabels = { ...tabNames, chapters: chaptersTabName ?? tabNames.chapters };
  return (
    <Sheet title={title} heightFraction={heightFraction} onClose={onClose}>
      {(close) => (
        <>
          <View style={styles.tabs}>
            <SegmentedControl
              role="tab"
              label={title}
              options={TABS}
              optionLabels={tabLabels}
              value={tab}
              onChange={setTab}
            />
          </View>
          {renderTab(tab, () => close())}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
