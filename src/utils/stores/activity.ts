import { observable, reaction, runInAction } from 'mobx';
import { z } from 'zod';
import type { ActivityEntry } from '../../../domain/wire/activity';
import type { Topic } from '../../../domain/wire/events';
import { api } from '../api/client';
import { connection } from './connection';
import { onSignOut, type Stop } from './lifecycle';
import { PagedList, type Page } from './PagedList';
import { polls } from './polls';
import { keepCurrent } from './refresher';
import { Remote } from './Remote';
import { Write } from './Write';

/** An entry also leaves when its poll, request or friendship does. */
const TOPICS: Topic[] = ['activity', 'friends', 'friendPolls', 'ownPolls', 'blocks'];

const markingRead = new Write({
  kind: 'markActivityRead',
  input: z.object({ upTo: z.string() }),
  subject: () => 'activity',
  send: body => api('POST /activity/read', { body }),
  topics: ['activity'],
});

class Activity {
  readonly list = new PagedList(
    cursor => this.fetchPage(cursor),
    entry => entry.id,
    { topics: TOPICS },
  );
  /** The badge is read by itself, so that an app whose user never opens the list does not download it. */
  readonly count = new Remote(() => api('GET /activity/unread'), TOPICS);
  /** Entries that were unread during this visit to the screen. */
  private readonly news = observable.map<string, true>();

  get unread(): number {
    return this.count.value?.unread ?? 0;
  }

  isNew({ id, isRead }: ActivityEntry): boolean {
    return !isRead || this.news.has(id);
  }

  /** While the list is in sight, whatever it shows has been read. */
  markAsShown = (): Stop =>
    reaction(
      () => {
        const { items } = this.list;
        const hasUnread = this.unread > 0 || items.some(entry => !entry.isRead);
        return hasUnread && !connection.offline ? items[0]?.createdAt : undefined;
      },
      upTo => {
        // If it fails the badge stays, which says all that there is to say.
        if (upTo) markingRead.runToEnd({ upTo }).catch(() => {});
      },
      { fireImmediately: true },
    );

  endVisit = (): void => runInAction(() => this.news.clear());

  /** The polls are kept too, so that each opens without a wait. */
  private async fetchPage(cursor: string | undefined): Promise<Page<ActivityEntry>> {
    const askedAt = polls.moment();
    const page = await api('GET /activity', { query: { cursor } });
    polls.absorb(
      page.items.flatMap(entry => entry.poll ?? []),
      askedAt,
    );
    runInAction(() => page.items.forEach(({ id, isRead }) => isRead || this.news.set(id, true)));
    return page;
  }
}

export const activity = new Activity();

keepCurrent(activity.count);
onSignOut(() => {
  activity.list.reset();
  activity.count.reset();
});
