import { reaction } from 'mobx';
import { z } from 'zod';
import { deviceCache } from '../platform/deviceCache';
import type { Stop } from './lifecycle';

/** Rises when a kept value changes its shape. Version 1 is what 1.0.0 wrote, which has no envelope. */
const VERSION = 2;

const envelope = z.object({ version: z.number(), value: z.unknown() });

// Compiling a schema needs eval, which the browser's security policy forbids.
z.config({ jitless: true });

interface Kept<T> {
  key: string;
  /** What does not pass is dropped, as if nothing had been saved. */
  schema: z.ZodType<T>;
  /** Turns what 1.0.0 saved into today's shape, where they differ. The result is checked like any other. */
  fromVersion1?: z.ZodType;
  /** Saved whenever what it observes changes. Null saves nothing. */
  value(): T | null;
  restore(saved: T): void;
  /**
   * `signIn`, the default, is for a copy of what the server has: it opens for the same sign-in only.
   * `untilSignOut` is for unsent work: it is kept before sign-in too, and through one that expires.
   */
  lasts?: 'signIn' | 'untilSignOut';
  /** For a value that changes often. */
  savedEveryMs?: number;
}

const kept: Kept<unknown>[] = [];
const outlivesSignIn = ({ lasts }: Kept<unknown>): boolean => lasts === 'untilSignOut';

/** Makes a store's value survive a restart. Call it at the top level of the store's module. */
export function keepOnDevice<T>(entry: Kept<T>): void {
  kept.push(entry);
}

export async function readSaved<T>({
  key,
  schema,
  fromVersion1 = z.unknown(),
}: Pick<Kept<T>, 'key' | 'schema' | 'fromVersion1'>): Promise<T | null> {
  const stored = await deviceCache.get(key);
  const { version, value } = envelope.safeParse(stored).data ?? {
    version: VERSION,
    value: fromVersion1.safeParse(stored).data,
  };
  return version === VERSION ? (schema.safeParse(value).data ?? null) : null;
}

/** Returns what hands the values to their stores, once it is known whether they are the signed-in user's. */
export async function readDeviceCopy(): Promise<(isSameSignIn: boolean) => void> {
  const values = await Promise.all(kept.map(readSaved));
  return isSameSignIn =>
    values.forEach((value, index) => {
      const entry = kept[index];
      if (entry && value !== null && (isSameSignIn || outlivesSignIn(entry))) entry.restore(value);
    });
}

export function keepSaving(isSignedIn: boolean): Stop[] {
  const save = (key: string, value: unknown): Promise<unknown> =>
    value === null ? deviceCache.remove(key) : deviceCache.set(key, { version: VERSION, value });
  return kept
    .filter(entry => isSignedIn || outlivesSignIn(entry))
    .map(({ key, value, savedEveryMs: delay }) =>
      reaction(value, latest => void save(key, latest), { delay, fireImmediately: isSignedIn }),
    );
}

export async function wipeDeviceCopy({ keepUnsent }: { keepUnsent: boolean }): Promise<void> {
  if (!keepUnsent) return deviceCache.wipe();
  await Promise.all(kept.filter(entry => !outlivesSignIn(entry)).map(({ key }) => deviceCache.remove(key)));
}
