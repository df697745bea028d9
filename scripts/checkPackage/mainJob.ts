import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { Client, finishSetup, photo, signIn } from '../../server/testing/client';
import { aJpeg } from '../../server/testing/pictures';

async function eventually(what: string, holds: () => boolean): Promise<void> {
  for (let tries = 0; tries < 300 && !holds(); tries++) await sleep(100);
  assert.ok(holds(), `${what} never arrived.`);
}

async function checkBrowserBuild(visitor: Client): Promise<void> {
  const page: string = await visitor.get('/app/');
  const files = page.match(/\/app\/assets\/[^"')]+/g) ?? [];
  assert.match(files.join(), /\.js/, "The app's page loads no script.");
  for (const file of files) await visitor.get(file);
}

/** Post, share, vote, live count, close and winner, against a running local mode. */
export async function checkMainJob(url: string): Promise<void> {
  const visitor = new Client(url);
  await checkBrowserBuild(visitor);
  const signUp = async (): Promise<Client> =>
    finishSetup(await signIn(url, identity => visitor.ok('POST', '/local/apple-token', identity)));
  const [author, voter] = [await signUp(), await signUp()];

  const photoPath = await author.upload(await aJpeg());
  const poll = await author.post({ optionA: photo(photoPath) });
  assert.equal((await sharp(await voter.get(`/media/${photoPath}?size=avatar`)).metadata()).format, 'jpeg');
  assert.match(await visitor.get(`/p/${poll.id}`), /Coffee/);
  assert.equal((await sharp(await visitor.get(`/p/${poll.id}/preview.jpg`)).metadata()).format, 'jpeg');

  const socket = await author.connect();
  socket.watch(poll);
  await voter.vote(poll, 'B');
  await eventually('The live count', () => socket.about(poll).some(event => event.votesB === 1));
  await visitor.ok('POST', '/local/clock', { advanceSeconds: 3600 });
  await eventually('The winner', () => socket.about(poll).some(event => event.winner === 'B'));
  socket.close();
}
