import { useState } from 'react';

import type { BookLanguage } from '../../../core/book';
import { filterVoicesForBook } from '../../../core/speech/voice-selection';
import { useServices } from '../../../library/services-context';
import { ListRow } from '../../../ui/controls/list-row';
import { SectionHeading } from '../../../ui/controls/section-heading';
import { useStrings } from '../../../ui/strings/language-context';
import { readAloudStrings } from '../../../ui/strings/read-aloud';
import { SheetNote } from './sheet-note';
import { useNarrationState } from './use-narration-state';

/** Any book in Latin letters counts as English, so the voices of other languages stay within reach. */
export function VoicePicker({ bookLanguage }: { bookLanguage: BookLanguage }) {
  const strings = useStrings(readAloudStrings);
  const { narration } = useServices();
  const voices = useNarrationState((state) => state.voices);
  const currentVoiceId = useNarrationState((state) => state.voiceId);
  const suitableVoices = filterVoicesForBook(voices, bookLanguage);
  const otherVoices = voices
    .filter((voice) => !suitableVoices.includes(voice))
    .sort((left, right) => left.languageTag.localeCompare(right.languageTag));
  const [isExpanded, setIsExpanded] = useState(() => otherVoices.some(({ id }) => id === currentVoiceId));

  return (
    <>
      <SectionHeading title={strings.voice} />
      {(isExpanded ? [...suitableVoices, ...otherVoices] : suitableVoices).map((voice, index) => (
        <ListRow
          key={voice.id}
          role="radio"
          label={voice.name ?? strings.numberedVoice(index + 1)}
          description={voice.languageTag}
          isChecked={voice.id === currentVoiceId}
          onPress={() => narration.updateSettings({ voiceId: voice.id })}
        />
      ))}
      {!isExpanded && otherVoices.length > 0 && (
        <ListRow label={strings.otherLanguages} color="accent" onPress={() => setIsExpanded(true)} />
      )}
      <SheetNote text={strings.offlineVoicesOnly} />
    </>
  );
}
