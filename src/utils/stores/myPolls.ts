import { api } from '../api/client';
import { PollList } from './PollList';

function listOf(status: 'open' | 'closed'): PollList {
  return new PollList(cursor => api('GET /me/polls', { query: { status, cursor } }));
}

export const myPolls = { open: listOf('open'), closed: listOf('closed') };

export function reloadMyPolls(): void {
  for (const list of Object.values(myPolls)) if (list.wasRequested) void list.load();
}
