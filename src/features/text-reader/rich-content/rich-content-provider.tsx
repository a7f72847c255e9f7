import type { ReactNode } from 'react';

export function RichContentProvider({ children }: { children: ReactNode }) {
  return children;
}
