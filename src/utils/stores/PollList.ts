import { computedStruct, makeObservable } from 'mobx';
import type { PollPage } from '../../../domain/wire/polls';
import { PagedList } from './PagedList';
import { polls } from './polls';

/** How much of a list stays in memory and on the device, for a cold start. */
const TOP = 30;

export class PollList extends PagedList<string> {
  constructor(fetchPage: (cursor?: string) => Promise<PollPage>) {
    super(
      async cursor => {
        const page = await fetchPage(cursor);
        return { items: polls.absorb(page.polls), nextCursor: page.nextCursor };
      },
      id => id,
    );
    makeObservable(this, { ids: computedStruct });
  }

  get ids(): string[] {
    return this.items.filter(id => polls.isListed(id));
  }

  get top(): string[] {
    return this.ids.slice(0, TOP);
  }
}
