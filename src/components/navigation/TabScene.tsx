import type { ReactNode } from 'react';

/** A phone's navigator already keeps other tabs from focus and from screen readers. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
