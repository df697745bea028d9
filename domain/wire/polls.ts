import { z } from 'zod';
import { AUDIENCES, CATEGORIES, CHOICES, DURATIONS, STATUSES, VIAS, WINNERS } from '../poll';
import { checkText, TEXT_RULES, type TextRule } from '../text';
import { TITLES } from '../titles';
import { quota } from './accounts';
import { byId, checked, cursor, done, nextCursor, omissible, photoPath, time } from './common';
import { person } from './friends';

const option = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({ kind: z.literal('photo'), photoPath: z.string() }),
]);

export type Option = z.output<typeof option>;

const counts = { votesA: z.number(), votesB: z.number(), version: z.number() };

export const poll = z
  .object({
    id: z.string(),
    question: z.string().nullable(),
    optionA: option.nullable().describe('Null once the poll is deleted.'),
    optionB: option.nullable(),
    audience: z.enum(AUDIENCES),
    category: z.enum(CATEGORIES),
    durationMinutes: z.number(),
    createdAt: time,
    closesAt: time,
    status: z.enum(STATUSES),
    ...counts,
    winner: z.enum(WINNERS).nullable(),
    isDaily: z.boolean(),
    isMine: z.boolean(),
    myVote: z.enum(CHOICES).nullable(),
    isFollowing: z.boolean(),
    underReview: z.boolean().describe('Hidden after reports. Only its author ever sees true.'),
    author: person.omit({ id: true }).nullable().describe('Null on every public poll.'),
  })
  .meta({ id: 'Poll' });

function newOption(rule: TextRule): z.ZodType<Option, Option> {
  return z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('text'), text: checked(typed => checkText(rule, typed)) }),
    z.object({ kind: z.literal('photo'), photoPath }),
  ]);
}

const newPoll = z.object({
  question: checked(typed => checkText(TEXT_RULES.question, typed)).nullish(),
  optionA: newOption(TEXT_RULES.optionA),
  optionB: newOption(TEXT_RULES.optionB),
  audience: z.enum(AUDIENCES),
  category: z.enum(CATEGORIES),
  durationMinutes: z.literal(DURATIONS),
});

const voteReceipt = z.object({
  ...counts,
  myVote: z.enum(CHOICES),
  votesCast: z.number(),
  title: z.enum(TITLES),
  quickPickVotes: quota.optional().describe("What is left after a free user's new Quick Pick vote."),
});

const voter = person.extend({ choice: z.enum(CHOICES) });
const pollPage = z.object({ polls: z.array(poll), nextCursor });

export const pollRoutes = {
  'GET /feed': {
    summary: 'Read a page of the Friends or Public feed',
    access: 'member',
    query: z.object({ scope: z.enum(AUDIENCES), category: omissible(z.enum(CATEGORIES)), cursor }),
    answer: pollPage.extend({ daily: poll.nullable() }),
  },
  'GET /quick-pick': {
    summary: 'Deal polls to vote on',
    access: 'member',
    query: z.object({ cursor }),
    answer: pollPage,
  },
  'GET /me/polls': {
    summary: 'List your open or closed polls',
    access: 'member',
    query: z.object({ status: z.enum(['open', 'closed']), cursor }),
    answer: pollPage,
  },
  'POST /polls': {
    summary: 'Post a poll',
    access: 'member',
    headers: z.object({ 'idempotency-key': z.string().min(1).max(255).optional() }),
    body: newPoll,
    answer: poll,
  },
  'GET /polls/:id': { summary: 'Read a poll', access: 'member', params: byId, answer: poll },
  'DELETE /polls/:id': { summary: 'Delete your poll', access: 'member', params: byId, answer: poll },
  'POST /polls/:id/votes': {
    summary: 'Vote',
    access: 'voter',
    params: byId,
    body: z.object({ choice: z.enum(CHOICES), via: z.enum(VIAS) }),
    answer: voteReceipt,
  },
  'GET /polls/:id/voters': {
    summary: 'List who voted on your poll, newest first',
    access: 'member',
    params: byId,
    query: z.object({ cursor }),
    answer: z.object({ voters: z.array(voter), nextCursor }),
  },
  'PUT /polls/:id/follow': { summary: "Follow a poll's result", access: 'member', params: byId, answer: done },
} as const;

export type Poll = z.output<typeof poll>;
export type NewPoll = z.output<typeof newPoll>;
export type VoteReceipt = z.output<typeof voteReceipt>;
export type Voter = z.output<typeof voter>;
export type PollPage = z.output<typeof pollPage>;
