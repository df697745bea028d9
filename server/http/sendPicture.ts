import type { FastifyReply } from 'fastify';

interface Picture {
  /** The same for as long as the picture looks the same. */
  tag: string;
  cacheControl: string;
  load(): Promise<Buffer>;
}

/**
 * Answers with a JPEG, or with 304 if the caller holds it already, which spares reading or drawing it.
 * Check access first: a 304 tells the caller that they may go on showing their copy.
 */
export async function sendPicture(reply: FastifyReply, { tag, cacheControl, load }: Picture): Promise<FastifyReply> {
  const held = reply.request.headers['if-none-match']?.includes(`"${tag}"`);
  const jpeg = held ? undefined : await load();
  reply.headers({ etag: `W/"${tag}"`, 'cache-control': cacheControl, 'x-content-type-options': 'nosniff' });
  return held ? reply.code(304).send() : reply.type('image/jpeg').send(jpeg);
}
