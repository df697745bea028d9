import type { Person } from '../../../domain/wire/friends';
import type { Poll } from '../../../domain/wire/polls';
import { api } from '../api/client';
import { feeds } from './feeds';
import { friends } from './friends';
import { polls } from './polls';
import { quickPick } from './quickPick';

/* Each of these rejects with the server's reason, which the sheet that called it shows. */

export async function reportPoll({ id }: Poll, reason: string): Promise<void> {
  await api('POST /polls/:id/reports', { params: { id }, body: { reason } });
  polls.unlist(id);
}

export async function reportPerson({ id }: Person, reason: string): Promise<void> {
  await api('POST /users/:id/reports', { params: { id }, body: { reason } });
}

function afterBlocking(handle: string | undefined): void {
  if (handle) {
    polls.forgetFriendsOnlyBy(handle);
    void friends.reload();
  } else {
    // Only the server knows which other anonymous polls went with it.
    void feeds.current.refresh();
    quickPick.dealAgain();
  }
}

export async function blockAuthor({ id, author }: Poll): Promise<void> {
  await api('POST /polls/:id/block-author', { params: { id } });
  polls.unlist(id);
  afterBlocking(author?.handle);
}

export async function blockPerson({ id, handle }: Person): Promise<void> {
  await api('POST /users/:id/block', { params: { id } });
  afterBlocking(handle);
}

export async function unblock(id: string): Promise<void> {
  await api('DELETE /blocks/:id', { params: { id } });
  await feeds.current.refresh();
  polls.relistAll();
}
