import { CHOICES, type Audience, type Category, type Choice, type Duration } from '../../../domain/poll';
import { checkText, TEXT_RULES } from '../../../domain/text';
import { ApiError, messageOf } from '../api/errors';
import type { PickedPhoto } from '../platform/photos/types';

/** Holds both kinds, so that flipping the Text/Photo toggle loses neither. */
export interface DraftOption {
  kind: 'text' | 'photo';
  text: string;
  photo: PickedPhoto | null;
}

export interface DraftContent {
  question: string;
  options: Record<Choice, DraftOption>;
  /** Null until the user chooses. */
  audience: Audience | null;
  category: Category;
  durationMinutes: Duration;
}

const FIELDS = ['question', 'optionA', 'optionB'] as const;
export type DraftErrors = Partial<Record<(typeof FIELDS)[number] | 'form', string>>;

const BLANK_OPTION: DraftOption = { kind: 'text', text: '', photo: null };

export const BLANK_DRAFT: DraftContent = {
  question: '',
  options: { A: BLANK_OPTION, B: BLANK_OPTION },
  audience: null,
  category: 'Other',
  durationMinutes: 60,
};

function problemOf(side: Choice, { kind, text, photo }: DraftOption): string | null {
  if (kind === 'text') return checkText(TEXT_RULES[`option${side}`], text).problem;
  return photo ? null : `Add a photo for option ${side}.`;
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
  const field = FIELDS.find(name => error instanceof ApiError && error.field?.startsWith(name));
  return { [field ?? 'form']: messageOf(error) };
}
