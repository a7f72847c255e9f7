import { DEFAULT_READER_PREFS } from '../../../core/preferences';
import { selectReaderPrefs } from '../../../library/preferences-service';
import { useServices } from '../../../library/services-context';
import { ListRow } from '../../../ui/controls/list-row';
import { useToast } from '../../../ui/overlays/toast-context';
import { commonStrings } from '../../../ui/strings/common';
import { displayStrings } from '../../../ui/strings/display';
import { useStrings } from '../../../ui/strings/language-context';
import { useSession } from '../session/session-context';
import { pickPrefs } from './use-prefs-control';

const TEXT_PREF_KEYS = [
  'fontId',
  'weight',
  'size',
  'letterSpacing',
  'lineSpacing',
  'paragraphSpacing',
  'margin',
  'indentFirstLine',
] as const;

/** Resets the font, size and spacing, and offers to undo that. */
export function ResetRow() {
  const { preferences } = useServices();
  const { bookId } = useSession();
  const strings = useStrings(displayStrings);
  const { undo } = useStrings(commonStrings);
  const { showToast } = useToast();

  function resetTextPrefs() {
    const previousPrefs = pickPrefs(selectReaderPrefs(preferences.store.getState(), bookId), TEXT_PREF_KEYS);
    preferences.updateReaderPrefs(bookId, pickPrefs(DEFAULT_READER_PREFS, TEXT_PREF_KEYS));
    showToast({
      kind: 'success',
      title: strings.resetDone,
      action: { label: undo, onPress: () => preferences.updateReaderPrefs(bookId, previousPrefs) },
    });
  }

  return <ListRow label={strings.reset} color="accent" onPress={resetTextPrefs} />;
}
