import { useShallow } from 'zustand/react/shallow';

import type { ReaderPrefs } from '../../../core/preferences';
import { selectReaderPrefs, type Preferences } from '../../../library/preferences-service';
import { usePreferences, useServices } from '../../../library/services-context';
import type { ReaderPrefsProps } from '../../../ui/settings/reader-prefs-props';
import { useSession } from '../session/session-context';

export function pickPrefs<Key extends keyof ReaderPrefs>(prefs: ReaderPrefs, keys: readonly Key[]) {
  return Object.fromEntries(keys.map((key) => [key, prefs[key]])) as Pick<ReaderPrefs, Key>;
}

/** Binds a control to the open book's settings. It subscribes to `keys` alone, so a drag renders one control. */
export function usePrefsControl<Key extends keyof ReaderPrefs>(...keys: Key[]): ReaderPrefsProps<Key> {
  const { preferences } = useServices();
  const { bookId } = useSession();
  const prefs = usePreferences(
    useShallow((state: Preferences) => pickPrefs(selectReaderPrefs(state, bookId), keys)),
  );
  return { prefs, onChange: (changes) => preferences.updateReaderPrefs(bookId, changes) };
}
