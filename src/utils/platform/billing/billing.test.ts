import { ErrorCode } from 'react-native-iap';
import { PRODUCT_ID } from '../../../../domain/plans';
import { storePurchase } from '../../../../jest/fakes/store';
import { settle, startPhone } from '../../../../jest/phone';

const USER_ID = '7b0c2f0e-5a57-4d0b-9f0e-0d3c1c1f6a11';

/** Nitro rejects with the store's error as JSON in the message. */
const rejection = (code: ErrorCode) => new Error(JSON.stringify({ code, message: code }));

function start(os: 'ios' | 'android') {
  const store = startPhone({ os }).RnIap;
  return {
    store,
    billing: (require('.') as typeof import('.')).billing,
    deliver: store.deliver,
    refuse: store.refuse,
  };
}

// The library logs each error that it passes on.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'] as const)('on %s', os => {
  test("gives the store's name and monthly price", async () => {
    expect(await start(os).billing.product()).toEqual({ kind: 'found', name: 'Quick Poll Pro', price: '$2.99' });
  });

  test('a store that is down, or lacks the product, is unreachable until it is back', async () => {
    const { store, billing } = start(os);
    store.initConnection.mockRejectedValueOnce(rejection(ErrorCode.InitConnection));
    store.fetchProducts.mockResolvedValueOnce([]);

    expect(await billing.purchase(USER_ID)).toEqual({ kind: 'unreachable' });
    expect(await billing.product()).toEqual({ kind: 'unreachable' });
    expect(await billing.product()).toMatchObject({ kind: 'found' });
  });

  test('a purchase names the user, is told once, and stays unfinished until the caller finishes it', async () => {
    const { store, billing, deliver } = start(os);
    const unfinished = jest.fn();
    billing.onUnfinished(unfinished);
    const buying = billing.purchase(USER_ID);
    await settle();
    deliver();
    const result = await buying;

    expect(store.requestPurchase.mock.calls[0][0]).toMatchObject(
      os === 'ios'
        ? { apple: { sku: PRODUCT_ID, appAccountToken: USER_ID } }
        : {
            google: { obfuscatedAccountId: USER_ID, subscriptionOffers: [{ sku: PRODUCT_ID, offerToken: 'monthly' }] },
          },
    );
    expect(result).toMatchObject({ kind: 'purchased', purchase: { platform: os, receipt: 'receipt' } });
    expect(unfinished).not.toHaveBeenCalled();
    expect(store.finishTransaction).not.toHaveBeenCalled();

    if (result.kind === 'purchased') await result.purchase.finish();
    expect(store.finishTransaction).toHaveBeenCalledWith(
      os === 'ios'
        ? { ios: { transactionId: '2000001' } }
        : { android: { purchaseToken: 'receipt', isConsumable: false } },
    );
  });

  test.each([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.DeferredPayment, 'pending'],
    [ErrorCode.AlreadyOwned, 'alreadyOwned'],
    [ErrorCode.NetworkError, 'unreachable'],
    [ErrorCode.Unknown, 'failed'],
  ])('%s is %s, from the listener and as a rejection', async (code, kind) => {
    const { store, billing, refuse } = start(os);
    const buying = billing.purchase(USER_ID);
    await settle();
    refuse(code);
    expect(await buying).toEqual({ kind });

    store.requestPurchase.mockRejectedValue(rejection(code));
    expect(await billing.purchase(USER_ID)).toEqual({ kind });
  });

  test('a pending payment grants nothing until it goes through', async () => {
    const { billing, deliver } = start(os);
    const unfinished = jest.fn();
    billing.onUnfinished(unfinished);
    const buying = billing.purchase(USER_ID);
    await settle();

    deliver({ purchaseState: 'pending' });
    expect(await buying).toEqual({ kind: 'pending' });
    expect(unfinished).not.toHaveBeenCalled();
    deliver();
    expect(unfinished.mock.calls).toMatchObject([[{ receipt: 'receipt' }]]);
  });

  test('a purchase that the store has delivered before settles a second Subscribe too', async () => {
    const { billing, deliver } = start(os);
    billing.onUnfinished(() => {});
    deliver();
    const buying = billing.purchase(USER_ID);
    await settle();
    deliver();
    expect(await Promise.race([buying, settle()])).toMatchObject({ kind: 'purchased' });
  });

  test.each([
    [[storePurchase(os)], 'purchased'],
    [[], 'failed'],
  ])('a sheet that closes without a word settles by what the account owns (%#)', async (owned, kind) => {
    jest.useFakeTimers();
    const { store, billing } = start(os);
    store.getAvailablePurchases.mockResolvedValueOnce(owned);
    const settled = jest.fn();
    void billing.purchase(USER_ID).then(settled);
    await jest.advanceTimersByTimeAsync(600_000);
    expect(settled).not.toHaveBeenCalled();
    store.closeSheet();
    await jest.advanceTimersByTimeAsync(5000);
    expect(settled.mock.calls).toMatchObject([[{ kind }]]);
  });

  test('offers at launch what was paid for and never finished', async () => {
    const { store, billing } = start(os);
    store.getPendingTransactionsIOS.mockResolvedValue([storePurchase('ios')]);
    store.getAvailablePurchases
      .mockResolvedValueOnce([])
      .mockResolvedValueOnce([
        storePurchase('android', { isAcknowledgedAndroid: false }),
        storePurchase('android', { isAcknowledgedAndroid: true, purchaseToken: 'finished' }),
      ]);
    const unfinished = jest.fn();
    billing.onUnfinished(unfinished);
    await settle();

    expect(unfinished.mock.calls).toMatchObject([[{ platform: os, receipt: 'receipt' }]]);
  });

  test('restores our product only, and says when the store is out of reach', async () => {
    const { store, billing } = start(os);
    store.getAvailablePurchases.mockResolvedValueOnce([storePurchase(os), storePurchase(os, { productId: 'other' })]);
    expect(await billing.restore()).toMatchObject({ kind: 'restored', purchases: [{ receipt: 'receipt' }] });

    store.getAvailablePurchases.mockRejectedValue(rejection(ErrorCode.ServiceError));
    expect(await billing.restore()).toEqual({ kind: 'unreachable' });
  });
});

test("closing the App Store's password prompt cancels a restore", async () => {
  const { store, billing } = start('ios');
  store.syncIOS.mockRejectedValue(rejection(ErrorCode.UserCancelled));
  expect(await billing.restore()).toEqual({ kind: 'cancelled' });
});
