import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { cpSync, existsSync, mkdtempSync, rmSync, statfsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, inject } from 'vitest';
import { startLocal, type LocalOptions, type LocalServer } from '../local/startLocal';
import { Client, finishSetup, signIn } from './client';
import { addMembers } from './members';

/** A PostgreSQL server on which tests may make databases. Without it they run on the embedded one. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** An embedded database is a thousand files, and on a disk each test file waits to copy and remove them. */
const MEMORY = '/dev/shm';
const SCRATCH =
  existsSync(MEMORY) && statfsSync(MEMORY).bavail * statfsSync(MEMORY).bsize > 2 ** 30 ? MEMORY : tmpdir();

async function administer(serverUrl: string, command: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

export async function createDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(serverUrl, `drop database ${name} with (force)`) };
}

/**
 * One local-mode server for a test file, on a free port and a database of its own. Its clock starts
 * at 00:10 UTC on a Monday. Any unexpected error that the server logs fails the file.
 */
export function useServer() {
  const logs: any[] = [];
  let database: Awaited<ReturnType<typeof createDatabase>> | undefined;
  let port = 0;

  const tools = {
    logs,
    /** Every route that the server registered, as "GET /feed". */
    routes: [] as string[],
    dataDir: '',
    databaseUrl: undefined as string | undefined,
    /** Settings for the next start, in place of local mode's own. */
    changes: {} as LocalOptions['changes'],
    visitor: undefined as unknown as Client,
    /** An account that has not finished setup. */
    signIn: (identity?: { sub?: string; email?: string }) =>
      signIn(server.url, server.standIns.appleId.signIn, identity),
    signUp: async ({ sub, email, ...profile }: Record<string, any> = {}) =>
      finishSetup(await tools.signIn({ sub, email }), profile),
    signUpMany: (count: number): Promise<Client[]> => addMembers(server, count),
    /** Moves the clock, and waits for all due work. */
    advance: (advanceSeconds = 0) => tools.visitor.ok('POST', '/local/clock', { advanceSeconds }),
    advanceTo: (time: string | Date) => tools.advance(Math.max(0, (+new Date(time) - +server.clock.now()) / 1000)),
    async start() {
      const log = pino({ level: 'debug' }, { write: line => void logs.push(JSON.parse(line)) });
      const { dataDir, databaseUrl, changes } = tools;
      Object.assign(
        server,
        await startLocal({ port, dataDir, databaseUrl, webDir: join(dataDir, 'web'), log, changes }),
      );
      port = Number(new URL(server.url).port);
      tools.visitor = new Client(server.url);
    },
    async restart() {
      await server.close();
      await tools.start();
    },
  };
  const server = tools as typeof tools & LocalServer;

  beforeAll(async () => {
    tools.dataDir = mkdtempSync(join(SCRATCH, 'quick-poll-'));
    const template = inject('templateDir');
    if (template) cpSync(template, tools.dataDir, { recursive: true });
    database = POSTGRES_URL ? await createDatabase(POSTGRES_URL) : undefined;
    tools.databaseUrl = database?.url;
    const registered: any[] = [];
    const recordRoutes = ({ fastify }: any) =>
      fastify.addHook('onRoute', ({ method, url }: any) => registered.push({ fastify, method, url }));
    subscribe('fastify.initialization', recordRoutes);
    await tools.start();
    unsubscribe('fastify.initialization', recordRoutes);
    tools.routes = registered
      .filter(route => route.fastify === server.app)
      .flatMap(({ method, url }) => [method].flat().map(verb => `${verb} ${url}`));
    const monday = new Date();
    monday.setUTCDate(monday.getUTCDate() + 7 - ((monday.getUTCDay() + 6) % 7));
    monday.setUTCHours(0, 10, 0, 0);
    await tools.advanceTo(monday);
  });

  afterAll(async () => {
    await server.close?.();
    await database?.drop();
    rmSync(tools.dataDir, { recursive: true, force: true });
    expect(logs.filter(line => line.level >= 50)).toEqual([]);
  });

  return server;
}
