import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Poll } from '../../../domain/wire/polls';
import { clock } from '../../utils/api/clock';

/** A saved copy that turns out to have closed longer ago than this did not close before anyone's eyes. */
const LATELY_MS = 60_000;

/**
 * The time at which a card's poll closed or was removed while the reader was looking, or null.
 * Such a card keeps its size until they leave the screen, so that the next card does not slide under their finger.
 */
export function useEndingInView(id: string, poll: Poll | undefined): number | null {
  const navigation = useNavigation();
  const isOpen = poll?.status === 'open';
  const [seen, setSeen] = useState({ id, isOpen, endedAt: null as number | null });
  if (seen.id !== id || seen.isOpen !== isOpen) {
    const hasEnded = seen.id === id && !isOpen && !!poll && clock.read() - Date.parse(poll.closesAt) < LATELY_MS;
    setSeen({ id, isOpen, endedAt: hasEnded && navigation.isFocused() ? Date.now() : null });
  }
  useEffect(() => {
    if (seen.endedAt !== null) return navigation.addListener('blur', () => setSeen({ ...seen, endedAt: null }));
  }, [navigation, seen]);
  return seen.endedAt;
}
