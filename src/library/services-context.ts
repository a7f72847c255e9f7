import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ReaderPrefs } from '../core/preferences';
import { selectReaderPrefs, type Preferences } from './preferences-service';
import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function usePreferences<Selection>(select: (preferences: Preferences) => Selection): Selection {
  return useStore(useServices().preferences.store, select);
}

/** Returns the settings that apply to `bookId`, or the global ones for null. */
export function useReaderPrefs(bookId: string | null): ReaderPrefs {
  return usePreferences((preferences) => selectReaderPrefs(preferences, bookId));
}
