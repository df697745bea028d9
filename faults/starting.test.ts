import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runCommand, type Environment } from '../server/testing/productionCommand';
import { refusalOf } from './support/commands';
import { localFolder } from './support/local';
import { useSite } from './support/site';

const site = useSite();

const serveRefuses = (changes?: Environment) => refusalOf(site.run(['serve'], changes));
const localRefuses = () => refusalOf(localFolder().run({ DATABASE_URL: site.databaseUrl }));

function databaseUrlWith(changes: Partial<URL>) {
  return Object.assign(new URL(site.databaseUrl), changes).href;
}

test('every missing setting is listed at once, and no secret has a default', async () => {
  const listed = (await refusalOf(runCommand(['serve'], {}))).match(/\w+(?= is missing)/g);
  expect(listed).toEqual([
    'DATABASE_URL',
    'SECRET',
    'PUBLIC_URL',
    'OPERATOR_NAME',
    'OPERATOR_EMAIL',
    'APPLE_SERVICES_ID',
    'APPLE_TEAM_ID',
    'APPLE_KEY_ID',
    'PHOTO_DIR',
    'APPLE_KEY_FILE',
  ]);
  // Those are all: with just them, the only complaint is the one made here.
  const onlyListed = Object.fromEntries(Object.entries(site.env).filter(([name]) => listed!.includes(name)));
  const complaints = await refusalOf(runCommand(['serve'], { ...onlyListed, PORT: 'none' }));
  expect(complaints.split('\n').slice(1)).toEqual([expect.stringContaining('PORT: ')]);
});

test('every wrong setting is listed at once, and no secret is printed', async () => {
  const wrong = {
    PORT: '70000',
    DATABASE_URL: 'mysql://me:hunter2@127.0.0.1/polls',
    SECRET: 'hunter2',
    PUBLIC_URL: 'https://quickpoll.example/polls',
    TRUSTED_PROXIES: 'everyone',
    APPLE_KEY_FILE: join(site.folder, 'nowhere.p8'),
    FCM_ACCOUNT_FILE: site.env.APPLE_KEY_FILE,
  };
  const output = await serveRefuses(wrong);
  expect(output.match(/(?<=^ {2})\w+/gm)).toEqual(Object.keys(wrong));
  expect(output).not.toMatch(/hunter2|PRIVATE KEY/);
});

test('production has no /local routes, and takes no token from a local mode', async () => {
  const [server, local] = await Promise.all([site.serve(), localFolder().start()]);
  for (const route of ['GET /local', 'GET /local/pushes', 'POST /local/apple-token', 'POST /local/purchase']) {
    const [method, path] = route.split(' ');
    expect((await local.visitor.send(method, path)).status, route).not.toBe(404);
    expect((await server.visitor.send(method, path)).status, route).toBe(404);
  }
  expect((await server.visitor.send('POST', '/local/clock', { advanceSeconds: 1 })).status).toBe(404);

  const { nonce } = await server.visitor.ok('POST', '/auth/nonce');
  const identity = await local.visitor.ok('POST', '/local/apple-token', { sub: 'anyone', nonce });
  expect((await server.visitor.send('POST', '/auth/apple', { ...identity, nonce })).status).toBe(401);
});

test("local mode refuses production's database", async () => {
  await site.serve();
  expect(await localRefuses()).toContain('made in production mode');
});

test("production refuses local mode's database", async () => {
  await localFolder().start({ DATABASE_URL: site.databaseUrl });
  expect(await serveRefuses()).toContain('made in local mode');
});

test("both modes refuse another program's database, and leave it as it was", async () => {
  await site.sql('create table invoices (id int)');
  for (const output of await Promise.all([serveRefuses(), localRefuses()])) expect(output).toContain('did not make');
  expect(await site.sql('select relname from pg_stat_user_tables')).toEqual([{ relname: 'invoices' }]);
});

test('a database that is missing, read-only to its user or unable to hold emoji is explained', async () => {
  await site.sql("create database narrow encoding 'LATIN1' template template0");
  await site.sql('create role guest login');
  await site.sql('revoke create on schema public from public');
  const changes = [{ pathname: 'absent', password: 'hunter2' }, { pathname: 'narrow' }, { username: 'guest' }];

  const outputs = await Promise.all(changes.map(change => serveRefuses({ DATABASE_URL: databaseUrlWith(change) })));
  expect(outputs).toEqual(['does not exist', 'UTF8', 'must own'].map(words => expect.stringContaining(words)));
  expect(outputs[0]).not.toContain('hunter2');
});

test('a port in use, or a photo folder that cannot be made, gets one sentence', async () => {
  const { port } = new URL((await site.serve()).url);
  const file = join(site.folder, 'a-file');
  writeFileSync(file, '');

  expect(await serveRefuses({ PORT: port })).toMatch(/^Port \d+ is in use.*$/);
  expect(await serveRefuses({ PHOTO_DIR: join(file, 'photos') })).toMatch(/^The photo folder .* cannot be written.*$/);
});
