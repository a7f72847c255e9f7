import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ComicSession, ComicSessionState } from '../../../library/comics/comic-session';

export const ComicSessionContext = createContext<ComicSession | null>(null);

export function useComicSession(): ComicSession {
  const session = use(ComicSessionContext);
  if (!session) throw new Error('useComicSession requires a ComicSessionContext provider');
  return session;
}

export function useComicState<Selection>(select: (state: ComicSessionState) => Selection): Selection {
  return useStore(useComicSession().store, select);
}
