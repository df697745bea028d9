import { action, makeAutoObservable, runInAction } from 'mobx';
import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';
import { CHOICES, type Choice } from '../../../domain/poll';
import type { NewOption, NewPoll, Poll } from '../../../domain/wire/polls';
import { api } from '../api/client';
import { ApiError, hasCode, unreachable } from '../api/errors';
import { uploadPhoto } from '../api/uploadPhoto';
import { connection } from './connection';
import { destinations } from './destinations';
import { draft } from './draft';
import { errorsFrom, type Submission } from './draftRules';
import { feeds } from './feeds';
import { onSignIn } from './lifecycle';
import { notices } from './notices';
import { polls } from './polls';
import { pushes } from './pushes';
import { session } from './session';
import { Write } from './Write';

const SUBJECT = 'draft';

const ALREADY_OVER = {
  closed: 'This was posted earlier, and has closed since. Post it again to ask once more.',
  deleted: 'This was posted earlier, and has been deleted since. Post it again to ask once more.',
};

function draftAsPoll(): NewPoll {
  const { question, audience, category, durationMinutes, options, saved } = draft;
  const optionOf = (side: Choice): NewOption => {
    const { text, caption } = options[side];
    const photoPath = saved.submission?.uploaded[side];
    return photoPath ? { kind: 'photo', photoPath, caption } : { kind: 'text', text };
  };
  return { question, audience, category, durationMinutes, optionA: optionOf('A'), optionB: optionOf('B') };
}

/** For an author who is not taken to their new poll. */
export function tellPosted(): void {
  notices.show('Your pickle was posted.', 'success');
}

/** Its input is the submission's key. The draft itself is held unchanged until the write has ended. */
const post = new Write<string, Poll>({
  kind: 'post',
  input: z.string(),
  subject: () => SUBJECT,
  send: key => api('POST /polls', { headers: { 'idempotency-key': key }, body: draftAsPoll() }),
  check: {
    read: async key => (await api('GET /me/post', { query: { key } })).poll,
    lostMessage: "Your pickle wasn't posted. The draft is safe, so try again.",
    resendOnce: true,
  },
  onDone(_key, poll) {
    if (poll.status !== 'open') {
      draft.submit(null);
      draft.errors = { form: ALREADY_OVER[poll.status] };
      return;
    }
    polls.absorb([poll]);
    feeds.add(poll);
    draft.clear();
    if (!posting.isAwaited) tellPosted();
  },
  onFailed(_key, error) {
    const { submission } = draft.saved;
    // The server erases an upload that waits for a day, so a refused post uploads afresh.
    draft.submit(submission && !hasCode(error, 'invalid') ? { ...submission, isInDoubt: false } : null);
    if (!posting.isAwaited) draft.errors = errorsFrom(error);
  },
  topics: ['profile', 'ownPolls'],
});

/** Turns the draft into a poll. */
class Posting {
  /** How far the photos have uploaded, from 0 to 1. Null when none is uploading. */
  progress: number | null = null;
  /** Someone tapped Post, and that call has not returned. */
  isAwaited = false;
  private upload = new AbortController();

  constructor() {
    makeAutoObservable<this, 'upload'>(this, { upload: false }, { autoBind: true });
  }

  get isBusy(): boolean {
    return this.isAwaited || draft.isHeld;
  }

  /** The answer is late or lost, and the app is finding out whether the poll was made. */
  get isChecking(): boolean {
    return post.pending(SUBJECT)?.isUnconfirmed ?? false;
  }

  /** Resolves to null, with the draft kept and the cause in its `errors`, when no poll was made. */
  async post(): Promise<Poll | null> {
    if (this.isBusy || connection.refuseIfOffline() || !draft.check()) return null;
    this.isAwaited = true;
    try {
      const poll = await this.sendAfreshIfStale();
      if (poll.status !== 'open') return null;
      void pushes.offer();
      return poll;
    } catch (error) {
      if (hasCode(error, 'quota')) await session.refresh();
      this.fail(error);
      return null;
    } finally {
      runInAction(() => (this.isAwaited = false));
    }
  }

  cancelUpload(): void {
    this.upload.abort();
  }

  /** Takes up a post whose answer an earlier launch or sign-in never saw. */
  resume(): void {
    this.isAwaited = false;
    this.progress = null;
    const { submission } = draft.saved;
    if (submission?.isInDoubt && !post.pending(SUBJECT)) post.resume(submission.key);
  }

  /** An earlier try's uploads may have been erased since, or its poll may have come and gone. */
  private async sendAfreshIfStale(): Promise<Poll> {
    if (draft.saved.submission) {
      const poll = await this.send().catch(error => (hasCode(error, 'invalid') ? null : Promise.reject(error)));
      if (poll?.status === 'open') return poll;
    }
    return this.send();
  }

  private async send(): Promise<Poll> {
    draft.submit(draft.saved.submission ?? { key: nanoid(), uploaded: {}, isInDoubt: false });
    const submission = await this.uploadPhotos(draft.saved.submission as Submission);
    if (connection.offline) throw unreachable();
    draft.submit({ ...submission, isInDoubt: true });
    return post.runToEnd(submission.key);
  }

  /** Uploads the photos that are not up yet. If one fails, no poll is made. */
  private async uploadPhotos(submission: Submission): Promise<Submission> {
    const sides = CHOICES.filter(side => draft.options[side].kind === 'photo');
    this.upload = new AbortController();
    draft.isUploading = true;
    try {
      for (const [done, side] of sides.entries()) {
        const { photo } = draft.options[side];
        if (!photo || submission.uploaded[side]) continue;
        const show = action((fraction: number) => (this.progress = (done + fraction) / sides.length));
        show(0);
        const photoPath = await uploadPhoto(photo, show, this.upload.signal).catch(error => {
          if (!hasCode(error, 'invalid', 'too_large')) throw error;
          throw new ApiError({ error: error.code, message: error.message, field: `option${side}` });
        });
        submission = { ...submission, uploaded: { ...submission.uploaded, [side]: photoPath } };
        draft.submit(submission);
      }
      return submission;
    } finally {
      runInAction(() => {
        draft.isUploading = false;
        this.progress = null;
      });
    }
  }

  private fail(error: unknown): void {
    draft.errors = hasCode(error, 'cancelled') ? {} : errorsFrom(error);
    if (hasCode(error, 'quota') && !session.isPro) {
      destinations.open({ screen: 'Paywall', reason: error.resetsAt ? draft.quotaKind : 'duration' });
    }
  }
}

export const posting = new Posting();

onSignIn(posting.resume);
