import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toAppError, type AppError } from '../../../core/errors';
import type { PageDraft } from '../../../core/text/editing/page-draft';
import { savePageDraft } from '../../../library/editing/page-editing';
import { useServices } from '../../../library/services-context';
import { AppText } from '../../../ui/controls/app-text';
import { Button } from '../../../ui/controls/button';
import { useToast } from '../../../ui/overlays/toast-context';
import { Screen } from '../../../ui/screen/screen';
import { commonStrings } from '../../../ui/strings/common';
import { editingStrings } from '../../../ui/strings/editing';
import { useStrings } from '../../../ui/strings/language-context';
import { getTextInputColors } from '../../../ui/theme/text-input-colors';
import { useTheme } from '../../../ui/theme/theme-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../ui/theme/tokens';
import { useSession } from '../session/session-context';
import { DiscardGuard } from './discard-guard';
import { FailureNotice } from './failure-notice';

export function PageEditor({ draft }: { draft: PageDraft }) {
  const theme = useTheme();
  const strings = useStrings(editingStrings);
  const common = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const services = useServices();
  const session = useSession();
  const { showToast } = useToast();
  const [text, setText] = useState(draft.text);
  const [status, setStatus] = useState<'editing' | 'saving' | 'saved'>('editing');
  const [error, setError] = useState<AppError | null>(null);
  const hasChanges = text !== draft.text;

  // The screen closes from an effect, so that the guard has seen the new status.
  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [navigation, status]);

  async function saveText() {
    setStatus('saving');
    setError(null);
    try {
      await savePageDraft(services, session, draft, text);
      if (hasChanges) showToast({ kind: 'success', title: strings.saved });
      setStatus('saved');
    } catch (saveError) {
      setError(toAppError(saveError));
      setStatus('editing');
    }
  }

  return (
    <Screen>
      <View style={[styles.header, { borderColor: theme.border }]}>
        <Button
          variant="plain"
          label={common.cancel}
          isDisabled={status !== 'editing'}
          onPress={navigation.goBack}
        />
        <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {strings.editPage}
        </AppText>
        <Button label={common.save} isDisabled={status !== 'editing'} onPress={saveText} />
      </View>
      {error && <FailureNotice summary={strings.saveFailed} error={error} />}
      <TextInput
        aria-label={strings.pageText}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        disableFullscreenUI
        {...getTextInputColors(theme)}
        maxFontSizeMultiplier={2}
        readOnly={status !== 'editing'}
        value={text}
        onChangeText={setText}
        style={[styles.input, { color: theme.text, marginBottom: insets.bottom }]}
      />
      <DiscardGuard hasUnsavedChanges={hasChanges && status !== 'saved'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1, textAlign: 'center' },
  input: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: SPACING.lg,
    fontSize: 17,
    lineHeight: 28,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
