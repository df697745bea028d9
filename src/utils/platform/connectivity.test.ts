import { setOnline, settle, startPhone } from '../../../jest/phone';

test('follows the network until stopped, and never probes an outside address', async () => {
  startPhone();
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No request is expected.'));
  const { connectivity } = require('./connectivity') as typeof import('./connectivity');
  const listener = jest.fn();

  const stop = connectivity.watch(listener);
  await settle();
  expect(listener).toHaveBeenLastCalledWith(true);
  setOnline(false);
  expect(listener).toHaveBeenLastCalledWith(false);
  stop();
  setOnline(true);

  expect(listener).toHaveBeenLastCalledWith(false);
  expect(fetch).not.toHaveBeenCalled();
});
