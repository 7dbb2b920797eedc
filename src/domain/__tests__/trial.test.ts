/** @jest-environment node */
import {
  advanceTrial,
  DAY_MS,
  getTrialRemainingMs,
  startTrial,
} from '../trial';

const START_TIME = Date.UTC(2027, 0, 11);

/** Reads the clock on each of days, counted from the start, and returns the days left at the last. */
function getDaysLeftAfter(days) {
  const times = days.map(day => START_TIME + day * DAY_MS);
  const trial = times.reduce(advanceTrial, startTrial(START_TIME));
  return getTrialRemainingMs(trial, times.at(-1)) / DAY_MS;
}

test.each([
  ['lasts 7 days', [0], 7],
  ['runs while the app is closed', [5], 2],
  ['ends after 7 days', [7], 0],
  ['gains nothing when the clock is set back', [5, -30], 2],
  ['stays ended when the clock is set back', [8, 1], 0],
  ['keeps running on a clock that was set back', [5, -30, -29], 1],
  ['loses nothing when a clock that was set back is corrected', [2, -30, 3], 4],
  ['gains nothing from repeating the same day', [5, 4, 4.5, 4, 4.5, 6], 0],
])('the trial %s', (_, days, expectedDaysLeft) => {
  expect(getDaysLeftAfter(days)).toBe(expectedDaysLeft);
});
