import { NowPlaying } from './now-playing';
import { PlayPauseButton, StopButton } from './playback-buttons';
import { PlayerFrame } from './player-frame';
import { SleepTimerButton } from './sleep-timer-button';
import { useNarrationState } from './use-narration-state';

/** The player in a reader that shows another book than the one being read aloud. */
export function NowPlayingBar() {
  const isNarrationOpen = useNarrationState((state) => state.bookId !== null);
  if (!isNarrationOpen) return null;
  return (
    <PlayerFrame>
      <NowPlaying />
      <SleepTimerButton />
      <PlayPauseButton />
      <StopButton />
    </PlayerFrame>
  );
}
