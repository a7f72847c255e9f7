import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TextPosition } from '../../../core/text/positions';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Sheet } from '../../../ui/overlays/sheet';
import { useToast } from '../../../ui/overlays/toast-context';
import { contentsStrings } from '../../../ui/strings/contents';
import { useStrings } from '../../../ui/strings/language-context';
import { readerStrings } from '../../../ui/strings/reader';
import { SPACING } from '../../../ui/theme/tokens';
import { useSession } from '../session/session-context';
import { BookmarksTab } from './bookmarks-tab';
import { ChaptersTab } from './chapters-tab';

const TABS = ['chapters', 'bookmarks'] as const;
/** In a lower window the list needs all the height that there is. */
const MIN_TALL_WINDOW_HEIGHT = 500;

export function ContentsSheet({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const { showError } = useToast();
  const { tabNames } = useStrings(contentsStrings);
  const title = useStrings(readerStrings).contents;
  const heightFraction = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT ? 1 : 0.86;
  const [tab, setTab] = useState<(typeof TABS)[number]>('chapters');

  function jumpAndClose(target: Promise<TextPosition>, close: () => void) {
    target.then((position) => session.jumpTo(position)).then(() => close(), showError);
  }

  const Tab = tab === 'chapters' ? ChaptersTab : BookmarksTab;
  return (
    <Sheet title={title} heightFraction={heightFraction} onClose={onClose}>
      {(close) => (
        <>
          <View style={styles.tabs}>
            <SegmentedControl
              role="tab"
              label={title}
              options={TABS}
              optionLabels={tabNames}
              value={tab}
              onChange={setTab}
            />
          </View>
          <Tab onJump={(target) => jumpAndClose(target, close)} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
