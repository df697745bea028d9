import type { IncomingMessage } from 'node:http';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { appleJobs } from './subjects/signIn/jobs';
import { signInRoutes } from './subjects/signIn/routes';
import { expiryJobs } from './subjects/accounts/expiry';
import { profileRoutes } from './subjects/profile/routes';
import { createSessions } from './sessions/sessions';
import { billingJobs } from './subjects/billing/jobs';
import { billingRoutes } from './subjects/billing/routes';
import type { Clock } from './core/clock';
import { dailyPollJob } from './subjects/daily/dailyPoll';
import type { Database } from './db/database';
import { activityExpiryJob } from './subjects/activity/expiry';
import { activityRoutes } from './subjects/activity/routes';
import { erasingJob } from './subjects/deletion/erasing';
import { deletionRoutes } from './subjects/deletion/routes';
import { faultHandler } from './faults';
import { friendRoutes } from './subjects/friends/routes';
import { invitationRoutes } from './subjects/invitations/routes';
import { createRateLimits } from './http/rateLimits';
import { routesOn } from './http/api';
import { browserBuild } from './http/browserBuild';
import { createApp } from './http/createApp';
import { drainable } from './http/draining';
import { protectPages } from './http/pageHeaders';
import { LIMITS } from './core/limits';
import { Refusal } from './core/refusal';
import { serviceRoutes } from './http/serviceRoutes';
import { createJobs, type Jobs, type OnFault } from './jobs/jobs';
import { legalPages } from './subjects/legal/routes';
import { forgetChangesJob } from './subjects/live/changeLog';
import { serveLive } from './subjects/live/live';
import { photoJobs } from './subjects/media/erasing';
import { measuringJob } from './subjects/media/measuring';
import { holdsPhotos } from './subjects/media/photos';
import { openPhotoStore } from './subjects/media/photoStore';
import { mediaRoutes } from './subjects/media/routes';
import { safetyRoutes } from './subjects/moderation/routes';
import { notificationJobs } from './subjects/notifications/jobs';
import { pushRoutes } from './subjects/notifications/routes';
import { closingJobs } from './subjects/polls/closing';
import { pollRoutes } from './subjects/polls/routes';
import { readKeys } from './subjects/secret/secretStamp';
import { subscriberCountJob } from './subjects/stats/stats';
import { createAlerting } from './subjects/alerts/alerting';
import { AWAITS_REVIEW } from './subjects/moderation/reporting';
import { reports as filedReports } from './schema/moderation';
import type { Metrics } from './monitoring/metrics';
import { createServiceWatch } from './monitoring/serviceWatch';
import {
  databaseWatchJob,
  watchedAppleId,
  watchedAppStore,
  watchedFcm,
  watchedPlay,
} from './monitoring/watchedServices';
import { createAppleId } from './services/appleId/appleId';
import { createAppStore } from './services/appStore/appStore';
import { createErrorReports } from './services/bugsnag/bugsnag';
import { createFcm } from './services/fcm/fcm';
import { createPlay } from './services/play/play';
import { configOf, type Settings } from './settings';
import { sharePages } from './subjects/share/routes';
import { listenFailure } from './core/startupError';
import { voteRoutes } from './subjects/votes/routes';
import { streaksJob } from './subjects/visibility/streaks';
import { settlingJob } from './subjects/votes/settling';

interface Parts {
  settings: Settings;
  database: Database;
  clock: Clock;
  log: Logger;
  metrics?: Metrics;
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
export async function assemble({
  settings,
  database,
  clock,
  log,
  metrics,
  allowRequest,
}: Parts): Promise<QuickPollServer> {
  const { db } = database;
  const { mode, publicUrl, bugsnag, trustedProxies } = settings;
  const config = configOf(settings);

  const reports = createErrorReports(bugsnag);
  const onFault = faultHandler(log, reports);
  const keys = await readKeys(db, settings.secret);
  const sessions = createSessions(database, clock, keys.sessions);
  const alerting = createAlerting({ db, clock, log, publicUrl, webhookUrl: settings.alertWebhookUrl });
  const watch = createServiceWatch(clock, alerting.tell);
  const photoStore = watch.over(await openPhotoStore(settings.photos, { inUse: await holdsPhotos(db), log }), {
    read: 'Reading from photo storage',
    save: 'Writing to photo storage',
    erase: 'Writing to photo storage',
  });
  const appleId = watchedAppleId(watch, createAppleId(settings.appleId));
  const appStore = settings.appStore && watchedAppStore(watch, createAppStore(settings.appStore));
  const play = settings.play && watchedPlay(watch, createPlay(settings.play));
  const fcm = settings.fcm ? watchedFcm(watch, createFcm(settings.fcm), metrics) : undefined;

  const app = await createApp({ clock, database, log, onFault, trustedProxies });
  metrics?.timeRequests(app);
  const drain = drainable(app.server, log);
  if (allowRequest) {
    app.addHook('onRequest', async request => {
      if (!allowRequest(request.raw))
        throw new Refusal('forbidden', 'Local mode answers only its own pages, on loopback.');
    });
  }
  const limits = await createRateLimits(app, mode === 'production');
  const services = { appleId, appStore, play, fcm, photoStore };
  const parts = {
    ...database,
    ...services,
    operator: settings.operator,
    publicUrl,
    settings,
    database,
    clock,
    log,
    onFault,
    keys,
    sessions,
    config,
    countVote: () => metrics?.countVote(),
  };
  const route = routesOn(app, sessions, limits);
  serviceRoutes(route, parts);
  signInRoutes(route, parts);
  profileRoutes(route, parts);
  deletionRoutes(route, parts);
  pollRoutes(route, parts);
  voteRoutes(route, parts);
  friendRoutes(route, parts);
  invitationRoutes(route, parts);
  safetyRoutes(route, parts);
  pushRoutes(route, parts);
  activityRoutes(route, parts);
  billingRoutes(route, parts);
  await app.register(async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
    mediaRoutes(routesOn(scope, sessions, limits), parts);
  });
  await app.register(async scope => {
    await protectPages(scope, config);
    scope.addHook('onRequest', limits.byAddress);
    scope.get('/openapi.json', () => app.swagger());
    await legalPages(scope, parts);
    await sharePages(scope, parts);
    await browserBuild(scope, settings.webDir);
  });

  const daily = dailyPollJob(db, clock);
  const jobs = createJobs(
    [
      ...closingJobs(db, clock),
      daily,
      settlingJob(db),
      streaksJob(db, clock),
      erasingJob(db, clock, onFault),
      activityExpiryJob(parts),
      ...photoJobs(db, clock, photoStore),
      measuringJob(db, photoStore),
      forgetChangesJob(db),
      ...expiryJobs(db, clock),
      ...appleJobs(parts),
      ...billingJobs(parts),
      ...notificationJobs(parts),
      subscriberCountJob(db, clock),
      databaseWatchJob(watch, db),
      ...alerting.jobs,
    ],
    onFault,
  );
  const live = serveLive(app.server, {
    db: database.urgent,
    clock,
    sessions,
    onFault,
    allowRequest: allowRequest ?? (() => true),
  });
  metrics?.readFrom({
    clock,
    jobs,
    socketCount: live.socketCount,
    backlog: database.backlog,
    reportsWaiting: async () => db.$count(filedReports, AWAITS_REVIEW),
  });

  return {
    app,
    jobs,
    onFault,
    async listen(host, port) {
      await daily.run();
      // Node's own backlog, of 511, would drop most of the apps that reconnect after a restart.
      await app.listen({ host, port, backlog: LIMITS.connections }).catch((error: NodeJS.ErrnoException) => {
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
