import { useSyncExternalStore } from 'react';

import { useServices } from '../../../library/services-context';

const TICK_INTERVAL_MS = 250;

/** Returns the time until `deadline` as "m:ss", and renders again when that changes. */
export function useCountdown(deadline: number): string {
  const { clock } = useServices().platform;
  const remainingSeconds = useSyncExternalStore(subscribeToTicks, () =>
    Math.max(Math.ceil((deadline - clock.now()) / 1000), 0),
  );
  return `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`;
}

function subscribeToTicks(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
