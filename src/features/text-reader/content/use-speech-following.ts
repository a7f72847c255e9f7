import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type { TextRange } from '../../../core/text/positions';
import { useToast } from '../../../ui/overlays/toast-context';
import { useSession } from '../session/session-context';

/**
 * Keeps the spoken sentence on screen. `revealRange` resolves with false if the sentence is too far away, and
 * the text is then laid out anew. In the background nothing is measured; the view catches up on return.
 */
export function useSpeechFollowing(revealRange: (range: TextRange) => Promise<boolean>): void {
  const session = useSession();
  const { showError } = useToast();

  const followSpeech = useEffectEvent(async () => {
    const { spokenRange } = session.store.getState();
    if (!spokenRange || (await revealRange(spokenRange))) return;
    session.store.setState({ pageNumber: null, layoutRequest: { isAnchorExact: false } });
  });

  useEffect(() => {
    let isBehind = false;
    function catchUp() {
      if (!isBehind || AppState.currentState === 'background') return;
      isBehind = false;
      followSpeech().catch(showError);
    }
    const appStateSubscription = AppState.addEventListener('change', catchUp);
    const unsubscribe = session.store.subscribe((state, previous) => {
      if (state.spokenRange === previous.spokenRange) return;
      isBehind = true;
      catchUp();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribe();
    };
  }, [session, showError]);
}
