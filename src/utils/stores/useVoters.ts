import { useFocusEffect } from '@react-navigation/native';
import { reaction } from 'mobx';
import { useCallback, useMemo } from 'react';
import type { Voter } from '../../../domain/wire/polls';
import { api } from '../api/client';
import { hasCode } from '../api/errors';
import { PagedList } from './PagedList';
import { polls } from './polls';
import { session } from './session';
import { useCurrent } from './useCurrent';

const RELOAD_AT_MOST_EVERY_MS = 1000;

function votersOf(id: string): PagedList<Voter> {
  return new PagedList(
    async cursor => {
      try {
        const page = await api('GET /polls/:id/voters', { params: { id }, query: { cursor } });
        return { items: page.voters, nextCursor: page.nextCursor };
      } catch (error) {
        if (hasCode(error, 'subscription')) await session.refresh();
        throw error;
      }
    },
    voter => voter.id,
    { topics: ['blocks'] },
  );
}

/** Who voted on the user's own poll. It keeps up with the live count while its screen has the focus. */
export function useVoters(pollId: string): PagedList<Voter> {
  const voters = useMemo(() => votersOf(pollId), [pollId]);
  useCurrent(voters);
  useFocusEffect(
    useCallback(
      () => reaction(() => polls.confirmed(pollId)?.version, voters.readAgain, { delay: RELOAD_AT_MOST_EVERY_MS }),
      [voters, pollId],
    ),
  );
  return voters;
}
