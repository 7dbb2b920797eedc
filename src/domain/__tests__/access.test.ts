/** @jest-environment node */
import { createAccess } from '../../../dev/testing/accessFixtures';
import { getDenialReason } from '../access';
import { describeTier, formatBillingPeriod } from '../accessDescriptions';

describe('the trial', () => {
  test('allows any number of maps although the store answers none', () => {
    expect(createAccess({ day: 6.9, mapCount: 500 })).toMatchObject({
      tier: 'trial',
      canCreate: true,
      canEdit: true,
      mapLimit: null,
    });
  });

  test('excludes import and premium templates', () => {
    expect(createAccess()).toMatchObject({
      canImport: false,
      canUsePremiumTemplates: false,
    });
  });

  test('leaves the maps read-only when it ends', () => {
    expect(createAccess({ day: 7 })).toMatchObject({
      tier: 'none',
      canCreate: false,
      canEdit: false,
      readOnlyReason: 'trialEnded',
    });
  });

  test.each([
    [4.9, false],
    [5, true],
  ])('on day %d has a near deadline: %s', (day, isNear) => {
    expect(createAccess({ day }).deadline.isNear).toBe(isNear);
  });

  test('gives way to a plan that is bought during it', () => {
    expect(createAccess({ tier: 'standard', day: 1 }).mapLimit).toBe(10);
  });

  test('resumes if that plan is refunded before its end', () => {
    expect(createAccess({ day: 2, hasSubscribed: true }).tier).toBe('trial');
  });
});

describe('Standard', () => {
  test.each([
    [9, true, true],
    [10, false, true],
    [11, false, false],
  ])(
    'with %d maps: canCreate %s, canEdit %s',
    (mapCount, canCreate, canEdit) => {
      expect(createAccess({ tier: 'standard', mapCount })).toMatchObject({
        canCreate,
        canEdit,
      });
    },
  );

  test('reports how many maps are over the limit', () => {
    expect(createAccess({ tier: 'standard', mapCount: 14 })).toMatchObject({
      readOnlyReason: 'overLimit',
      excessMapCount: 4,
    });
  });

  test('counts conflict copies against creating, but not editing', () => {
    expect(
      createAccess({ tier: 'standard', mapCount: 11, conflictCopyCount: 2 }),
    ).toMatchObject({ canCreate: false, canEdit: true });
  });

  test('allows nothing while the library is loading', () => {
    expect(createAccess({ tier: 'standard', mapCount: null })).toMatchObject({
      canCreate: false,
      canEdit: false,
      readOnlyReason: null,
    });
  });

  test('allows editing, but not creating, after a failed listing', () => {
    expect(
      createAccess({ tier: 'standard', mapCount: 3, isComplete: false }),
    ).toMatchObject({ canCreate: false, canEdit: true });
  });
});

describe('a cached plan', () => {
  const plan = { tier: 'unlimited', verifiedDay: 30 };

  test('allows everything on Unlimited', () => {
    expect(createAccess({ ...plan, day: 30, mapCount: 500 })).toMatchObject({
      canCreate: true,
      canEdit: true,
      canImport: true,
      canUsePremiumTemplates: true,
    });
  });

  test('is trusted for 7 days past lastVerifiedAt', () => {
    expect(createAccess({ ...plan, day: 37 }).canEdit).toBe(true);
  });

  test('needs a reconnect after that, even before expiresAt', () => {
    expect(createAccess({ ...plan, day: 37.01, expiryDay: 60 })).toMatchObject({
      canEdit: false,
      canCreate: false,
      canImport: false,
      readOnlyReason: 'reconnectNeeded',
    });
  });

  test('outlives expiresAt, since it may have renewed offline', () => {
    expect(createAccess({ ...plan, day: 34, expiryDay: 31 })).toMatchObject({
      canEdit: true,
      expiresAt: null,
    });
  });

  test('stays active after the store reports it during the grace period', () => {
    expect(createAccess({ ...plan, day: 30, expiryDay: 20 }).canEdit).toBe(
      true,
    );
  });

  test('stays active when it was verified on a clock that ran ahead', () => {
    expect(createAccess({ ...plan, verifiedDay: 900, day: 30 }).canEdit).toBe(
      true,
    );
  });

  test('has lapsed once the store answers none', () => {
    expect(createAccess({ day: 30, hasSubscribed: true }).readOnlyReason).toBe(
      'planLapsed',
    );
  });
});

test.each([
  ['create', {}, null],
  ['edit', { day: 8 }, 'trialEnded'],
  ['create', { tier: 'standard', mapCount: 10 }, 'limitReached'],
  ['create', { tier: 'standard', mapCount: 14 }, 'overLimit'],
  ['create', { tier: 'standard', mapCount: null }, 'countUnknown'],
  ['import', { tier: 'standard' }, 'import'],
  ['premiumTemplate', {}, 'premiumTemplate'],
  ['import', { tier: 'unlimited', day: 8, verifiedDay: 0 }, 'reconnectNeeded'],
])('getDenialReason for %s with %j is %s', (action, options, expected) => {
  expect(getDenialReason(createAccess(options), action)).toBe(expected);
});

test.each([
  [{}, 'Free trial · 7 days left'],
  [{ day: 6.5 }, 'Free trial · 1 day left'],
  [{ day: 7 }, 'Trial ended'],
  [{ day: 7, hasSubscribed: true }, 'Plan ended'],
  [{ tier: 'standard' }, 'Standard'],
])('describeTier for %j is "%s"', (options, expected) => {
  expect(describeTier(createAccess(options))).toBe(expected);
});

test.each([
  ['P1W', 'week'],
  ['P1M', 'month'],
  ['P6M', '6 months'],
  ['P1Y', 'year'],
])('formatBillingPeriod turns %s into "%s"', (billingPeriod, expected) => {
  expect(formatBillingPeriod(billingPeriod)).toBe(expected);
});
