import { useCallback } from 'react';
import { watchPoll } from '../../utils/stores/live';
import { useAfterFocus } from '../ui/afterFrame';

/** Keeps a poll live while its screen has the focus. */
export function useWatch(id: string | undefined): void {
  useAfterFocus(useCallback(() => (id ? watchPoll(id) : undefined), [id]));
}
