import { launchApp, press, wait } from '../../../jest/app/launchApp';

import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { aMember } from '../../../jest/app/samples';
import { storePurchase } from '../../../jest/fakes/store';
import { phone } from '../../../jest/phone';
import { destinations } from '../../utils/stores/destinations';

const pro = aMember({
  isPro: true,
  proExpiresAt: '2099-02-15T12:00:00Z',
  subscription: { platform: 'ios', willRenew: true },
});

async function openPaywall() {
  await launchApp({ routes: { 'POST /subscription/verify': () => pro } });
  await act(() => destinations.open({ screen: 'Paywall', reason: 'voters' }));
  await wait();
}

test("a cancelled purchase stays on the paywall with the store's price, and a finished one leads back", async () => {
  const { RnIap } = phone();
  await openPaywall();
  await press('Subscribe');
  await act(() =>
    RnIap.addPurchaseErrorListener.mock.lastCall![0]({ code: 'user-cancelled', message: '', responseCode: -1 }),
  );
  await wait();
  expect(screen.getByText('$2.99 a month')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();

  await press('Subscribe');
  await act(() => RnIap.addPurchaseUpdatedListener.mock.calls.forEach(([tell]) => tell(storePurchase('ios'))));
  await wait(1000);
  expect(screen.queryByText('$2.99 a month')).toBeNull();
  expect(screen.getByText("You're Pro. Enjoy!")).toBeOnTheScreen();
});

test('Subscribe is disabled while the store is out of reach', async () => {
  phone().RnIap.fetchProducts.mockResolvedValueOnce([]);
  await openPaywall();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  await press('Retry');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('a subscriber sees the renewal date and can manage the subscription', async () => {
  await launchApp({ me: pro });
  await press('Profile', 'tab');
  await press('Pro member');
  expect(screen.getByText(/^Renews on February 1\d, 2099\.$/)).toBeOnTheScreen();
  await press('Manage subscription');
  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});
