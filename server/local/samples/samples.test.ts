import { expect, test } from 'vitest';
import { useServer } from '../../testing/testServer';
import { testAccounts } from './accounts';
import { addSamples } from './addSamples';

const server = useServer();

test("samples fill a test account's Activity and Voted list, and show captions and decisions", async () => {
  const sam = await server.signUp();
  await addSamples(server.app, await testAccounts(server.db));
  await server.advance(3600);

  const { items } = await sam.get('/activity');
  const types = new Set(items.map((entry: any) => entry.type));
  expect(types).toEqual(new Set(['friendAdded', 'request', 'friendPost', 'decision', 'result']));
  expect((await sam.allPolls('/me/votes')).map(poll => poll.decision)).toEqual(['B', 'A']);
  const pictured = (await sam.allPolls('/feed?scope=public')).filter(poll => poll.optionA.kind === 'photo');
  expect(pictured.map(poll => poll.optionA.caption)).toEqual(['Navy stripes', 'The cactus']);
});
