import { CHOICES, type Choice } from '../../../domain/poll';
import type { NewPoll, Option, Poll } from '../../../domain/wire/polls';
import { api } from '../api/client';
import { ApiError, hasCode } from '../api/errors';
import { uploadPhoto } from '../api/uploadPhoto';
import type { PickedPhoto } from '../platform/photos/types';
import type { DraftOption } from './draftRules';

/** One try at posting. Sent again unchanged, after a time-out or a restart, it makes the same poll. */
export interface Submission {
  key: string;
  uploaded: Partial<Record<Choice, string>>;
}

interface Submitting {
  poll: Omit<NewPoll, 'optionA' | 'optionB'>;
  options: Record<Choice, DraftOption>;
  submission: Submission;
  onUploaded: (submission: Submission) => void;
  onProgress: (fraction: number) => void;
}

async function uploadFor(side: Choice, photo: PickedPhoto, onProgress: (fraction: number) => void): Promise<string> {
  try {
    return await uploadPhoto(photo, onProgress);
  } catch (error) {
    if (!hasCode(error, 'invalid', 'too_large')) throw error;
    throw new ApiError({ error: error.code, message: error.message, field: `option${side}` });
  }
}

/** Uploads the photos that are not up yet, then posts. If an upload fails, no poll is made. */
export async function submit({ poll, options, submission, onUploaded, onProgress }: Submitting): Promise<Poll> {
  const { key } = submission;
  let { uploaded } = submission;
  const photoSides = CHOICES.filter(side => options[side].kind === 'photo');
  for (const [done, side] of photoSides.entries()) {
    const { photo } = options[side];
    if (!photo || uploaded[side]) continue;
    const show = (fraction: number): void => onProgress((done + fraction) / photoSides.length);
    show(0);
    uploaded = { ...uploaded, [side]: await uploadFor(side, photo, show) };
    onUploaded({ key, uploaded });
  }
  const optionOf = (side: Choice): Option => {
    const photoPath = uploaded[side];
    return photoPath ? { kind: 'photo', photoPath } : { kind: 'text', text: options[side].text };
  };
  return api('POST /polls', {
    headers: { 'idempotency-key': key },
    body: { ...poll, optionA: optionOf('A'), optionB: optionOf('B') },
  });
}
