import { useState } from 'react';
import { checkHandle } from '../../../domain/handle';
import { checkText, TEXT_RULES } from '../../../domain/text';
import { ApiError, messageOf } from '../../utils/api/errors';
import { photos } from '../../utils/platform/photos';
import type { PickedPhoto } from '../../utils/platform/photos/types';
import { session } from '../../utils/stores/session';

interface Values {
  displayName: string;
  handle: string;
  findableByContacts: boolean;
  /** Undefined keeps the saved photo, and null removes it. */
  photo?: PickedPhoto | null;
}

type Errors = Partial<Record<keyof Values | 'form', string | null>>;

export interface ProfileFormState {
  values: Values;
  errors: Errors;
  isSaving: boolean;
  isChanged: boolean;
  edit(change: Partial<Values>): void;
  /** Resolves to the first field at fault, or to null once saved. */
  save(): Promise<keyof Errors | null>;
}

function savedValues(): Values {
  const { me, suggestedName } = session;
  return {
    displayName: me?.displayName ?? suggestedName ?? '',
    handle: me?.handle ?? '',
    findableByContacts: me?.findableByContacts ?? false,
    photo: undefined,
  };
}

function fieldAtFault(error: unknown): keyof Errors {
  if (!(error instanceof ApiError)) return 'form';
  if (error.code === 'handle_taken') return 'handle';
  return error.field === 'handle' || error.field === 'displayName' ? error.field : 'form';
}

export function useProfileForm(): ProfileFormState {
  const [saved] = useState(savedValues);
  const [values, setValues] = useState(saved);
  const [errors, setErrors] = useState<Errors>({});
  const [isSaving, setIsSaving] = useState(false);

  function edit(change: Partial<Values>): void {
    if ('photo' in change && values.photo) void photos.discard(values.photo);
    setValues(current => ({ ...current, ...change }));
    setErrors(current => Object.fromEntries(Object.entries(current).filter(([field]) => !(field in change))));
  }

  async function save(): Promise<keyof Errors | null> {
    const name = checkText(TEXT_RULES.displayName, values.displayName);
    const handle = checkHandle(values.handle);
    setErrors({ displayName: name.problem, handle: handle.problem });
    if (name.problem) return 'displayName';
    if (handle.problem) return 'handle';
    setIsSaving(true);
    try {
      const { findableByContacts, photo } = values;
      await session.saveProfile({ displayName: name.value, handle: handle.value, findableByContacts }, photo);
      return null;
    } catch (error) {
      const field = fieldAtFault(error);
      setErrors({ [field]: messageOf(error) });
      setIsSaving(false);
      return field;
    }
  }

  const isChanged = (Object.keys(saved) as (keyof Values)[]).some(field => values[field] !== saved[field]);
  return { values, errors, isSaving, isChanged, edit, save };
}
