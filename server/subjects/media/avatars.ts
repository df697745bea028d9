import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { MINUTE } from '../../core/clock';
import type { PhotoStore } from './photoStore';

/** 48 points on the densest phones. */
const EDGE = 144;
const KEPT_BYTES = 16 * 1024 * 1024;
const KEPT_FOR = 10 * MINUTE;

/**
 * A small square of a photo. Cutting one takes a few milliseconds, so none is stored: every photo has one, however
 * old, and there is no third file to erase. It checks no access: the caller does, on every request.
 */
export function createAvatars(store: PhotoStore): (path: string) => Promise<Buffer> {
  const inTurn = pLimit(2);
  const cache = new LRUCache<string, Buffer>({
    maxSize: KEPT_BYTES,
    sizeCalculation: jpeg => jpeg.length,
    ttl: KEPT_FOR,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    async fetchMethod(path) {
      const card = await store.read(path, 'card');
      return inTurn(() => sharp(card).resize(EDGE, EDGE).jpeg({ quality: 75 }).toBuffer());
    },
  });
  return path => cache.forceFetch(path);
}
