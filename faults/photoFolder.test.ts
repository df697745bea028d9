import { execFileSync } from 'node:child_process';
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { photoKey } from '../server/subjects/media/storage';
import { aJpeg } from '../server/testing/pictures';
import { refusal } from '../server/testing/refusal';
import { photoFiles } from '../server/testing/stored';
import { errorsLogged, expectNothingLost } from './support/invariants';
import { addPeople } from './support/people';
import { postPhotoPoll } from './support/photos';
import { risen } from './support/progress';
import { useSite } from './support/site';
import { productionStage, startTraffic } from './support/traffic';

const site = useSite();
const outOfReach = refusal(503, 'unavailable', 'Photo storage');

/** Leaves an empty mount point, and returns the way back. */
function unmount() {
  renameSync(site.photoDir, `${site.photoDir}.away`);
  mkdirSync(site.photoDir);
  return () => renameSync(`${site.photoDir}.away`, site.photoDir);
}

test('while the photo folder is away only photos are refused, and erasing catches up afterwards', async () => {
  const server = await site.serve();
  const [author] = await addPeople(site, server, 1);
  const [kept, deleted] = [await postPhotoPoll(author), await postPhotoPoll(author)];
  const traffic = startTraffic(await productionStage(site, [server]));

  const remount = unmount();
  expect(await author.send('POST', '/media', await aJpeg())).toMatchObject(outOfReach);
  expect(await author.send('GET', `/media/${kept.path}`)).toMatchObject(outOfReach);
  await author.ok('DELETE', `/polls/${deleted.id}`);
  expect((await author.send('GET', `/media/${deleted.path}`)).status).toBe(404);
  await expect.poll(server.logs).toContainEqual(expect.objectContaining({ during: 'erase photo files' }));
  await risen(() => site.ledger.acknowledged.length, 50);
  remount();

  await expect.poll(() => photoFiles(site.photoDir)).toEqual(Array(2).fill(expect.stringContaining(kept.path)));
  await author.get(`/media/${kept.path}`);
  expect(await traffic.stop()).toEqual([]);
  await expectNothingLost(site);
  expect(errorsLogged(site)).toEqual([]);
});

test("a deleted account's photos are erased through an outage, a crash and a start on the wrong folder", async () => {
  const server = await site.serve();
  const [leaver] = await addPeople(site, server, 1);
  await postPhotoPoll(leaver);
  await leaver.ok('PATCH', '/me', { photoPath: await leaver.upload(await aJpeg()) });
  await leaver.upload(await aJpeg());

  const remount = unmount();
  await leaver.ok('DELETE', '/me');
  await server.kill();
  const tooEarly = site.run(['serve']);
  expect(await Promise.race([tooEarly.exited, tooEarly.listening()])).toBe(1);
  expect(tooEarly.output()).toContain(`${site.photoDir} is not the folder that holds`);
  remount();
  expect(photoFiles(site.photoDir)).toHaveLength(6);

  await site.serve();
  await expect.poll(() => photoFiles(site.photoDir)).toEqual([]);
});

test('a crash in the middle of an upload strands no file', async () => {
  const server = await site.serve();
  const [uploader] = await addPeople(site, server, 1);
  await site.holding(`select from users where id = '${uploader.id}' for update`, async () => {
    const upload = uploader.upload(await aJpeg()).catch(() => {});
    await expect.poll(() => photoFiles(site.photoDir)).toHaveLength(2);
    await server.kill();
    await upload;
  });

  await site.sql("update photo_erasures set due_at = due_at - interval '1 hour'");
  await site.serve();
  await expect.poll(() => photoFiles(site.photoDir)).toEqual([]);
});

test('one file that is lost or cannot be erased affects no other', async () => {
  const server = await site.serve();
  const [author] = await addPeople(site, server, 1);
  const [stuck, next] = [await postPhotoPoll(author), await postPhotoPoll(author)];
  const file = join(site.photoDir, photoKey(stuck.path, 'full'));
  rmSync(file);
  expect((await author.send('GET', `/media/${stuck.path}`)).status).toBe(404);

  mkdirSync(file);
  for (const poll of [stuck, next]) await author.ok('DELETE', `/polls/${poll.id}`);
  await expect.poll(() => site.sql('select path from photo_erasures')).toEqual([{ path: stuck.path }]);
  expect(photoFiles(site.photoDir).join()).not.toContain(next.path);
});

test('a photo folder that hangs holds up neither sign-in nor votes', async () => {
  const server = await site.serve();
  const [author] = await addPeople(site, server, 1);
  const poll = await postPhotoPoll(author);
  // Opening a pipe that nobody writes to blocks, as a lost network volume does.
  const file = join(site.photoDir, photoKey(poll.path, 'full'));
  rmSync(file);
  execFileSync('mkfifo', [file]);

  const reads = await Promise.all(Array.from({ length: 12 }, () => author.send('GET', `/media/${poll.path}`)));
  expect(reads).toMatchObject(Array(12).fill(outOfReach));
  await site.ledger.vote(await server.signUp(), poll);
  await expectNothingLost(site);
});
