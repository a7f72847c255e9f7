import type { ReaderPrefs } from '../../core/preferences';

/** Props of a control that edits the reader settings named by `Key`. */
export interface ReaderPrefsProps<Key extends keyof ReaderPrefs> {
  prefs: Pick<ReaderPrefs, Key>;
  onChange: (changes: Partial<ReaderPrefs>) => void;
}
