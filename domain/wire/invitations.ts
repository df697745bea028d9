import { z } from 'zod';
import { byId, done } from './common';
import { person } from './friends';
import { poll } from './polls';

const byToken = z.object({ token: z.string().regex(/^[0-9a-f]{32}$/) });
const link = z.object({ token: z.string(), url: z.string() });

export const invitationRoutes = {
  'POST /polls/:id/invitation': {
    summary: 'Get the invitation to your open friends-only poll, making one if there is none',
    access: 'member',
    params: byId,
    answer: link,
  },
  'GET /polls/:id/invitation': {
    summary: "Read your poll's invitation, and the friends that its invitations have brought",
    access: 'member',
    params: byId,
    answer: z.object({
      invitation: link.extend({ placesLeft: z.number() }).nullable(),
      arrivals: z.array(person).describe('Those who are still your friends, latest first.'),
    }),
  },
  'DELETE /polls/:id/invitation': { summary: 'Revoke the invitation', access: 'member', params: byId, answer: done },
  'GET /invitations/:token': {
    summary: 'See whose invitation this is, if you could accept it',
    access: 'member',
    params: byToken,
    answer: z.object({ author: person }),
  },
  'POST /invitations/:token/accept': {
    summary: "Become the author's friend, and read the poll",
    access: 'member',
    params: byToken,
    answer: poll,
  },
  'GET /invitations/:token/poll': {
    summary: 'Read the poll behind an invitation, if you may see it already',
    access: 'member',
    params: byToken,
    answer: poll,
  },
} as const;
