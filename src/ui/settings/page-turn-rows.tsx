import { PAGE_TRANSITIONS } from '../../core/preferences';
import { SwitchRow } from '../controls/switch-row';
import { displayStrings } from '../strings/display';
import { useStrings } from '../strings/language-context';
import type { ReaderPrefsProps } from './reader-prefs-props';
import { SegmentedRow } from './segmented-row';

export function TransitionRow({ prefs, onChange }: ReaderPrefsProps<'transition'>) {
  const strings = useStrings(displayStrings);
  return (
    <SegmentedRow
      label={strings.transition}
      options={PAGE_TRANSITIONS}
      optionLabels={strings.transitions}
      value={prefs.transition}
      onChange={(transition) => onChange({ transition })}
    />
  );
}

export function TapLayoutRow({ prefs, onChange }: ReaderPrefsProps<'tapLayout'>) {
  const strings = useStrings(displayStrings);
  return (
    <SwitchRow
      label={strings.oneHandedTaps}
      description={strings.oneHandedTapsHint}
      value={prefs.tapLayout === 'one-handed'}
      onChange={(isOneHanded) => onChange({ tapLayout: isOneHanded ? 'one-handed' : 'edges' })}
    />
  );
}

export function VolumeKeysRow({ prefs, onChange }: ReaderPrefsProps<'volumeKeys'>) {
  const strings = useStrings(displayStrings);
  return (
    <SwitchRow
      label={strings.volumeKeys}
      value={prefs.volumeKeys}
      onChange={(volumeKeys) => onChange({ volumeKeys })}
    />
  );
}

export function KeepScreenOnRow({ prefs, onChange }: ReaderPrefsProps<'keepScreenOn'>) {
  const strings = useStrings(displayStrings);
  return (
    <SwitchRow
      label={strings.keepScreenOn}
      value={prefs.keepScreenOn}
      onChange={(keepScreenOn) => onChange({ keepScreenOn })}
    />
  );
}
