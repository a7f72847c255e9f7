import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';

import { useServices } from '../../../library/services-context';
import { IconButton } from '../../../ui/controls/icon-button';
import { useStrings } from '../../../ui/strings/language-context';
import { mediaLabels } from '../../../ui/strings/read-aloud';
import { useNarrationState } from './use-narration-state';

export function PlayPauseButton() {
  const labels = useStrings(mediaLabels);
  const { narration } = useServices();
  const isPlaying = useNarrationState((state) => state.isPlaying);
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      color="accent"
      isFilled
      label={isPlaying ? labels.pause : labels.play}
      onPress={() => (isPlaying ? narration.pause() : narration.play())}
    />
  );
}

export function StopButton() {
  const labels = useStrings(mediaLabels);
  const { narration } = useServices();
  return <IconButton icon={X} color="muted" label={labels.stop} onPress={() => narration.stop()} />;
}
