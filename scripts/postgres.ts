import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import getPort from 'get-port';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** A throwaway PostgreSQL on loopback, with default settings, so its commits are durable. */
export interface Postgres {
  url: string;
  /** The path of one of its programs, such as pg_dump. */
  program(name: string): string;
  start(): void;
  /** `immediate` is a crash: the next start recovers from the log. */
  stop(mode?: 'fast' | 'immediate'): void;
  remove(): void;
}

function programFolder(): string {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).map(version => join(DEBIAN_VERSIONS, version, 'bin'))
    : [];
  const folder = [...(process.env.PATH ?? '').split(delimiter), ...debian].find(dir => existsSync(join(dir, 'initdb')));
  if (!folder) throw new Error('PostgreSQL is not installed: initdb is not on the PATH.');
  // The PATH may hold links to only some of the programs.
  return dirname(realpathSync(join(folder, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
export function postgresUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

export async function startPostgres(settings: Record<string, string> = {}): Promise<Postgres> {
  const folder = programFolder();
  const user = postgresUser();
  const dir = mkdtempSync(join(tmpdir(), 'quick-poll-postgres-'));
  if (user) chownSync(dir, user.uid, user.gid);
  const port = await getPort({ host: '127.0.0.1' });
  const program = (name: string): string => join(folder, name);
  const run = (name: string, ...args: string[]): void =>
    void execFileSync(program(name), ['-D', join(dir, 'data'), ...args], {
      ...user,
      cwd: dir,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  const options = Object.entries({
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: dir,
    max_connections: 300,
    ...settings,
  });
  const postgres: Postgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    program,
    start: () =>
      run(
        'pg_ctl',
        '-l',
        join(dir, 'log'),
        '-o',
        options.map(([name, value]) => `-c ${name}=${value}`).join(' '),
        'start',
      ),
    stop: (mode = 'fast') => run('pg_ctl', '-m', mode, 'stop'),
    remove() {
      if (existsSync(join(dir, 'data', 'postmaster.pid'))) postgres.stop('immediate');
      rmSync(dir, { recursive: true, force: true });
    },
  };
  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  postgres.start();
  return postgres;
}
