import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { TextSession, TextSessionState } from '../../../library/reading/text-session';

export const SessionContext = createContext<TextSession | null>(null);

export function useSession(): TextSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider');
  return session;
}

export function useSessionState<Selection>(select: (state: TextSessionState) => Selection): Selection {
  return useStore(useSession().store, select);
}
