import { useCallback, useState, type ReactNode } from 'react';
import { useAfterFocus } from './afterFrame';

/** Leaves a lesser part out of a screen's first frame. Use it only where the part's arrival moves nothing else. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const [isDue, setIsDue] = useState(false);
  useAfterFocus(useCallback(() => setIsDue(true), []));
  return isDue && children;
}
