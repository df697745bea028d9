import { readFileSync } from 'node:fs';
import type { FastifyInstance } from 'fastify';
import { DISPLAY_FONT_FILE, PICKLE_SVG } from './artwork';
import { FONT_PATH } from './frameStyles';
import { ICON_PATH } from './page';

export const KEEP_FOR_A_DAY = { 'cache-control': 'public, max-age=86400' };

export function pageAssets(scope: FastifyInstance): void {
  const font = readFileSync(DISPLAY_FONT_FILE);
  scope.get(FONT_PATH, (_request, reply) => reply.type('font/ttf').headers(KEEP_FOR_A_DAY).send(font));
  scope.get(ICON_PATH, (_request, reply) => reply.type('image/svg+xml').headers(KEEP_FOR_A_DAY).send(PICKLE_SVG));
}
