import type { ServerResponse } from 'node:http';
import pLimit, { type LimitFunction } from 'p-limit';
import { LIMITS } from '../../core/limits';
import { Refusal, unavailable } from '../../core/refusal';
import { preparePhoto, type Prepared } from './prepare';

/** Bounds the memory that uploads hold, from the first byte read to the last one decoded. */
export interface UploadQueue {
  /** Waits, with the body unread, for a place that it keeps until the response closes. Refuses if too many wait. */
  admit(userId: string, response: ServerResponse): Promise<void>;
  prepare(upload: unknown, response: ServerResponse): Promise<Prepared>;
}

const abandoned = (): Refusal => new Refusal('invalid', 'The upload was abandoned.');

export function createUploadQueue(): UploadQueue {
  const places = pLimit(LIMITS.uploadsAtOnce);
  const uploaders = new Map<string, { share: LimitFunction; unfinished: number }>();
  let unfinished = 0;
  // A 50-megapixel photo can take hundreds of megabytes to decode.
  const decodeInTurn = pLimit(2);

  return {
    async admit(userId, response) {
      // An upload whose sender hung up has given up its place, but still waits to be decoded.
      if (unfinished >= LIMITS.unfinishedUploads || decodeInTurn.pendingCount >= LIMITS.uploadsAtOnce) {
        throw unavailable('Too many photos are being uploaded.');
      }
      if (response.closed) throw abandoned();
      const closed = new Promise(resolve => response.once('close', resolve));
      const uploader = uploaders.get(userId) ?? { share: pLimit(LIMITS.uploadsAtOncePerUser), unfinished: 0 };
      uploaders.set(userId, uploader);
      uploader.unfinished++;
      unfinished++;

      await new Promise<void>(enter => {
        const held = uploader.share(places, () => {
          enter();
          return closed;
        });
        void held.then(() => {
          unfinished--;
          if (--uploader.unfinished === 0) uploaders.delete(userId);
        });
      });
      if (response.closed) throw abandoned();
    },
    prepare: (upload, response) =>
      decodeInTurn(() => {
        if (response.closed) throw abandoned();
        return preparePhoto(upload);
      }),
  };
}
