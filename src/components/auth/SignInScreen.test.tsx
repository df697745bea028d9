import { launchApp, press } from '../../../jest/app/launchApp';

import { fireEvent, screen } from '@testing-library/react-native';
import { network } from '../../../jest/app/network';
import { aMember } from '../../../jest/app/samples';

const newcomer = aMember({ handle: null, displayName: null });

test('a refused sign-in can be retried, and leads through Profile Setup to Home', async () => {
  const signIn = jest
    .fn()
    .mockReturnValueOnce({ error: 'unauthorized', message: 'Apple did not vouch for this sign-in.' })
    .mockReturnValue({ userId: newcomer.id, sessionToken: 'token', isNew: true });
  await launchApp({
    me: null,
    routes: { 'POST /auth/nonce': () => ({ nonce: 'once' }), 'POST /auth/apple': signIn, 'GET /me': () => newcomer },
  });
  await press('Sign in with Apple');
  expect(screen.getByRole('alert')).toHaveTextContent('Apple did not vouch for this sign-in.');
  await press('Retry');

  await fireEvent.changeText(screen.getByLabelText('Handle'), 's');
  await press('Save');
  expect(screen.getByText('Your handle needs 3 to 20 characters.')).toBeOnTheScreen();
  network.routes['GET /me'] = network.routes['PATCH /me'] = () => aMember();
  await fireEvent.changeText(screen.getByLabelText('Display name'), 'Sam');
  await fireEvent.changeText(screen.getByLabelText('Handle'), ' @Sam_1 ');
  await press('Save');

  expect(network.bodiesSentTo('PATCH /me')[0]).toEqual({
    displayName: 'Sam',
    handle: 'sam_1',
    findableByContacts: false,
  });
  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
});

test('the Terms open in a web view, which offers Retry when it cannot load', async () => {
  await launchApp({ me: null });
  await press('Terms');
  const page = screen.getByLabelText('Terms');
  await fireEvent(page, 'httpError', { nativeEvent: { statusCode: 502 } });
  await press('Retry');
  expect(JSON.stringify(screen.getByLabelText('Terms').props)).toMatch(/"uri":"[^"]+\/terms"/);
});
