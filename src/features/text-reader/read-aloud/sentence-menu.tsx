import Volume2 from 'lucide-react-native/icons/volume-2';
import { useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { findSentenceAt } from '../../../core/speech/sentences';
import type { TextPosition } from '../../../core/text/positions';
import { useServices } from '../../../library/services-context';
import { AppText } from '../../../ui/controls/app-text';
import { Button } from '../../../ui/controls/button';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { Sheet } from '../../../ui/overlays/sheet';
import { useStrings } from '../../../ui/strings/language-context';
import { mediaLabels, readAloudStrings } from '../../../ui/strings/read-aloud';
import { SPACING } from '../../../ui/theme/tokens';
import { useSession, useSessionState } from '../session/session-context';

const PREVIEW_LINE_COUNT = 3;

/** Offers to read aloud from the sentence at a long press. */
export function SentenceMenu({ position, onClose }: { position: TextPosition; onClose: () => void }) {
  const strings = useStrings(readAloudStrings);
  const { narration } = useServices();
  const { bookId } = useSession();
  const document = useSessionState((state) => state.document);
  // If the sentence fails to load, the button stays enabled, and pressing it reports the error.
  const { value: sentence } = useAsyncValue(
    useCallback(() => findSentenceAt(document, position), [document, position]),
  );
  return (
    <Sheet title={strings.sentence} onClose={onClose}>
      {(close) => (
        <ScrollView contentContainerStyle={styles.content}>
          <AppText color="muted" numberOfLines={PREVIEW_LINE_COUNT}>
            {sentence === null ? strings.noSentence : sentence?.text}
          </AppText>
          <Button
            icon={Volume2}
            label={strings.readFromHere}
            isDisabled={sentence === null}
            onPress={() => close(() => narration.start(bookId, mediaLabels, position))}
          />
        </ScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.lg, paddingTop: 0, gap: SPACING.lg } });
