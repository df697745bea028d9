import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { watchPoll } from '../../utils/stores/live';

/** Keeps a poll live while its screen has the focus. */
export function useWatch(id: string | undefined): void {
  useFocusEffect(useCallback(() => (id ? watchPoll(id) : undefined), [id]));
}
