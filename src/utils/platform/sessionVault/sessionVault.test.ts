import { nativeError } from '../../../../jest/fakes/fake';
import { startPhone } from '../../../../jest/phone';

const load = () => (require('.') as typeof import('.')).sessionVault;
const session = { userId: 'user-1', sessionToken: 'secret' };

async function signedInPhone() {
  const phone = startPhone();
  await load().save(session);
  return phone;
}

test('a sign-in survives a restart, in the keychain only and on this device only', async () => {
  const { RNKeychainManager, RNAsyncStorage } = await signedInPhone();
  startPhone({ keep: { RNKeychainManager, RNAsyncStorage } });

  expect(await load().read()).toEqual(session);
  expect(JSON.stringify(RNAsyncStorage.setValues.mock.calls)).not.toContain('secret');
  expect(RNKeychainManager.setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('a new install drops the sign-in that the keychain kept', async () => {
  const { RNKeychainManager } = await signedInPhone();
  startPhone({ keep: { RNKeychainManager } });

  expect(await load().read()).toBeNull();
  expect(await RNKeychainManager.getGenericPasswordForOptions({ service: 'app.quickpoll.session' })).toBe(false);
});

test('clearing signs out', async () => {
  await signedInPhone();
  await load().clear();
  expect(await load().read()).toBeNull();
});

test('an entry that cannot be decrypted reads as signed out', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const phone = await signedInPhone();
  phone.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValue(nativeError('E_CRYPTO_FAILED'));

  expect(await load().read()).toBeNull();
  expect(warn).toHaveBeenCalled();
});
