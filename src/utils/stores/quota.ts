import type { QuotaKind } from '../../../domain/plans';
import type { Quota } from '../../../domain/wire/accounts';
import { session } from './session';

export function quotaOf(kind: QuotaKind): Quota | null {
  return session.me?.quota[kind] ?? null;
}
