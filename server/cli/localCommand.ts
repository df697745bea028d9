import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { Command } from 'commander';
import { pino } from 'pino';
import { z } from 'zod';
import type { DataFolder } from '../local/dataFolder';
import { packageFile } from '../core/packageFiles';
import { databaseUrl, logLevel, port, readEnvironment } from './environment';
import { runUntilStopped } from './runUntilStopped';

const folder = (fallback: string) =>
  z
    .string()
    .default(fallback)
    .transform(path => resolve(path));

const environment = z.object({
  PORT: port,
  DATA_DIR: folder(join(homedir(), '.quick-poll')),
  WEB_DIR: folder(packageFile('dist/web')),
  DATABASE_URL: databaseUrl.optional(),
  LOG_LEVEL: logLevel.default('warn'),
});

// Local mode is imported late, so that production never loads it.

export async function openLocalData(): Promise<DataFolder> {
  const env = readEnvironment(environment);
  const { openDataFolder } = await import('../local/dataFolder');
  return openDataFolder(env.DATA_DIR, env.DATABASE_URL);
}

export function localCommand(): Command {
  return new Command('local')
    .summary('run on this computer, with no set-up')
    .description(
      'Runs Quick Poll on loopback, with an embedded database and stand-ins for Apple, the stores and FCM.\n' +
        'Reads PORT (3000), DATA_DIR (~/.quick-poll) and, to use PostgreSQL, DATABASE_URL.',
    )
    .action(async () => {
      const env = readEnvironment(environment);
      console.log(`Starting Quick Poll with its data in ${env.DATA_DIR}`);
      const { startLocal } = await import('../local/startLocal');
      const server = await startLocal({
        port: env.PORT,
        dataDir: env.DATA_DIR,
        webDir: env.WEB_DIR,
        databaseUrl: env.DATABASE_URL,
        log: pino({ level: env.LOG_LEVEL }),
      });
      runUntilStopped(server);
      console.log(`\n  Open ${server.url}\n  Sample polls, the clock and pushes: ${server.url}/local\n`);
    });
}
