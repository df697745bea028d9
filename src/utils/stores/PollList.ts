import { computed, computedStruct, makeObservable } from 'mobx';
import type { PollPage } from '../../../domain/wire/polls';
import { PagedList, type ListOptions } from './PagedList';
import { polls } from './polls';

/** How much of a list stays in memory and on the device, for a cold start. */
const TOP = 30;

export class PollList extends PagedList<string> {
  constructor(fetchPage: (cursor?: string) => Promise<PollPage>, options?: ListOptions<string>) {
    super(
      cursor => polls.readPage(() => fetchPage(cursor)),
      id => id,
      // A poll that is deleted before the reader's eyes turns into "Removed", and leaves later.
      { ...options, lingers: id => polls.confirmed(id)?.status === 'deleted' },
    );
    makeObservable(this, { ids: computedStruct, hasNew: computed });
  }

  get ids(): string[] {
    return this.items.filter(id => polls.isListed(id));
  }

  /** New polls are waiting for `reveal`. */
  get hasNew(): boolean {
    return this.heldBack.some(id => polls.isListed(id));
  }

  get top(): string[] {
    return this.ids.slice(0, TOP);
  }
}
