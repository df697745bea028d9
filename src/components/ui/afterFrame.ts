import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

// What a tap or a swipe changed is drawn first, and the rest follows. useDeferredValue may render before that frame.

type Effect = () => void | (() => void);

/** Starts an effect once the next frame has been drawn. Returns what cancels it, or cleans up after it. */
export function afterFrame(effect: Effect): () => void {
  let cleanUp: ReturnType<Effect>;
  let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(() => (cleanUp = effect()))));
  return () => {
    cancelAnimationFrame(frame);
    cleanUp?.();
  };
}

/** Follows a value one frame late. */
export function useAfterFrame<T>(value: T): T {
  const [shown, setShown] = useState(value);
  useEffect(() => afterFrame(() => setShown(value)), [value]);
  return shown;
}

/** useFocusEffect, for what can wait until the screen has been drawn. `effect` must keep its identity. */
export function useAfterFocus(effect: Effect): void {
  useFocusEffect(useCallback(() => afterFrame(effect), [effect]));
}
