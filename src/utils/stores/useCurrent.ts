import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { refresher, type Source } from './refresher';

/** Loads what a screen shows, and keeps it in step with the server. `source` must keep its identity. */
export function useCurrent(source: Source | null): void {
  useEffect(() => (source ? refresher.hold(source) : undefined), [source]);
  useFocusEffect(useCallback(() => (source ? refresher.show(source) : undefined), [source]));
}
