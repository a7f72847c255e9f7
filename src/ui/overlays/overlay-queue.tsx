import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Holds the ids of the overlays that are mounted on one native window, in mount order. */
const OverlayQueueContext = createContext<StoreApi<readonly string[]> | null>(null);

export function OverlayQueueProvider({ children }: { children: ReactNode }) {
  const [queue] = useState(() => createStore<readonly string[]>(() => []));
  return <OverlayQueueContext value={queue}>{children}</OverlayQueueContext>;
}

/** A UIKit view controller presents one modal at a time and drops a second, so later overlays must wait. */
export function useIsFirstOverlay(): boolean {
  const queue = useOverlayQueue();
  const overlayId = useId();

  useLayoutEffect(() => {
    queue.setState((ids) => [...ids, overlayId], true);
    return () => queue.setState((ids) => ids.filter((id) => id !== overlayId), true);
  }, [queue, overlayId]);

  return useStore(queue, (ids) => ids[0] === overlayId);
}

export function useIsOverlayOpen(): boolean {
  return useStore(useOverlayQueue(), (ids) => ids.length > 0);
}

function useOverlayQueue(): StoreApi<readonly string[]> {
  const queue = use(OverlayQueueContext);
  if (!queue) throw new Error('useOverlayQueue requires an OverlayQueueProvider');
  return queue;
}
