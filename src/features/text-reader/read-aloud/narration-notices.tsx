import { useEffect } from 'react';

import { useServices } from '../../../library/services-context';
import { Dialog } from '../../../ui/overlays/dialog';
import { useToast } from '../../../ui/overlays/toast-context';
import { commonStrings } from '../../../ui/strings/common';
import { useStrings } from '../../../ui/strings/language-context';
import { readAloudStrings } from '../../../ui/strings/read-aloud';
import { useNarrationState } from './use-narration-state';

/** Says why read-aloud ended by itself: the book is over, or no voice suits it. Mounted once, above all screens. */
export function NarrationNotices() {
  const strings = useStrings(readAloudStrings);
  const common = useStrings(commonStrings);
  const { narration, platform } = useServices();
  const { showToast, showError } = useToast();
  const missingVoiceLanguage = useNarrationState((state) => state.missingVoiceLanguage);

  useEffect(
    () => narration.bookEnded.subscribe(() => showToast({ kind: 'info', title: strings.bookEnded })),
    [narration, showToast, strings],
  );

  if (missingVoiceLanguage === null) return null;
  const { openSpeechSettings } = platform.speech;
  const actions = openSpeechSettings
    ? [{ label: strings.openSpeechSettings, onPress: () => openSpeechSettings().catch(showError) }]
    : [];
  return (
    <Dialog
      title={strings.missingVoice[missingVoiceLanguage]}
      message={openSpeechSettings ? strings.installVoice : strings.installVoiceDirections}
      actions={actions}
      cancelLabel={common.close}
      onClose={() => narration.dismissMissingVoice()}
    />
  );
}
