import { useCallback, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TEXT_ENCODINGS, type TextEncoding } from '../../../core/book';
import { changeEncoding } from '../../../library/encoding/change-encoding';
import { loadEncodingPreviews } from '../../../library/encoding/encoding-previews';
import { useServices } from '../../../library/services-context';
import { countInactiveEdits } from '../../../store/queries/page-edits';
import { AppText } from '../../../ui/controls/app-text';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import type { CloseOverlay } from '../../../ui/overlays/overlay';
import { Sheet } from '../../../ui/overlays/sheet';
import { useToast } from '../../../ui/overlays/toast-context';
import { ENCODING_NAMES, encodingStrings } from '../../../ui/strings/encoding';
import { useStrings } from '../../../ui/strings/language-context';
import { SPACING } from '../../../ui/theme/tokens';
import { useSession, useSessionState } from '../session/session-context';
import { EncodingOption } from './encoding-option';

export function EncodingSheet({ onClose }: { onClose: () => void }) {
  const services = useServices();
  const session = useSession();
  const { showToast, showError } = useToast();
  const strings = useStrings(encodingStrings);
  const currentEncoding = useSessionState((state) => state.book.encoding);
  const { value: previews, error: previewError } = useAsyncValue(
    useCallback(() => {
      const state = session.store.getState();
      return loadEncodingPreviews(services, state, state.anchor);
    }, [services, session]),
  );

  useEffect(() => {
    if (previewError) showError(previewError);
  }, [previewError, showError]);

  async function selectEncoding(encoding: TextEncoding, close: CloseOverlay) {
    await changeEncoding(services, session, encoding);
    const editCounts = await countInactiveEdits(services.database.orm, session.store.getState().book);
    close(() => {
      if (editCounts.length === 0) return;
      showToast({
        kind: 'info',
        title: strings.inactiveEdits(editCounts.reduce((sum, row) => sum + row.editCount, 0)),
        message: strings.inactiveEditsHint(editCounts.map((row) => ENCODING_NAMES[row.encoding]).join(', ')),
      });
    });
  }

  return (
    <Sheet title={strings.title} heightFraction={0.86} onClose={onClose}>
      {(close) => (
        <ScrollView>
          <AppText variant="label" color="muted" style={styles.hint}>
            {strings.hint}
          </AppText>
          <View role="radiogroup" aria-label={strings.title}>
            {TEXT_ENCODINGS.map((encoding) => (
              <EncodingOption
                key={encoding}
                encoding={encoding}
                preview={previews?.get(encoding)}
                isChecked={encoding === currentEncoding}
                onPress={() => selectEncoding(encoding, close).catch(showError)}
              />
            ))}
          </View>
        </ScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
