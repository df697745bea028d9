import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { watchPoll } from '../../utils/stores/live';
import { polls } from '../../utils/stores/polls';
import { useCurrent } from '../../utils/stores/useCurrent';

/** Keeps a poll's counts and state live while its screen has the focus. */
export function useWatch(id: string | undefined): void {
  useFocusEffect(useCallback(() => (id ? watchPoll(id) : undefined), [id]));
}

/** For a screen that shows one poll alone, and so has no list to read the rest of it. */
export function useLivePoll(id: string): void {
  useWatch(id);
  useCurrent(useMemo(() => polls.sourceOf(id), [id]));
}
