import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Listens for the key's release on the window, since a `Modal` on top takes that event at the document. */
export function useEscapeKey(onEscape: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const listener = ({ key }: KeyboardEvent): void => void (key === 'Escape' && onEscape());
      window.addEventListener('keyup', listener);
      return () => window.removeEventListener('keyup', listener);
    }, [onEscape]),
  );
}
