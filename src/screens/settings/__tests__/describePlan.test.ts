/** @jest-environment node */
import { createAccess } from '../../../../dev/testing/accessFixtures';
import { describePlan } from '../describePlan';

test.each([
  [{ mapCount: 1 }, '1 ecomap · until 18 January 2027'],
  [
    { tier: 'standard', mapCount: 4, expiryDay: 31 },
    '4 of 10 ecomaps · until 11 February 2027',
  ],
  [{ tier: 'unlimited' }, '0 ecomaps · renews through Google Play'],
  [{ day: 8 }, '0 ecomaps · read-only until you choose a plan'],
  [
    { tier: 'unlimited', day: 8, verifiedDay: 0 },
    '0 ecomaps · read-only until you go online to confirm your plan',
  ],
])('describePlan for %j is "%s"', (options, expected) => {
  expect(describePlan(createAccess(options), 'Google Play')).toBe(expected);
});
