import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '../core/clock';
import { startStandIns } from '../local/startStandIns';
import { Client, finishSetup, signIn } from './client';
import { runCommand, type Environment, type Running } from './productionCommand';
import { standInEnvironment } from './productionEnvironment';

/** The surroundings of real `quick-poll serve` processes: a database, a photo folder and the stand-ins. */
export async function startProduction(options: { databaseUrl: string; photoDir?: string }) {
  const folder = mkdtempSync(join(tmpdir(), 'quick-poll-production-'));
  const standIns = await startStandIns(folder, systemClock);
  const { databaseUrl, photoDir = join(folder, 'photos') } = options;
  const secret = randomBytes(32).toString('hex');
  const env = {
    ...standInEnvironment(folder, standIns),
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: databaseUrl,
    PHOTO_DIR: photoDir,
    SECRET: secret,
  };
  const processes: Running[] = [];

  /** Any `quick-poll` command, with these settings. */
  function run(args: string[], changes: Environment = {}) {
    const running = runCommand(args, { ...env, ...changes });
    processes.push(running);
    return running;
  }

  /** Starts a process on a free port, and waits until it listens. */
  async function serve(changes: Environment = {}) {
    const running = run(['serve'], changes);
    const url = await running.listening();
    return {
      ...running,
      url,
      visitor: new Client(url),
      /** Two of its three calls count against the per-address limit. */
      signUp: async ({ sub, email, ...profile }: Record<string, any> = {}) =>
        finishSetup(await signIn(url, standIns.appleId.signIn, { sub, email }), profile),
    };
  }

  const killAll = async () => void (await Promise.all(processes.map(running => running.kill())));

  return {
    folder,
    photoDir,
    secret,
    env,
    standIns,
    processes,
    run,
    serve,
    killAll,
    async close() {
      await killAll();
      await standIns.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

export type Production = Awaited<ReturnType<typeof startProduction>>;
export type ServeProcess = Awaited<ReturnType<Production['serve']>>;
