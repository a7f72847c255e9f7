import { ScrollView } from 'react-native';

import { PREF_RANGES } from '../../../core/preferences';
import { usePreferences, useServices } from '../../../library/services-context';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { Sheet } from '../../../ui/overlays/sheet';
import { SliderRow } from '../../../ui/settings/slider-row';
import { useStrings } from '../../../ui/strings/language-context';
import { formatRate, readAloudStrings } from '../../../ui/strings/read-aloud';
import { useSessionState } from '../session/session-context';
import { VoicePicker } from './voice-picker';

export function SpeechSettingsSheet({ onClose }: { onClose: () => void }) {
  const strings = useStrings(readAloudStrings);
  const { narration } = useServices();
  const { rate, pitch, skipHanjaGlosses } = usePreferences((preferences) => preferences.tts);
  const bookLanguage = useSessionState((state) => state.book.language);
  return (
    <Sheet title={strings.speechSettings} onClose={onClose}>
      <ScrollView>
        <SliderRow
          label={strings.speed}
          range={PREF_RANGES.rate}
          value={rate}
          valueText={formatRate(rate)}
          onChange={(value) => narration.updateSettings({ rate: value })}
        />
        <SliderRow
          label={strings.pitch}
          range={PREF_RANGES.pitch}
          value={pitch}
          valueText={pitch.toFixed(1)}
          onChange={(value) => narration.updateSettings({ pitch: value })}
        />
        {bookLanguage !== 'en' && (
          <SwitchRow
            label={strings.skipHanjaGlosses}
            description={strings.skipHanjaGlossesExample}
            value={skipHanjaGlosses}
            onChange={(value) => narration.updateSettings({ skipHanjaGlosses: value })}
          />
        )}
        <VoicePicker bookLanguage={bookLanguage} />
      </ScrollView>
    </Sheet>
  );
}
