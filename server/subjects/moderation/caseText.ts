import { CHOICES } from '../../../domain/poll';
import { cleanText } from '../../../domain/text';
import type { User } from '../../schema/accounts';
import { photoFile } from '../media/photoStore';
import type { PollRow } from '../../schema/polls';
import type { Case, FiledReport, Waiting } from './cases';

/** One quoted line with no control characters, so that users' words cannot pass for the command's own. */
function quoted(words: string | null): string {
  return JSON.stringify(cleanText(words ?? ''));
}

function minute(time: Date): string {
  return `${time.toISOString().slice(0, 16).replace('T', ' ')} UTC`;
}

/** What to type to pick this user. An account that is not set up, or is being deleted, has no handle. */
export function nameOf(user: User): string {
  return user.handle ? `@${user.handle}` : user.id;
}

function stateOf({ status, hidden }: PollRow): string {
  return hidden && status !== 'deleted' ? `${status}, HIDDEN` : status;
}

function gistOf(poll: PollRow): string {
  if (poll.status === 'deleted') return 'Its words and photos are erased.';
  const options = CHOICES.map(choice => (poll[`photo${choice}`] ? '(photo)' : quoted(poll[`text${choice}`])));
  return `${poll.question ? `${quoted(poll.question)} ` : ''}${options.join(' or ')}`;
}

export function describeWaiting({ poll, user, reports, since }: Waiting): string {
  const tally = `${reports} ${reports === 1 ? 'report' : 'reports'}${since ? ` since ${minute(since)}` : ''}`;
  return poll
    ? `poll ${poll.id}  ${tally}  ${stateOf(poll)}\n     ${gistOf(poll)}`
    : `user ${nameOf(user)}  ${tally}\n     ${quoted(user.displayName)}`;
}

type Fact = [label: string, value: string];

function pollFacts(poll: PollRow, photoDir: string): Fact[] {
  const options = CHOICES.map((choice): Fact => {
    const photo = poll[`photo${choice}`];
    return [`Option ${choice}`, photo ? photoFile(photoDir, photo, 'full') : quoted(poll[`text${choice}`])];
  });
  const question: Fact[] = poll.question ? [['Question', quoted(poll.question)]] : [];
  return [
    ['Poll', `${poll.id} (${poll.audience}, ${stateOf(poll)})`],
    ['Posted', `${minute(poll.createdAt)}, votes ${poll.votesA} to ${poll.votesB}`],
    ...(poll.status === 'deleted' ? [['Content', gistOf(poll)] as Fact] : [...question, ...options]),
  ];
}

function userFacts(label: string, user: User, photoDir: string): Fact[] {
  const standing = user.bannedAt ? `BANNED ${minute(user.bannedAt)}` : `joined ${minute(user.createdAt)}`;
  return [
    [label, `${nameOf(user)} ${quoted(user.displayName)}, ${standing}`],
    ['Portrait', user.photoPath ? photoFile(photoDir, user.photoPath, 'full') : 'none'],
  ];
}

export function describeCase({ poll, user }: Case, reports: FiledReport[], photoDir: string): string {
  const facts: Fact[] = [
    ...(poll ? pollFacts(poll, photoDir) : []),
    ...(user ? userFacts(poll ? 'Author' : 'User', user, photoDir) : []),
    ...reports.map(({ reporter, reason, reviewed, createdAt }): Fact => [
      reviewed ? 'Reviewed' : 'Report',
      `${minute(createdAt)} ${reporter ? `@${reporter}` : 'a leaving user'} ${quoted(reason)}`,
    ]),
  ];
  return facts.map(([label, value]) => label.padEnd(10) + value).join('\n');
}
