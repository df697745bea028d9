import type { ServerResponse } from 'node:http';
import pLimit from 'p-limit';
import { LIMITS } from '../http/limits';
import { Refusal, unavailable } from '../http/refusal';
import type { PhotoFiles } from './photoStore';
import { preparePhoto } from './prepare';

/** Bounds the memory that uploads hold, from the first byte read to the last one decoded. */
export interface UploadQueue {
  /** Takes a place until the response closes, or refuses before the body is read. */
  admit(userId: string, response: ServerResponse): void;
  prepare(upload: unknown, response: ServerResponse): Promise<PhotoFiles>;
}

export function createUploadQueue(): UploadQueue {
  const uploaders = new Map<ServerResponse, string>();
  // A 50-megapixel photo can take hundreds of megabytes to decode.
  const decodeInTurn = pLimit(2);

  return {
    admit(userId, response) {
      if ([...uploaders.values()].filter(id => id === userId).length >= LIMITS.uploadsAtOncePerUser) {
        throw new Refusal('rate_limited', 'You are uploading too many photos at once. Let some finish first.');
      }
      // An upload whose sender hung up has given up its place, but still waits to be decoded.
      if (Math.max(uploaders.size, decodeInTurn.pendingCount) >= LIMITS.uploadsAtOnce) {
        throw unavailable('Too many photos are being uploaded.');
      }
      if (!response.closed)
        uploaders.set(
          response.once('close', () => uploaders.delete(response)),
          userId,
        );
    },
    prepare: (upload, response) =>
      decodeInTurn(() => {
        if (response.closed) throw new Refusal('invalid', 'The upload was abandoned.');
        return preparePhoto(upload);
      }),
  };
}
