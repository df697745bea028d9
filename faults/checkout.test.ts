import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { packageFile } from '../server/core/packageFiles';
import { finishSetup, signIn } from '../server/testing/client';
import { runCommand } from '../server/testing/productionCommand';
import { localFolder } from './support/local';

/** A built checkout and a home folder of its own, so that the test touches nobody's data. */
function aCheckout() {
  const root = mkdtempSync(join(tmpdir(), 'quick-poll-checkout-'));
  onTestFinished(() => rmSync(root, { recursive: true, force: true }));
  for (const part of ['package.json', 'dist/server']) cpSync(packageFile(part), join(root, part), { recursive: true });
  for (const part of ['node_modules', 'server', 'assets']) symlinkSync(packageFile(part), join(root, part));
  async function list() {
    const command = runCommand(['moderate', 'list', '--local'], { HOME: root }, join(root, 'dist/server/cli.js'));
    return { code: await command.exited, output: command.output() };
  }
  return { root, list };
}

test('in a checkout, `moderate list --local` reads the data of `npm start`, or says that there is none', async () => {
  const { root, list } = aCheckout();
  expect(await list()).toEqual({ code: 1, output: expect.stringMatching(/^There is no local data in \S+\.data or /) });
  expect(['.data', '.quick-poll'].filter(folder => existsSync(join(root, folder)))).toEqual([]);

  const server = await localFolder().start({ DATA_DIR: join(root, '.data') });
  const apple = (identity: object) => server.visitor.ok('POST', '/local/apple-token', identity);
  const [author, reporter] = await Promise.all([1, 2].map(async () => finishSetup(await signIn(server.url, apple))));
  const poll = await author.post();
  await reporter.ok('POST', `/polls/${poll.id}/reports`, { reason: 'Spam' });
  await server.kill('SIGTERM');

  expect(await list()).toEqual({ code: 0, output: expect.stringContaining(`poll ${poll.id}  1 report`) });
});
