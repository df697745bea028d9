import type { ReactElement } from 'react';

/** A phone's navigators already keep covered screens from screen readers. */
export const screenLayout: ((screen: { route: { key: string }; children: ReactElement }) => ReactElement) | undefined =
  undefined;
