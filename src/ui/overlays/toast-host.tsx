import { useEffect, useId } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';

import { ToastCard } from './toast-card';
import { useToastStore, type ToastContent } from './toast-context';

/** Clears the bottom bars of the readers and the library. */
const BOTTOM_OFFSET = 96;

const TOAST_CONFIG: ToastConfig = {
  card: ({ props, hide }) => <ToastCard content={props as ToastContent} onHide={hide} />,
};

/** Draws the current toast. A native modal covers the root's host, so each modal mounts its own. */
export function ToastHost() {
  const store = useToastStore();
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const content = useStore(store, (state) => (state.hostIds.at(-1) === hostId ? state.content : null));

  useEffect(() => {
    store.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => store.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [store, hostId]);

  useEffect(() => {
    if (!content) return;
    Toast.show({
      type: 'card',
      props: content,
      autoHide: false,
      swipeable: content.kind !== 'progress',
      onHide: () => store.setState({ content: null }),
    });
  }, [store, content]);

  return (
    content && <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}
