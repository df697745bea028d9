import { cleanText } from '../../../domain/text';
import { keyedHash } from '../../core/secrets';

export function emailHash(key: Buffer, email: string): string {
  return keyedHash(key, cleanText(email).toLowerCase());
}
