import { ScrollView } from 'react-native';

import { SLEEP_MODES } from '../../../core/preferences';
import { usePreferences, useServices } from '../../../library/services-context';
import { ListRow } from '../../../ui/controls/list-row';
import { Sheet } from '../../../ui/overlays/sheet';
import { useStrings } from '../../../ui/strings/language-context';
import { readAloudStrings } from '../../../ui/strings/read-aloud';
import { SheetNote } from './sheet-note';

export function SleepTimerSheet({ onClose }: { onClose: () => void }) {
  const strings = useStrings(readAloudStrings);
  const { sleepTimer } = useServices().narration;
  const currentMode = usePreferences((preferences) => preferences.tts.sleepMode);
  return (
    <Sheet title={strings.sleepTimer} onClose={onClose}>
      {(close) => (
        <ScrollView>
          {SLEEP_MODES.map((mode) => (
            <ListRow
              key={mode}
              role="radio"
              label={strings.sleepModes[mode]}
              isChecked={mode === currentMode}
              onPress={() => close(() => sleepTimer.setMode(mode))}
            />
          ))}
          <SheetNote text={strings.sleepMarksHint} />
        </ScrollView>
      )}
    </Sheet>
  );
}
