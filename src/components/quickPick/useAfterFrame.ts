import { useEffect, useState } from 'react';

/** Follows a value one frame late, so that a swipe is drawn first. useDeferredValue may render before that frame. */
export function useAfterFrame<T>(value: T): T {
  const [shown, setShown] = useState(value);
  useEffect(() => {
    let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(() => setShown(value))));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return shown;
}
