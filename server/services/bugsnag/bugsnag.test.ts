import Bugsnag from '@bugsnag/js';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serveOnLoopback } from '../../local/standIns/loopback';
import { createErrorReports, ownEndpoints } from './bugsnag';

const API_KEY = '0123456789abcdef0123456789abcdef';
// Assembled here because a report quotes the source lines around each stack frame.
const PRIVATE = ['tacos', 'or', 'ramen'].join('-');

async function startBugsnag() {
  const received: { url: string; key: unknown; body: any }[] = [];
  const server = await serveOnLoopback(app => {
    app.post(
      '/*',
      async ({ url, headers, body }) => void received.push({ url, key: headers['bugsnag-api-key'], body }),
    );
  });
  onTestFinished(server.close);
  const { url } = server;
  const reports = createErrorReports({
    apiKey: API_KEY,
    endpoints: { notify: `${url}/notify`, sessions: `${url}/sessions` },
  });
  return { ...server, received, reports };
}

test('an error reaches Bugsnag with its class, message and stack', async () => {
  const { reports, received } = await startBugsnag();
  reports.reportError(new RangeError('The tally is negative'));
  await reports.flush();

  expect(received).toMatchObject([{ url: '/notify', key: API_KEY }]);
  const [exception] = received[0].body.events[0].exceptions;
  expect(exception).toMatchObject({ errorClass: 'RangeError', errorMessage: 'The tally is negative' });
  expect(exception.stacktrace[0].file).toContain('bugsnag.test.ts');
});

test("no report carries console output, an error's properties or cause, or a thrown value", async () => {
  vi.spyOn(console, 'log').mockImplementationOnce(() => {});
  const { reports, received } = await startBugsnag();
  console.log(PRIVATE);
  reports.reportError(Object.assign(new Error('Failed', { cause: new Error(PRIVATE) }), { params: [PRIVATE] }));
  reports.reportError({ question: PRIVATE });
  reports.reportError(PRIVATE);
  await reports.flush();

  expect(received).toHaveLength(3);
  expect(JSON.stringify(received)).not.toContain(PRIVATE);
});

test('a storm of errors sends a bounded number, and a Bugsnag that hangs cannot hold up a stop', async () => {
  const bugsnag = await startBugsnag();
  bugsnag.setOutage('hang');
  for (let count = 0; count < 500; count++) bugsnag.reports.reportError(new Error('Again'));
  await bugsnag.reports.flush();
  await expect.poll(bugsnag.turnedAway, { timeout: 20_000 }).toBe(20);

  bugsnag.setOutage(null);
  bugsnag.reports.reportError(new Error('Later'));
  await expect.poll(() => bugsnag.received.length, { timeout: 20_000 }).toBe(1);
});

test.each([API_KEY, `00000${API_KEY.slice(5)}`])('with no endpoints set, Bugsnag picks the host for key %s', apiKey => {
  const createClient = vi.spyOn(Bugsnag, 'createClient');
  onTestFinished(() => createClient.mockRestore());
  createErrorReports({ apiKey });
  expect(createClient.mock.results[0]!.value._config.endpoints).toEqual(ownEndpoints(apiKey));
});

test('without a key no client is made, and reporting still works', async () => {
  const createClient = vi.spyOn(Bugsnag, 'createClient');
  const reports = createErrorReports(null);
  reports.reportError(new Error('Unheard'));
  await reports.flush();
  expect(createClient).not.toHaveBeenCalled();
});
