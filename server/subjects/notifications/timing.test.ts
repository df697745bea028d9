import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, SECOND } from '../../core/clock';
import { lastDailyPushTime, nextZoneMark, retryAt } from './timing';

const moment = fc.date({ min: new Date('2026-01-01'), max: new Date('2032-01-01'), noInvalidDate: true });

test('in every zone and season, the daily push time is the last 09:00, and the job wakes for it', () => {
  const property = fc.property(fc.constantFrom(...Intl.supportedValuesOf('timeZone')), moment, (timeZone, now) => {
    const time = lastDailyPushTime(timeZone, now);
    expect(time.toLocaleTimeString('en-GB', { timeZone })).toBe('09:00:00');
    expect(+now - +time).toBeGreaterThanOrEqual(0);
    expect(+now - +time).toBeLessThan(26 * HOUR);
    expect(nextZoneMark(new Date(+time - 1))).toEqual(time);
  });
  fc.assert(property, { seed: 25, numRuns: 300 });
});

test('retries back off, honour Retry-After, and end after about a day', () => {
  const start = new Date(0);
  const waits = Array.from({ length: 29 }, (_, made) => Number(retryAt(start, made + 1)));
  expect(waits[0]).toBeGreaterThanOrEqual(10 * SECOND);
  expect(waits.slice(0, 10)).toEqual(waits.slice(0, 10).sort((a, b) => a - b));
  expect(Math.max(...waits)).toBeLessThanOrEqual(1.25 * HOUR);
  expect(waits.reduce((sum, wait) => sum + wait)).toBeGreaterThan(20 * HOUR);
  expect(retryAt(start, 30)).toBeNull();
  expect(retryAt(start, 1, 120)).toEqual(new Date(120 * SECOND));
});
