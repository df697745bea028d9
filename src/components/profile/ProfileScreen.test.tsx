import { launchApp, press, wait } from '../../../jest/app/launchApp';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { network } from '../../../jest/app/network';
import { aMember, aPoll } from '../../../jest/app/samples';
import { push } from '../../utils/platform/push';

/** iOS runs a menu's action once the menu has gone. */
async function openSetting(name: string) {
  await press('Profile', 'tab');
  await press('Settings');
  const [{ props }] = screen.container.queryAll(node => node.type === 'Modal') as any;
  await press(name);
  await act(() => props.onDismiss());
  await wait();
}

test('Profile shows the title, the votes, what comes next, and open and closed polls', async () => {
  await launchApp({
    me: aMember({ title: 'SourPower', votesCast: 120, closedVotes: 100, majorityVotes: 31 }),
    routes: {
      'GET /me/polls': ({ query }) => ({ polls: [aPoll(query.get('status')!, { isMine: true })], nextCursor: null }),
    },
  });
  await press('Profile', 'tab');
  for (const words of ['Sour Power', '120 votes cast', /winner 31% of the time/, 'Tacos open']) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  await press('Closed', 'radio');
  expect(screen.getByText('Tacos closed')).toBeOnTheScreen();
});

test('Notifications says when the system has them off, and a failed change moves back', async () => {
  jest.spyOn(push, 'permission').mockResolvedValue('denied');
  await launchApp();
  await openSetting('Notifications');
  expect(screen.getByText(/off for Quick Poll in your phone's settings/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();

  let refuse = () => {};
  network.routes['PATCH /me'] = () =>
    new Promise(resolve => (refuse = () => resolve({ error: 'unavailable', message: 'Too busy.' })));
  await fireEvent(screen.getByRole('switch', { name: 'Nudges' }), 'valueChange', false);
  await wait();
  expect(screen.getByRole('switch', { name: 'Nudges' })).not.toBeChecked();
  refuse();
  await wait();
  expect(screen.getByRole('switch', { name: 'Nudges' })).toBeChecked();
  expect(screen.getByText('Too busy.')).toBeOnTheScreen();
});

test('deletion needs DELETE typed, mentions the store, and stays signed in if it fails', async () => {
  await launchApp({ routes: { 'DELETE /me': () => ({ error: 'unavailable', message: 'Too busy.' }) } });
  await openSetting('Delete account');
  expect(screen.getByText(/Cancel it in the App Store or Google Play/)).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await press('Delete my account');
  expect(screen.getByText('Too busy.')).toBeOnTheScreen();

  network.routes['DELETE /me'] = () => ({});
  await press('Delete my account');
  expect(screen.getByText('Your account was deleted.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Type DELETE to confirm')).toBeNull();
});
