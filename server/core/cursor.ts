import { z } from 'zod';
import { Refusal } from './refusal';

export function writeCursor(parts: (string | number)[]): string {
  return Buffer.from(parts.join('/')).toString('base64url');
}

export function badCursor(): Refusal {
  return new Refusal('invalid', 'This list lost its place. Refresh it to see more.', { field: 'cursor' });
}

export function readCursor<T>(cursor: string, parts: z.ZodType<T>): T {
  const read = parts.safeParse(Buffer.from(cursor, 'base64url').toString().split('/'));
  if (read.success) return read.data;
  throw badCursor();
}
