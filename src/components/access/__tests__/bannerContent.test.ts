/** @jest-environment node */
import { createAccess } from '../../../../dev/testing/accessFixtures';
import { getBannerContent } from '../bannerContent';

function createCachedPlanAccess(day) {
  return createAccess({ tier: 'unlimited', verifiedDay: 0, day });
}

test('there is no banner early in the trial', () => {
  expect(getBannerContent(createAccess({ day: 1 }), true)).toBeNull();
});

test('the trial warning names the day and the time of the end', () => {
  expect(getBannerContent(createAccess({ day: 6 }), false).title).toBe(
    'Trial ends Monday 14:30',
  );
});

test('the offline warning shows once a verification has failed', () => {
  expect(getBannerContent(createCachedPlanAccess(6), true).title).toBe(
    'Go online by Monday 14:30',
  );
});

test('there is no offline warning while the store may still answer', () => {
  expect(getBannerContent(createCachedPlanAccess(6), false)).toBeNull();
});

test('a stale plan offers no fix while its verification is running', () => {
  expect(getBannerContent(createCachedPlanAccess(9), false)).toMatchObject({
    title: 'Confirming your plan…',
    action: null,
  });
});
