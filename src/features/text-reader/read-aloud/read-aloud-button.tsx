import Volume2 from 'lucide-react-native/icons/volume-2';

import { useServices } from '../../../library/services-context';
import { IconButton } from '../../../ui/controls/icon-button';
import { useStrings } from '../../../ui/strings/language-context';
import { mediaLabels, readAloudStrings } from '../../../ui/strings/read-aloud';
import { useSession } from '../session/session-context';
import { useNarrationState } from './use-narration-state';

export function ReadAloudButton({ onStart }: { onStart: () => void }) {
  const strings = useStrings(readAloudStrings);
  const { narration } = useServices();
  const { bookId } = useSession();
  const isOpen = useNarrationState((state) => state.bookId === bookId);

  function startReading() {
    narration.start(bookId, mediaLabels);
    onStart();
  }

  return (
    <IconButton
      icon={Volume2}
      color={isOpen ? 'accent' : 'text'}
      label={strings.readAloud}
      onPress={startReading}
    />
  );
}
