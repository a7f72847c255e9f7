import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { TEXT_READING_MODES } from '../../../core/book';
import { usePreferences, useServices } from '../../../library/services-context';
import { Icon } from '../../../ui/controls/icon';
import { ListRow } from '../../../ui/controls/list-row';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { useToast } from '../../../ui/overlays/toast-context';
import { SegmentedRow } from '../../../ui/settings/segmented-row';
import { displayStrings } from '../../../ui/strings/display';
import { ENCODING_NAMES } from '../../../ui/strings/encoding';
import { useStrings } from '../../../ui/strings/language-context';
import { useSession, useSessionState } from '../session/session-context';

export function ReadingModeRow() {
  const session = useSession();
  const strings = useStrings(displayStrings);
  const { showError } = useToast();
  const isScrolling = useSessionState((state) => state.book.readingMode === 'scroll');
  return (
    <SegmentedRow
      label={strings.readingMode}
      options={TEXT_READING_MODES}
      optionLabels={strings.readingModes}
      value={isScrolling ? 'scroll' : 'page'}
      onChange={(mode) => session.setReadingMode(mode).catch(showError)}
    />
  );
}

/** Renders nothing for a book that is not a TXT file. */
export function TxtRows({ onOpenEncodingPicker }: { onOpenEncodingPicker: () => void }) {
  const session = useSession();
  const strings = useStrings(displayStrings);
  const { showError } = useToast();
  const { format, encoding, joinLines } = useSessionState((state) => state.book);
  if (format !== 'txt' || encoding === null) return null;
  return (
    <>
      <ListRow
        label={strings.encoding}
        description={ENCODING_NAMES[encoding]}
        trailing={<Icon glyph={ChevronRight} color="muted" />}
        onPress={onOpenEncodingPicker}
      />
      <SwitchRow
        label={strings.joinLines}
        value={joinLines}
        onChange={(isEnabled) => session.setJoinLines(isEnabled).catch(showError)}
      />
    </>
  );
}

export function BookOnlyRow() {
  const { preferences } = useServices();
  const { bookId } = useSession();
  const strings = useStrings(displayStrings);
  const hasOwnPrefs = usePreferences((state) => bookId in state.readerByBookId);
  return (
    <SwitchRow
      label={strings.bookOnly}
      description={hasOwnPrefs ? strings.bookOnlyOnHint : strings.bookOnlyOffHint}
      value={hasOwnPrefs}
      onChange={(isEnabled) =>
        preferences.setBookReaderPrefs(bookId, isEnabled ? preferences.store.getState().reader : null)
      }
    />
  );
}
