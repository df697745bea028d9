import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { MINUTE } from '../../core/clock';
import { unavailable } from '../../core/refusal';
import { drawPreview, type Matchup } from './previewImage';

const KEPT_BYTES = 16 * 1024 * 1024;
const KEPT_FOR = 10 * MINUTE;
const MOST_WAITING = 32;

/** The picture for a key. It checks no access: the caller does, on every request. */
export type Previews = (key: string, matchup: () => Promise<Matchup>) => Promise<Buffer>;

/** Anyone can ask for previews, so they are drawn one at a time, and a crowd asking for the same one shares it. */
export function createPreviews(): Previews {
  const inTurn = pLimit(1);
  const cache = new LRUCache<string, Buffer, () => Promise<Matchup>>({
    maxSize: KEPT_BYTES,
    sizeCalculation: image => image.length,
    ttl: KEPT_FOR,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: matchup }) {
      if (inTurn.pendingCount >= MOST_WAITING) throw unavailable('Too many previews are being drawn.');
      return inTurn(async () => drawPreview(await matchup()));
    },
  });
  return (key, matchup) => cache.forceFetch(key, { context: matchup });
}
