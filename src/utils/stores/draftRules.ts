import { z } from 'zod';
import { AUDIENCES, CATEGORIES, CHOICES, DURATIONS, type Choice } from '../../../domain/poll';
import { checkText, cleanText, TEXT_RULES } from '../../../domain/text';
import { ApiError, messageOf } from '../api/errors';

/** Holds both kinds, so that flipping the Text/Photo toggle loses neither. */
const draftOption = z.object({
  kind: z.enum(['text', 'photo']),
  text: z.string(),
  photo: z.object({ uri: z.string(), width: z.number(), height: z.number() }).nullable(),
  caption: z.string().default(''),
});

const draftContent = z.object({
  question: z.string(),
  options: z.record(z.enum(CHOICES), draftOption),
  /** Null until the draft is begun. */
  audience: z.enum(AUDIENCES).nullable(),
  category: z.enum(CATEGORIES),
  durationMinutes: z.literal(DURATIONS),
});

/** One try at posting. Sent again unchanged, it makes the same poll. */
const submission = z.object({
  key: z.string(),
  uploaded: z.partialRecord(z.enum(CHOICES), z.string()),
  /** The server may have it. A draft from 1.0.0 does not say, so it is checked. */
  isInDoubt: z.boolean().default(true),
});

export const savedDraft = z.object({
  ownerId: z.string().nullable(),
  content: draftContent,
  submission: submission.nullable(),
});

export type DraftOption = z.output<typeof draftOption>;
export type DraftContent = z.output<typeof draftContent>;
export type Submission = z.output<typeof submission>;
export type SavedDraft = z.output<typeof savedDraft>;

const FIELDS = ['question', 'optionA', 'optionB', 'durationMinutes'] as const;
export type DraftErrors = Partial<Record<(typeof FIELDS)[number] | 'form', string>>;

const BLANK_OPTION: DraftOption = { kind: 'text', text: '', photo: null, caption: '' };

export const BLANK_DRAFT: DraftContent = {
  question: '',
  options: { A: BLANK_OPTION, B: BLANK_OPTION },
  audience: null,
  category: 'Other',
  durationMinutes: 60,
};

function problemOf(side: Choice, { kind, text, photo, caption }: DraftOption): string | null {
  if (kind === 'text') return checkText(TEXT_RULES[`option${side}`], text).problem;
  return photo ? checkText(TEXT_RULES[`caption${side}`], caption).problem : `Add a photo for option ${side}.`;
}

export function problemsOf({ question, options }: DraftContent): DraftErrors {
  const problems = [
    ['question', checkText(TEXT_RULES.question, question).problem],
    ...CHOICES.map(side => [`option${side}`, problemOf(side, options[side])]),
  ];
  return Object.fromEntries(problems.filter(([, problem]) => problem));
}

/** Puts a refusal beside the field that the server named. */
export function errorsFrom(error: unknown): DraftErrors {
  const field = FIELDS.find(
    name => name !== 'durationMinutes' && error instanceof ApiError && error.field?.startsWith(name),
  );
  return { [field ?? 'form']: messageOf(error) };
}

/** Two texts that read the same, or two photos under one caption, which the result could not tell apart. */
export function areAlike({ A, B }: DraftContent['options']): boolean {
  const wordsOf = (option: DraftOption): string =>
    cleanText(option.kind === 'text' ? option.text : option.caption).toLowerCase();
  if (A.kind !== B.kind) return false;
  return (A.kind === 'photo' && A.photo?.uri === B.photo?.uri) || (wordsOf(A) !== '' && wordsOf(A) === wordsOf(B));
}
