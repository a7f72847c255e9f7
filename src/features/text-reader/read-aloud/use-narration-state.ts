import { useStore } from 'zustand';

import { useServices } from '../../../library/services-context';
import type { NarrationState } from '../../../library/speech/narration-state';

export function useNarrationState<Selection>(select: (state: NarrationState) => Selection): Selection {
  return useStore(useServices().narration.store, select);
}
