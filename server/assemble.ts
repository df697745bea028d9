import type { IncomingMessage } from 'node:http';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { AppConfig } from '../domain/wire/service';
import { appleJobs } from './accounts/apple/jobs';
import { signInRoutes } from './accounts/apple/routes';
import { expiryJobs } from './accounts/expiry';
import { profileRoutes } from './accounts/profileRoutes';
import { createSessions } from './accounts/sessions';
import { billingJobs } from './billing/jobs';
import { billingRoutes } from './billing/routes';
import type { Clock } from './clock';
import { dailyPollJob } from './daily/dailyPoll';
import type { Database } from './db/database';
import { erasingJob } from './deletion/erasing';
import { deletionRoutes } from './deletion/routes';
import { faultHandler } from './faults';
import { friendRoutes } from './friends/routes';
import { createRateLimits } from './http/access';
import { routesOn } from './http/api';
import { browserBuild } from './http/browserBuild';
import { createApp } from './http/createApp';
import { drainable } from './http/draining';
import { protectPages } from './http/pageHeaders';
import { Refusal } from './http/refusal';
import { serviceRoutes } from './http/serviceRoutes';
import { createJobs, type Jobs, type OnFault } from './jobs/jobs';
import { legalPages } from './legal/routes';
import { serveLive } from './live/live';
import { photoJobs } from './media/erasing';
import { holdsPhotos } from './media/photos';
import { openPhotoStore } from './media/photoStore';
import { mediaRoutes } from './media/routes';
import { safetyRoutes } from './moderation/routes';
import { notificationJobs } from './notifications/jobs';
import { pushRoutes } from './notifications/routes';
import { closingJobs } from './polls/closing';
import { pollRoutes } from './polls/routes';
import { deriveKeys } from './secrets';
import { createAppleId } from './services/appleId/appleId';
import { createAppStore } from './services/appStore/appStore';
import { createErrorReports } from './services/bugsnag/bugsnag';
import { createFcm } from './services/fcm/fcm';
import { createPlay } from './services/play/play';
import type { Settings } from './settings';
import { sharePages } from './share/routes';
import { listenFailure } from './startupError';
import { voteRoutes } from './votes/routes';
import { settlingJob } from './votes/settling';

interface Parts {
  settings: Settings;
  database: Database;
  clock: Clock;
  log: Logger;
  /** Local mode's check of where a request or a socket comes from. */
  allowRequest?(request: IncomingMessage): boolean;
}

export interface QuickPollServer {
  app: FastifyInstance;
  jobs: Jobs;
  onFault: OnFault;
  listen(host: string, port: number): Promise<void>;
  /** Finishes the requests and pushes that are under way. The database stays open. */
  close(): Promise<void>;
}

/** The whole server, the same in both modes. Each subject is handed only what it uses. */
export async function assemble({ settings, database, clock, log, allowRequest }: Parts): Promise<QuickPollServer> {
  const { db, lists } = database;
  const { mode, publicUrl, bugsnag, trustedProxies } = settings;
  const { servicesId, redirectUri } = settings.appleId;
  const config: AppConfig = { mode, publicUrl, bugsnag, apple: { servicesId, redirectUri } };

  const reports = createErrorReports(bugsnag);
  const onFault = faultHandler(log, reports);
  const keys = deriveKeys(settings.secret);
  const sessions = createSessions(database, clock, keys.sessions);
  const photoStore = await openPhotoStore(settings.photoDir, { inUse: await holdsPhotos(db), log });
  const appleId = createAppleId(settings.appleId);
  const appStore = createAppStore(settings.appStore);
  const play = createPlay(settings.play);
  const fcm = createFcm(settings.fcm);

  const app = await createApp({ clock, database, log, onFault, trustedProxies });
  const drain = drainable(app.server, log);
  if (allowRequest) {
    app.addHook('onRequest', async request => {
      if (!allowRequest(request.raw))
        throw new Refusal('forbidden', 'Local mode answers only its own pages, on loopback.');
    });
  }
  const limits = await createRateLimits(app, mode === 'production');
  const route = routesOn(app, sessions, limits);
  serviceRoutes(route, { db, clock, config });
  signInRoutes(route, { db, clock, keys, sessions, appleId });
  profileRoutes(route, { db, clock });
  deletionRoutes(route, { db, clock });
  pollRoutes(route, { db, lists, clock });
  voteRoutes(route, { database, clock, sessions });
  friendRoutes(route, { db, lists, clock, keys });
  safetyRoutes(route, { db, clock });
  pushRoutes(route, { db });
  billingRoutes(route, { db, clock, appStore, play });
  await app.register(async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
    mediaRoutes(routesOn(scope, sessions, limits), { db, clock, photoStore });
  });
  await app.register(async scope => {
    await protectPages(scope, config);
    scope.addHook('onRequest', limits.byAddress);
    scope.get('/openapi.json', () => app.swagger());
    await legalPages(scope, { operator: settings.operator });
    await sharePages(scope, { db, clock, photoStore, settings });
    await browserBuild(scope, settings.webDir);
  });

  const daily = dailyPollJob(db, clock);
  const jobs = createJobs(
    [
      ...closingJobs(db, clock),
      daily,
      settlingJob(db),
      erasingJob(db, clock),
      ...photoJobs(db, clock, photoStore),
      ...expiryJobs(db, clock),
      ...appleJobs({ db, clock, keys, appleId }),
      ...billingJobs({ db, clock, play }),
      ...notificationJobs({ db, clock, fcm, log }),
    ],
    onFault,
  );
  const live = serveLive(app.server, {
    db: database.express,
    clock,
    sessions,
    onFault,
    allowRequest: allowRequest ?? (() => true),
  });

  return {
    app,
    jobs,
    onFault,
    async listen(host, port) {
      await daily.run();
      await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
        throw listenFailure(error, host, port);
      });
      jobs.start();
    },
    async close() {
      await Promise.all([drain(), live.close(), jobs.stop()]);
      await app.close();
      await reports.flush();
    },
  };
}
