import type { Me } from '../../../domain/wire/accounts';
import { call } from './client';

/** Reads the profile behind a token that is not the app's sign-in yet. */
export function readProfile(token: string): Promise<Me> {
  return call('GET /me', { headers: { Authorization: `Bearer ${token}` } }) as Promise<Me>;
}
