import { nativeError } from '../../../../jest/fakes/fake';
import { startPhone } from '../../../../jest/phone';

const load = () => (require('.') as typeof import('.')).deviceCache;

test('values survive a restart until they are removed', async () => {
  const { RNAsyncStorage } = startPhone();
  expect(await load().set('draft', { question: '🥒 or "🌶"?' })).toBe(true);
  startPhone({ keep: { RNAsyncStorage } });

  expect(await load().get('draft')).toEqual({ question: '🥒 or "🌶"?' });
  await load().remove('draft');
  expect(await load().get('draft')).toBeNull();
});

test('a wipe empties the cache, and leaves what belongs to the install', async () => {
  startPhone();
  const { installFlags } = require('../storage/installFlags');
  await installFlags.set('hasAskedForPushes');
  await load().set('feed', [1, 2]);

  await load().wipe();

  expect(await load().get('feed')).toBeNull();
  expect(await installFlags.has('hasAskedForPushes')).toBe(true);
});

test('a damaged entry reads as missing, and a full disk is told', async () => {
  const { RNAsyncStorage } = startPhone();
  await RNAsyncStorage.setValues('cache', [{ key: 'feed', value: '{"cut' }]);
  RNAsyncStorage.setValues.mockRejectedValue(nativeError('AsyncStorageError', 'database or disk is full'));

  expect(await load().get('feed')).toBeNull();
  expect(await load().set('feed', [])).toBe(false);
});
