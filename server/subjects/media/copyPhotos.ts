import pLimit from 'p-limit';
import { StartupError } from '../../core/startupError';
import { cannotBe, isMarked, mark, storageAt } from './photoStore';
import { addressOf, isPhotoKey, MARKER, SHARDS, type PhotoPlace } from './storage';

const FILES_AT_ONCE = 16;
const SHARDS_PER_REPORT = 16;

export interface Copied {
  copied: number;
  /** Left alone, since an earlier run copied them. */
  present: number;
}

interface Options {
  /** Whether this copy completes the target. Until one has, the target lacks its marker and no server will use it. */
  isLast: boolean;
  showProgress(percent: number, soFar: Copied): void;
}

/** Copies the files that the target lacks or holds only in part, so running it again resumes. */
export async function copyPhotos(from: PhotoPlace, to: PhotoPlace, { isLast, showProgress }: Options): Promise<void> {
  const [source, target] = [await storageAt(from), await storageAt(to)];
  if (!(await isMarked(source, from))) {
    throw new StartupError(`${addressOf(from)} holds no Quick Poll photos: it lacks the file ${MARKER}.`);
  }
  // A server may have added photos to a marked target, so nothing is ever removed from one.
  const isDraft = !(await isMarked(target, to));
  const [unreadable, unwritable] = [cannotBe('read', from), cannotBe('written', to)];
  const inTurn = pLimit(FILES_AT_ONCE);
  const soFar: Copied = { copied: 0, present: 0 };

  async function copy(key: string): Promise<void> {
    const bytes = await source.read(key).catch(unreadable);
    if (!bytes) return;
    await target.write(key, bytes).catch(unwritable);
    soFar.copied++;
  }

  for (const [place, shard] of SHARDS.entries()) {
    const [wanted, held] = await Promise.all([
      source.list(shard).catch(unreadable),
      target.list(shard).catch(unwritable),
    ]);
    const keys = [...wanted.keys()].filter(isPhotoKey);
    const missing = keys.filter(key => held.get(key) !== wanted.get(key));
    soFar.present += keys.length - missing.length;
    await inTurn.map(missing, copy);
    // These were erased from the source after an earlier run had copied them.
    const erased = isDraft ? [...held.keys()].filter(key => isPhotoKey(key) && !wanted.has(key)) : [];
    await inTurn.map(erased, key => target.remove(key).catch(unwritable));
    if ((place + 1) % SHARDS_PER_REPORT === 0) showProgress(Math.round((100 * (place + 1)) / SHARDS.length), soFar);
  }
  // A volume that went away meanwhile would have looked empty.
  await source.expectPresent().catch(unreadable);
  if (isLast) await mark(target, to);
}
