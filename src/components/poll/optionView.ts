import { percentages, type Choice } from '../../../domain/poll';
import type { Option, Poll } from '../../../domain/wire/polls';
import { formatCount } from '../../utils/format/count';

/** One option as this viewer sees it. */
export interface OptionView {
  choice: Choice;
  option: Option;
  /** Null while results are hidden, or nobody has voted. */
  percent: number | null;
  votes: number;
  isMyPick: boolean;
  isWinner: boolean;
}

export function canVoteOn(poll: Poll): boolean {
  return poll.status === 'open' && !poll.isMine && poll.myVote === null;
}

export function viewOption(poll: Poll, choice: Choice, showResults: boolean): OptionView | null {
  const option = poll[`option${choice}`];
  return (
    option && {
      choice,
      option,
      percent: showResults ? (percentages(poll)?.[choice] ?? null) : null,
      votes: poll[`votes${choice}`],
      isMyPick: poll.myVote === choice,
      isWinner: poll.winner === choice,
    }
  );
}

export function optionName(option: Option | null): string {
  return option?.kind === 'text' ? option.text : 'Photo';
}

/** "Vote A: Tacos", or "A: Tacos, 60%, 3 votes, your pick, winner". */
export function speakOption(view: OptionView, canVote: boolean): string {
  return [
    `${canVote ? 'Vote ' : ''}${view.choice}: ${optionName(view.option)}`,
    view.percent !== null && `${view.percent}%, ${formatCount(view.votes, 'vote')}`,
    view.isMyPick && 'your pick',
    view.isWinner && 'winner',
  ]
    .filter(Boolean)
    .join(', ');
}

export function verdictOf({ winner }: Poll): string | null {
  if (winner === null) return null;
  return winner === 'tie' ? 'Tie' : `${winner} wins`;
}
