import type { Choice } from '../../../domain/poll';

export type Move = Choice | 'skip';

/** How far a card must travel for its move to count. */
export const REACH = 90;
/** A flick counts as the distance that it would cover in this many seconds. */
const FLICK_SECONDS = 0.12;
/** A twitch is not a flick, however fast: a vote cannot be taken back. */
const LEAST_TRAVEL = 30;

/** Downwards is no move. */
export function leaning(x: number, y: number): Move | null {
  'worklet';
  if (y > Math.abs(x)) return null;
  if (-y > Math.abs(x)) return 'skip';
  return x < 0 ? 'A' : 'B';
}

export function travel(move: Move, x: number, y: number): number {
  'worklet';
  if (move === 'skip') return -y;
  return move === 'A' ? -x : x;
}

/** The move that a release makes. It is always the one that the card was showing, or none. */
export function moveOnRelease(x: number, y: number, velocityX: number, velocityY: number): Move | null {
  'worklet';
  const move = leaning(x, y);
  if (!move) return null;
  const reached = travel(move, x + velocityX * FLICK_SECONDS, y + velocityY * FLICK_SECONDS);
  return travel(move, x, y) >= LEAST_TRAVEL && reached >= REACH ? move : null;
}
