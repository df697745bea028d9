import { expect, onTestFinished, test } from 'vitest';
import { useServer } from '../testing/testServer';
import { createJobs } from './jobs';

const server = useServer();

test('a job has no more pieces under way than it asks for, and stopping waits for them', async () => {
  const waiting: (() => void)[] = [];
  const run = () => new Promise<boolean>(resolve => waiting.push(() => resolve(true)));
  const jobs = createJobs([{ name: 'slow', atOnce: 3, run }], error => expect.unreachable(String(error)));
  onTestFinished(() => waiting.forEach(finish => finish()));
  jobs.start();
  await expect.poll(() => waiting.length).toBe(3);

  let isStopped = false;
  const stopping = jobs.stop().then(() => (isStopped = true));
  waiting.slice(1).forEach(finish => finish());
  await new Promise(setImmediate);
  expect(isStopped).toBe(false);
  waiting[0]!();
  await stopping;
  expect(waiting).toHaveLength(3);
});

test('each job tells when its oldest row fell due, or that it has none', async () => {
  const poll = await (await server.signUp()).post();
  const due = await server.jobs.oldestDue();

  expect(due).toContainEqual({ job: 'close polls', dueAt: new Date(poll.closesAt) });
  expect(due).toContainEqual({ job: 'settle votes', dueAt: null });
  expect(due).toContainEqual({ job: 'send daily pushes', dueAt: expect.any(Date) });
});
