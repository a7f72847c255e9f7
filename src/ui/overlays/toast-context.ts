import { createContext, use, useMemo } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isAppError } from '../../core/errors';
import { describeError } from '../strings/errors';
import { LanguageContext } from '../strings/language-context';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

export interface ToastContent {
  /** A 'progress' toast stays until it is replaced or hidden. The others hide themselves. */
  kind: 'success' | 'info' | 'error' | 'progress';
  title: string;
  message?: string;
  /** From 0 to 1, for a 'progress' toast. */
  fraction?: number;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  content: ToastContent | null;
  /** The mounted `ToastHost`s. The last is on the topmost native window, and shows the toast. */
  hostIds: readonly string[];
}

export interface ToastApi {
  showToast(content: ToastContent): void;
  /** Shows the user's message for `error`, under `title` if given. A cancellation only hides the toast. */
  showError(error: unknown, title?: string): void;
  hideToast(): void;
}

export const ToastContext = createContext<StoreApi<ToastState> | null>(null);

/** The store times each toast, because a host's timer would restart whenever a modal opens or closes. */
export function createToastStore(): StoreApi<ToastState> {
  const store = createStore<ToastState>(() => ({ content: null, hostIds: [] }));
  let timerId: ReturnType<typeof setTimeout> | undefined;
  store.subscribe(({ content }, previous) => {
    if (content === previous.content) return;
    clearTimeout(timerId);
    if (!content || content.kind === 'progress') return;
    const durationMs = content.kind === 'success' && !content.action ? SHORT_DURATION_MS : LONG_DURATION_MS;
    timerId = setTimeout(() => store.setState({ content: null }), durationMs);
  });
  return store;
}

export function useToastStore(): StoreApi<ToastState> {
  const store = use(ToastContext);
  if (!store) throw new Error('useToastStore requires a ToastContext provider');
  return store;
}

export function useToast(): ToastApi {
  const store = useToastStore();
  const language = use(LanguageContext);
  return useMemo(() => {
    const showToast = (content: ToastContent) => store.setState({ content });
    const hideToast = () => store.setState({ content: null });
    function showError(error: unknown, title?: string) {
      const description = describeError(error, language);
      if (isAppError(error, 'cancelled')) hideToast();
      else if (title === undefined) showToast({ kind: 'error', title: description });
      else showToast({ kind: 'error', title, message: description });
    }
    return { showToast, showError, hideToast };
  }, [store, language]);
}
