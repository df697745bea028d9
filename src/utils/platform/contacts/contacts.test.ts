import type { Contact } from 'react-native-contacts/type';
import { startPhone } from '../../../../jest/phone';

const read = () => (require('.') as typeof import('.')).readContactEmails();
const contact = (...emails: string[]) =>
  ({ givenName: 'Ana', emailAddresses: emails.map(email => ({ label: 'home', email })) }) as Contact;

test.each(['authorized', 'limited'] as const)('with %s access on iOS, gives each address once', async access => {
  const { Contacts } = startPhone();
  Contacts.requestPermission.mockResolvedValue(access);
  Contacts.getAllWithoutPhotos.mockResolvedValue([
    contact(' Ana@Example.com ', 'ana@example.com'),
    contact(),
    contact('ask Bo', `${'x'.repeat(320)}@example.com`, 'bo@example.com'),
  ]);

  expect(await read()).toEqual({ kind: 'granted', emails: ['ana@example.com', 'bo@example.com'] });
});

test('reads nothing when iOS denies access', async () => {
  const { Contacts } = startPhone();
  Contacts.requestPermission.mockResolvedValue('denied');

  expect(await read()).toEqual({ kind: 'denied' });
  expect(Contacts.getAllWithoutPhotos).not.toHaveBeenCalled();
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['never_ask_again', 'denied'],
] as const)("Android's answer %s is %s, without the library's request that can hang", async (answer, kind) => {
  const { Contacts } = startPhone({ os: 'android' });
  const { PermissionsAndroid } = require('react-native') as typeof import('react-native');
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);

  expect(await read()).toMatchObject({ kind });
  expect(request).toHaveBeenCalledWith(PermissionsAndroid.PERMISSIONS.READ_CONTACTS);
  expect(Contacts.requestPermission).not.toHaveBeenCalled();
});

test('an address book that cannot be read is a failure, not a denial', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  startPhone().Contacts.getAllWithoutPhotos.mockRejectedValue(new Error('Store unavailable'));
  expect(await read()).toEqual({ kind: 'failed' });
});
