import type { Tally, Winner } from '../poll';

export interface PollRef {
  pollId: string;
}

export interface ClientEvents {
  'poll:watch': (poll: PollRef) => void;
  'poll:unwatch': (poll: PollRef) => void;
}

export interface ServerEvents {
  'poll:counts': (counts: PollRef & Tally & { version: number }) => void;
  'poll:closed': (result: PollRef & { winner: Winner }) => void;
  'poll:removed': (poll: PollRef) => void;
}
