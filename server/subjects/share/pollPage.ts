import { html } from 'ghtml';
import { Duration } from 'luxon';
import { percentages, type Choice } from '../../../domain/poll';
import { textLength } from '../../../domain/text';
import type { Option, Poll } from '../../../domain/wire/polls';
import { MINUTE } from '../../core/clock';
import { SLICE_SVG } from '../../pages/artwork';
import type { Page } from '../../pages/page';
import type { Doors } from './doors';
import { BRAND, doorButtons, linkPage } from './linkPage';

const LONG_OPTION = 28;

export type SharedPoll = Poll & Record<`option${Choice}`, Option>;

export function headingOf(poll: SharedPoll): string {
  return poll.question ?? 'Which one?';
}

function nameOf(poll: SharedPoll, choice: Choice): string {
  const option = poll[`option${choice}`];
  return option.kind === 'text' ? option.text : `Photo ${choice}`;
}

function timeLeft({ closesAt }: SharedPoll, now: Date): string {
  const minutes = Math.ceil((Date.parse(closesAt) - now.getTime()) / MINUTE);
  if (minutes <= 0) return 'Closed';
  const left = Duration.fromObject({ minutes }, { locale: 'en' }).shiftTo('days', 'hours', 'minutes');
  const largest = left.days > 0 ? left.set({ minutes: 0 }) : left;
  return `${largest.toHuman({ unitDisplay: 'narrow', showZeros: false }).replace(',', '')} left`;
}

function optionKey(poll: SharedPoll, choice: Choice, href: string): string {
  const option = poll[`option${choice}`];
  // As on a card, the split stays hidden until it can no longer sway the visitor's vote.
  const share = poll.winner ? percentages(poll)?.[choice] : undefined;
  const photo =
    option.kind === 'photo' ? html`<img src="/media/${option.photoPath}?size=card" alt="Photo ${choice}" />` : '';
  const words =
    option.kind === 'text'
      ? html`<span class="words ${textLength(option.text) > LONG_OPTION ? 'long' : ''}" dir="auto"
          >${option.text}</span
        >`
      : '';
  const figure = share === undefined ? '' : html`<span class="share">${share}%</span>`;
  return html`<a class="option ${choice}" style="--share: ${share ?? 0}%" href="${href}">
    !${photo}<span class="label"><span class="mark">${choice}</span>!${words}!${figure}</span>
  </a>`;
}

function resultBanner(poll: SharedPoll): string {
  if (!poll.winner) return '';
  const result = poll.winner === 'tie' ? 'Tie' : html`Winner: <bdi>${nameOf(poll, poll.winner)}</bdi>`;
  return html`<p class="note result">!${result}</p>`;
}

export function pollPage(poll: SharedPoll, doors: Doors, publicUrl: string, now: Date): Page {
  const url = `${publicUrl}/p/${poll.id}`;
  const matchup = `${nameOf(poll, 'A')} or ${nameOf(poll, 'B')}`;
  const isOpen = now < new Date(poll.closesAt);
  const votes = poll.votesA + poll.votesB;
  const sideBySide = poll.optionA.kind === 'photo' && poll.optionB.kind === 'photo';
  return linkPage(
    {
      title: poll.question ?? `${matchup}?`,
      description: `${poll.question ? `${matchup}? ` : ''}${isOpen ? 'Cast your vote' : 'See the result'} on Quick Poll.`,
      imageUrl: `${url}/preview.jpg`,
      imageAlt: matchup,
      url,
    },
    html`!${BRAND}
      <article class="card">
        <p class="quiet"><span>${poll.isDaily ? 'Daily Poll' : 'Anonymous'}</span><span>${poll.category}</span></p>
        <h1 dir="auto">${headingOf(poll)}</h1>
        !${resultBanner(poll)}
        <div class="options ${sideBySide ? 'photos' : ''}">
          !${optionKey(poll, 'A', doors.browser)}
          <span class="or">!${SLICE_SVG}<span>or</span></span>
          !${optionKey(poll, 'B', doors.browser)}
        </div>
        <p class="quiet">
          <span>${votes.toLocaleString('en')} ${votes === 1 ? 'vote' : 'votes'}</span
          ><span>${timeLeft(poll, now)}</span>
        </p>
      </article>
      !${doorButtons(doors, isOpen ? 'Sign in to vote' : 'Sign in for more pickles')}`,
  );
}
