import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** About as long as it takes to notice a change and hold back a finger that is already on its way. */
const SETTLE_MS = 400;

/**
 * For buttons that someone else's act can put under the user's finger, as a request that arrives does. They take
 * no touch until `place`, which says what stands where, has been the same for a moment.
 */
export function Settled({ place, children }: { place: string; children: ReactNode }): ReactElement {
  const [settledAt, setSettledAt] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledAt(place), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [place]);
  return <View style={settledAt !== place && styles.unsettled}>{children}</View>;
}

const styles = StyleSheet.create({ unsettled: { pointerEvents: 'none' } });
