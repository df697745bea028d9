import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Facts } from '../../schema/subscriptionFacts';
import { entitlementOf, merge } from './facts';

// Few distinct times, so that ties are common.
const time = fc.integer({ min: 1, max: 3 });
const anyFacts: fc.Arbitrary<Facts> = fc.record(
  {
    period: fc
      .record({ startsAt: time, statedAt: time, endsAt: fc.option(time) })
      .map(period => ({ ...period, id: `order ${period.startsAt}` })),
    renewal: fc.record({ startsAt: time, statedAt: time, willRenew: fc.boolean(), graceEndsAt: fc.option(time) }),
    voidedOrders: fc.subarray(['order 1', 'order 2', 'order 3']),
    isReplaced: fc.boolean(),
  },
  { requiredKeys: [] },
);

test('facts merge to the same state in any order, however often they repeat', () => {
  const deliveries = fc
    .array(anyFacts, { minLength: 1, maxLength: 6 })
    .chain(told =>
      fc.tuple(fc.constant(told), fc.shuffledSubarray([...told, ...told], { minLength: 2 * told.length })),
    );
  fc.assert(
    fc.property(deliveries, ([told, delivered]) => {
      expect(delivered.reduce(merge, {})).toEqual(told.reduce(merge, {}));
    }),
    { seed: 26, numRuns: 500 },
  );
});

test('a refund wins over a receipt signed in the same millisecond', () => {
  const paid = { id: 'a', startsAt: 1, statedAt: 5, endsAt: 100 };
  expect(entitlementOf({ period: paid }).accessUntil).toEqual(new Date(100));
  expect(entitlementOf(merge({ period: paid }, { period: { ...paid, endsAt: null } })).accessUntil).toBeNull();
});
