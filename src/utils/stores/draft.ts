import { action, makeAutoObservable, observableRef, runInAction } from 'mobx';
import { nanoid } from 'nanoid/non-secure';
import { planFor, quotaForPoll } from '../../../domain/plans';
import type { Audience, Category, Choice, Duration } from '../../../domain/poll';
import type { Poll } from '../../../domain/wire/polls';
import { hasCode } from '../api/errors';
import { photos } from '../platform/photos';
import { connection } from './connection';
import { destinations } from './destinations';
import {
  BLANK_DRAFT,
  errorsFrom,
  problemsOf,
  type DraftContent,
  type DraftErrors,
  type DraftOption,
} from './draftRules';
import { submit, type Submission } from './draftSubmission';
import { feeds } from './feeds';
import { reloadMyPolls } from './myPolls';
import { polls } from './polls';
import { pushes } from './pushes';
import { session } from './session';

export interface SavedDraft {
  ownerId: string | null;
  content: DraftContent;
  submission: Submission | null;
}

/** The poll being written on Create. */
class Draft {
  errors: DraftErrors = {};
  posting = false;
  /** How far the photos have uploaded, from 0 to 1. Null when none is uploading. */
  progress: number | null = null;
  saved: SavedDraft = { ownerId: null, content: BLANK_DRAFT, submission: null };

  constructor() {
    makeAutoObservable(this, { errors: observableRef, saved: observableRef }, { autoBind: true });
  }

  get question(): string {
    return this.saved.content.question;
  }

  get options(): Record<Choice, DraftOption> {
    return this.saved.content.options;
  }

  get audience(): Audience {
    return this.saved.content.audience ?? (session.me?.friendCount ? 'friends' : 'public');
  }

  get category(): Category {
    return this.saved.content.category;
  }

  get durationMinutes(): Duration {
    const { durationMinutes } = this.saved.content;
    return this.isLocked(durationMinutes) ? BLANK_DRAFT.durationMinutes : durationMinutes;
  }

  get quotaKind(): 'textPolls' | 'photoPolls' {
    return quotaForPoll(this.options.A, this.options.B);
  }

  isLocked(duration: Duration): boolean {
    return !planFor(session.isPro).durations.includes(duration);
  }

  edit(change: Partial<DraftContent>): void {
    if (this.posting) return;
    this.saved = { ...this.saved, content: { ...this.saved.content, ...change }, submission: null };
    this.errors = { ...this.errors, form: undefined, ...('question' in change && { question: undefined }) };
  }

  editOption(side: Choice, change: Partial<DraftOption>): void {
    if (this.posting) return;
    const before = this.options[side];
    this.edit({ options: { ...this.options, [side]: { ...before, ...change } } });
    this.errors = { ...this.errors, [`option${side}`]: undefined };
    if (before.photo && before.photo.uri !== this.options[side].photo?.uri) void photos.discard(before.photo);
  }

  chooseDuration(durationMinutes: Duration): void {
    if (this.isLocked(durationMinutes)) destinations.open({ screen: 'Paywall', reason: 'duration' });
    else this.edit({ durationMinutes });
  }

  /** Resolves to null, with the draft kept and the cause in `errors`, when no poll was made. */
  async post(): Promise<Poll | null> {
    if (this.posting || connection.refuseIfOffline()) return null;
    this.errors = problemsOf(this.saved.content);
    if (Object.keys(this.errors).length > 0) return null;
    this.posting = true;
    try {
      const poll = await this.send();
      runInAction(() => {
        polls.absorb([poll]);
        feeds.add(poll);
        this.clear();
      });
      reloadMyPolls();
      void session.refresh();
      void pushes.offer();
      return poll;
    } catch (error) {
      if (hasCode(error, 'quota')) await session.refresh();
      this.fail(error);
      return null;
    }
  }

  clear(): void {
    for (const { photo } of Object.values(this.options)) if (photo) void photos.discard(photo);
    this.restore({ ownerId: this.saved.ownerId, content: BLANK_DRAFT, submission: null });
  }

  restore(saved: SavedDraft): void {
    this.saved = saved;
    this.errors = {};
    this.posting = false;
    this.progress = null;
  }

  /** A draft outlives an expired sign-in, but only for the person who wrote it. */
  handTo(ownerId: string): void {
    if (ownerId !== this.saved.ownerId) this.clear();
    this.restore({ ...this.saved, ownerId });
  }

  private send(): Promise<Poll> {
    const { question, audience, category, durationMinutes, options } = this;
    const submission = this.saved.submission ?? { key: nanoid(), uploaded: {} };
    // The default audience follows the friend count, and must not change under a retry.
    this.saved = { ...this.saved, content: { ...this.saved.content, audience }, submission };
    return submit({
      poll: { question, audience, category, durationMinutes },
      options,
      submission,
      onUploaded: action(further => (this.saved = { ...this.saved, submission: further })),
      onProgress: action(fraction => (this.progress = fraction)),
    });
  }

  private fail(error: unknown): void {
    // The server erases an upload that waits for a day, so a refused post uploads afresh.
    this.restore(hasCode(error, 'invalid') ? { ...this.saved, submission: null } : this.saved);
    this.errors = errorsFrom(error);
    if (hasCode(error, 'quota') && !session.isPro) {
      destinations.open({ screen: 'Paywall', reason: error.resetsAt ? this.quotaKind : 'duration' });
    }
  }
}

export const draft = new Draft();
