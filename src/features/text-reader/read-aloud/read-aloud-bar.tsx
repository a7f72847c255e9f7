import AudioLines from 'lucide-react-native/icons/audio-lines';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePreferences, useServices } from '../../../library/services-context';
import { AppText } from '../../../ui/controls/app-text';
import { IconButton } from '../../../ui/controls/icon-button';
import { formatPercent } from '../../../ui/strings/format';
import { useStrings } from '../../../ui/strings/language-context';
import { formatRate, mediaLabels, readAloudStrings } from '../../../ui/strings/read-aloud';
import { useSession, useSessionState } from '../session/session-context';
import { NowPlayingBar } from './now-playing-bar';
import { PlayPauseButton, StopButton } from './playback-buttons';
import { PlayerFrame } from './player-frame';
import { SleepTimerButton } from './sleep-timer-button';
import { SpeechSettingsSheet } from './speech-settings-sheet';
import { useNarrationState } from './use-narration-state';
import { VALUE_BUTTON_MIN_WIDTH, ValueButton } from './value-button';

/** Takes the place of the page's footer, so that it hides no text. */
export function ReadAloudBar() {
  const { bookId } = useSession();
  const isThisBookNarrated = useNarrationState((state) => state.bookId === bookId);
  return isThisBookNarrated ? <BookControls /> : <NowPlayingBar />;
}

function BookControls() {
  const strings = useStrings(readAloudStrings);
  const labels = useStrings(mediaLabels);
  const { narration } = useServices();
  const rate = usePreferences((preferences) => preferences.tts.rate);
  const percentText = useSessionState((state) => formatPercent(state.position.progress));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <PlayerFrame>
      <View style={styles.sideGroup}>
        <ValueButton
          icon={AudioLines}
          label={strings.speechSettings}
          value={formatRate(rate)}
          onPress={() => setIsSheetOpen(true)}
        />
        <SleepTimerButton />
      </View>
      <IconButton icon={SkipBack} label={labels.previous} onPress={() => narration.skipSentence(-1)} />
      <PlayPauseButton />
      <IconButton icon={SkipForward} label={labels.next} onPress={() => narration.skipSentence(1)} />
      <View style={[styles.sideGroup, styles.endGroup]}>
        <AppText variant="caption" color="muted" numberOfLines={1} style={styles.percent}>
          {percentText}
        </AppText>
        <StopButton />
      </View>
      {isSheetOpen && <SpeechSettingsSheet onClose={() => setIsSheetOpen(false)} />}
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  sideGroup: { flex: 1, minWidth: 2 * VALUE_BUTTON_MIN_WIDTH, flexDirection: 'row', alignItems: 'center' },
  endGroup: { minWidth: 0, justifyContent: 'flex-end' },
  percent: { flexShrink: 1 },
});
