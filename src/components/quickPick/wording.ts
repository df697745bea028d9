import { percentages } from '../../../domain/poll';
import type { Poll } from '../../../domain/wire/polls';
import { optionName } from '../poll/optionView';

export function agreementOn(poll: Poll | undefined): string | null {
  if (!poll?.myVote) return null;
  return poll.votesA + poll.votesB === 1 ? 'First vote!' : `${percentages(poll)?.[poll.myVote]}% agree`;
}

/** One announcement for each move, so that a screen reader's user can keep their finger on the buttons. */
export function spokenTurn(played: Poll | undefined, next: Poll | undefined): string {
  const outcome = agreementOn(played) ?? 'Skipped';
  if (!next) return outcome;
  const options = `${optionName(next.optionA)}, or ${optionName(next.optionB)}`;
  return `${outcome}. Next: ${[next.question, options].filter(Boolean).join(' ')}`;
}
