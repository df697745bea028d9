import { useEffect } from 'react';
import type { Poll } from '../../../domain/wire/polls';
import { watchPoll } from './live';
import { polls } from './polls';

/** A poll that stays live while `active`. Call it from an observer. */
export function useWatchedPoll(id: string, active = true): Poll | undefined {
  useEffect(() => (active ? watchPoll(id) : undefined), [id, active]);
  return polls.get(id);
}
