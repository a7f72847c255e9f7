import { createCheckpoint, type TaskOptions } from '../../core/async/checkpoint';
import type { Clock } from '../../core/ports/clock';
import { useToast } from '../overlays/toast-context';
import { commonStrings } from '../strings/common';
import { formatPercent } from '../strings/format';
import { useStrings } from '../strings/language-context';

/**
 * Returns a function that shows a progress toast with a Cancel button, and returns the options that connect a
 * task to it. When the task settles, the caller must replace or hide the toast.
 */
export function useProgressToast(clock: Clock): (title: string) => TaskOptions {
  const { showToast } = useToast();
  const strings = useStrings(commonStrings);

  return (title) => {
    const controller = new AbortController();
    const action = { label: strings.cancel, onPress: () => controller.abort() };
    let shownMessage = '';

    function showProgress(fraction: number) {
      const message = formatPercent(fraction);
      if (message === shownMessage || controller.signal.aborted) return;
      shownMessage = message;
      showToast({ kind: 'progress', title, message, fraction, action });
    }

    showProgress(0);
    return { checkpoint: createCheckpoint(clock, controller.signal), onProgress: showProgress };
  };
}
