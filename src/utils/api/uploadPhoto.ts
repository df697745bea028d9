import type { Answer } from '../../../domain/wire/routes';
import { photos } from '../platform/photos';
import type { PickedPhoto } from '../platform/photos/types';
import { call } from './client';
import { ApiError } from './errors';

/** Resolves to the photoPath that a poll or a profile can attach, or rejects as `cancelled` once `signal` aborts. */
export async function uploadPhoto(
  photo: PickedPhoto,
  onProgress?: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<string> {
  const jpeg = await photos.body(photo);
  if (!jpeg) throw new ApiError({ error: 'invalid', message: 'This photo is no longer on the device. Pick it again.' });
  const answer = await call('POST /media', { upload: { jpeg, onProgress, signal } });
  return (answer as Answer<'POST /media'>).photoPath;
}
