import type { ReactNode } from 'react';

/** A phone's navigator already keeps covered screens from focus and from screen readers. */
export function Scene({ children }: { isTab?: boolean; children: ReactNode }): ReactNode {
  return children;
}
