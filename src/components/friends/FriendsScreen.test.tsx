import { launchApp, press, wait } from '../../../jest/app/launchApp';

import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { network } from '../../../jest/app/network';
import { aMember } from '../../../jest/app/samples';
import { phone } from '../../../jest/phone';

const ada = { id: 'ada-id', handle: 'ada', displayName: 'Ada', photoPath: null };
const nobody = { friends: [], incoming: [], outgoing: [] };
const MATCHES = 'POST /contacts/matches';

async function openFriends(routes = {}) {
  await launchApp({ routes: { 'GET /friends': () => nobody, [MATCHES]: () => ({ users: [ada] }), ...routes } });
  await press('Friends');
}

test('the button counts waiting requests, and accepting one makes a friend', async () => {
  let circle: unknown = { ...nobody, incoming: [{ id: 'request', user: ada }] };
  const routes = {
    'GET /friends': () => circle,
    'POST /friend-requests/:id/accept': () => (circle = { ...nobody, friends: [ada] }),
  };
  await launchApp({ me: aMember({ waitingRequests: 1 }), routes });
  await press('Friends, 1 request waiting');
  await press('Accept Ada');
  expect(screen.getByRole('heading', { name: '1 friend' })).toBeOnTheScreen();
});

test('a search for " @Ada " looks for ada, once typing has paused', async () => {
  const search = jest.fn(({ query }) => ({ users: query.get('handle') === 'ada' ? [ada] : [] }));
  await openFriends({ 'GET /users': search });
  for (const typed of [' @A', ' @Ad', ' @Ada '])
    await fireEvent.changeText(screen.getByLabelText('Search by handle'), typed);
  await wait();
  expect(screen.getByRole('button', { name: 'Add Ada' })).toBeOnTheScreen();
  expect(search).toHaveBeenCalledTimes(1);
});

test('contacts are read only after consent, and only e-mail addresses leave the phone', async () => {
  const contact = {
    givenName: 'Ada',
    phoneNumbers: [{ number: '555' }],
    emailAddresses: [{ email: 'Ada@example.com' }],
  };
  phone().Contacts.getAllWithoutPhotos.mockResolvedValueOnce([contact as any]);
  await openFriends();
  await press('Find from contacts');
  await press('Not now');
  expect(phone().Contacts.requestPermission).not.toHaveBeenCalled();

  await press('Find from contacts');
  await press('Continue');
  expect(network.bodiesSentTo(MATCHES)).toEqual([{ emails: ['ada@example.com'] }]);
  expect(screen.getByRole('button', { name: 'Add Ada' })).toBeOnTheScreen();
});

test('denied contacts say to search instead, with a link to Settings', async () => {
  phone().Contacts.requestPermission.mockResolvedValueOnce('denied');
  jest.mocked(Linking.openSettings).mockResolvedValue();
  await openFriends();
  await press('Find from contacts');
  await press('Continue');
  expect(screen.getByText('Contacts off — search by handle instead')).toBeOnTheScreen();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(network.bodiesSentTo(MATCHES)).toEqual([]);
});

test('a report that fails says why and keeps its words', async () => {
  const REPORTS = 'POST /users/:id/reports';
  await openFriends({
    'GET /friends': () => ({ ...nobody, friends: [ada] }),
    [REPORTS]: () => ({ error: 'unavailable', message: 'Too busy just now.' }),
  });
  await press('More for Ada');
  await press('Report user');
  await press('Send report');
  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
  await press('Spam', 'radio');
  await fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Sells jars');
  await press('Send report');
  expect(screen.getByText('Too busy just now.')).toBeOnTheScreen();
  expect(network.bodiesSentTo(REPORTS)).toEqual([{ reason: 'Spam: Sells jars' }]);

  await press('Close');
  await press('More for Ada');
  await press('Report user');
  expect(screen.getByDisplayValue('Sells jars')).toBeOnTheScreen();
});
