import { z } from 'zod';
import { checkHandle } from '../../../domain/handle';

/** The two ways on from a page: the browser build, and the installed app by its own scheme. */
export type Doors = Record<'browser' | 'app', string>;

export const handleOrNull = z
  .string()
  .transform(checkHandle)
  .transform(({ value, problem }) => (problem ? null : value))
  .catch(null);

/** Chat apps add to links and people mistype them, so what makes no sense is ignored. */
export const linkQuery = z.object({ from: handleOrNull, open: z.enum(['browser', 'app']).nullable().catch(null) });

export function doorsTo(path: string, from: string | null = null): Doors {
  const place = from ? `${path}?from=${from}` : path;
  return { browser: `/app/${place}`, app: `quickpoll://${place}` };
}

/** Links back to the address they are on, which redirects. A page with these is the same for every poll id. */
export function blindDoors(from: string | null): Doors {
  const invite = from ? `&from=${from}` : '';
  return { browser: `?open=browser${invite}`, app: `?open=app${invite}` };
}
