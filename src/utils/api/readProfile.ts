import type { Me } from '../../../domain/wire/accounts';
import { apiAs } from './client';

export function readProfile(token: string): Promise<Me> {
  return apiAs(token, 'GET /me');
}
