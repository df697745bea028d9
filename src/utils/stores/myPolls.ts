import { api } from '../api/client';
import { onSignOut } from './lifecycle';
import { PollList } from './PollList';

function ownPolls(status: 'open' | 'closed'): PollList {
  return new PollList(cursor => api('GET /me/polls', { query: { status, cursor } }), { topics: ['ownPolls'] });
}

/** The lists on Profile. */
export const myPolls = {
  open: ownPolls('open'),
  closed: ownPolls('closed'),
  voted: new PollList(cursor => api('GET /me/votes', { query: { cursor } }), {
    topics: ['votes', 'friendPolls', 'blocks'],
  }),
};

onSignOut(() => Object.values(myPolls).forEach(list => list.reset()));
