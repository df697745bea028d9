import type { FastifyInstance } from 'fastify';
import { byId } from '../../../domain/wire/common';
import type { Option } from '../../../domain/wire/polls';
import type { Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import { notFound } from '../../core/refusal';
import type { PhotoStore } from '../media/photoStore';
import { isOffensive } from '../wordFilter/wordFilter';
import { sendPage } from '../../pages/page';
import { KEEP_FOR_A_DAY, pageAssets } from '../../pages/pageAssets';
import { findPoll } from '../polls/readPolls';
import { appLinks, type AppLinkSettings } from './appLinks';
import { blindDoors, doorsTo, handleOrNull, linkQuery } from './doors';
import { headingOf, pollPage, type SharedPoll } from './pollPage';
import { createPreviews } from './previews';
import { invitePage, signInPage, WELCOME_IMAGE_PATH, WELCOME_MATCHUP } from './welcomePages';

interface Needs {
  db: Db;
  clock: Clock;
  photoStore: PhotoStore;
  settings: AppLinkSettings & { publicUrl: string };
}

/** The poll as a signed-out visitor may see it, if there is anything to see. */
async function findSharedPoll(db: Db, params: unknown): Promise<SharedPoll | null> {
  const id = byId.safeParse(params).data?.id;
  const poll = id && (await findPoll(db, null, id));
  return poll && poll.optionA && poll.optionB ? { ...poll, optionA: poll.optionA, optionB: poll.optionB } : null;
}

export function sharePages(scope: FastifyInstance, { db, clock, photoStore, settings }: Needs): void {
  const { publicUrl } = settings;
  const preview = createPreviews();
  const contentOf = async (option: Option): Promise<string | Buffer> =>
    option.kind === 'text' ? option.text : photoStore.read(option.photoPath, 'card');

  scope.get<{ Params: { id: string } }>('/p/:id', async ({ params, query }, reply) => {
    const { from, open } = linkQuery.parse(query);
    if (open) return reply.redirect(doorsTo(`p/${encodeURIComponent(params.id)}`, from)[open]);
    const poll = await findSharedPoll(db, params);
    const page = poll
      ? pollPage(poll, doorsTo(`p/${poll.id}`), publicUrl, clock.now())
      : signInPage(blindDoors(from), publicUrl);
    return sendPage(reply, page);
  });

  scope.get('/p/:id/preview.jpg', async ({ params }, reply) => {
    const poll = await findSharedPoll(db, params);
    if (!poll) throw notFound();
    const image = await preview(poll.id, async () => ({
      heading: headingOf(poll),
      A: await contentOf(poll.optionA),
      B: await contentOf(poll.optionB),
    }));
    return reply.type('image/jpeg').send(image);
  });

  scope.get<{ Params: { handle: string } }>('/u/:handle', async ({ params }, reply) => {
    const handle = handleOrNull.parse(params.handle);
    if (handle && !isOffensive(handle)) return sendPage(reply, invitePage(handle, doorsTo(`u/${handle}`), publicUrl));
    return sendPage(reply.code(404), invitePage(null, doorsTo(''), publicUrl));
  });

  scope.get(WELCOME_IMAGE_PATH, async (_request, reply) => {
    const image = await preview(WELCOME_IMAGE_PATH, async () => WELCOME_MATCHUP);
    return reply.type('image/jpeg').headers(KEEP_FOR_A_DAY).send(image);
  });

  appLinks(scope, settings);
  pageAssets(scope);
}
