import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { currentAllowance, inZone, type Allowance } from './periods';

test.each([
  ['textPolls', 'Asia/Kolkata', '2027-01-05T19:00Z', '2027-01-06T18:30Z'],
  ['textPolls', 'America/New_York', '2027-03-14T06:00Z', '2027-03-15T04:00Z'],
  ['textPolls', 'America/New_York', '2027-11-07T04:30Z', '2027-11-08T05:00Z'],
  ['textPolls', 'America/Havana', '2027-03-13T20:00Z', '2027-03-14T05:00Z'],
  ['textPolls', 'America/Havana', '2027-11-06T20:00Z', '2027-11-07T04:00Z'],
  ['photoPolls', 'Europe/Paris', '2027-01-03T22:59Z', '2027-01-03T23:00Z'],
  ['photoPolls', 'Europe/Paris', '2027-01-03T23:00Z', '2027-01-10T23:00Z'],
] as const)('%s in %s at %s end at %s', (kind, zone, now, end) => {
  expect(currentAllowance(kind, undefined, zone, new Date(now)).resetsAt).toEqual(new Date(end));
});

test('no run of travel ends an allowance sooner, or gives a date two', () => {
  const zone = fc.constantFrom(
    'UTC',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'America/Havana',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
  );
  const steps = fc.array(fc.record({ minutes: fc.nat(1800), zone }), { maxLength: 15 });
  const start = fc.constantFrom('2027-03-12', '2027-04-02', '2027-09-03', '2027-11-05', '2027-12-30');
  fc.assert(
    fc.property(fc.constantFrom('textPolls' as const, 'photoPolls' as const), start, steps, (kind, day, trip) => {
      let now = new Date(day);
      let held: Allowance | undefined;
      for (const step of trip) {
        now = new Date(+now + step.minutes * 60_000);
        const next = currentAllowance(kind, held && inZone(kind, held, step.zone), step.zone, now);
        expect(+next.resetsAt).toBeGreaterThan(+now);
        if (held && next.used === 0) {
          expect(+now).toBeGreaterThanOrEqual(+held.resetsAt);
          expect(next.period > held.period).toBe(true);
          expect(DateTime.fromJSDate(next.resetsAt, { zone: step.zone }).hour).toBeLessThanOrEqual(1);
        }
        held = { ...next, used: 1 };
      }
    }),
    { seed: 14, numRuns: 300 },
  );
});
