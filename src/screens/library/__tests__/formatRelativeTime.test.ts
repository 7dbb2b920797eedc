/** @jest-environment node */
import { formatRelativeTime } from '../formatRelativeTime';

const CURRENT_TIME = Date.parse('2027-01-11T10:00:00Z');

test.each([
  ['2027-01-11T09:59:30Z', 'Just now'],
  ['2027-01-11T09:00:00Z', 'An hour ago'],
  ['2027-01-09T10:00:00Z', '2 days ago'],
])('%s is formatted as "%s"', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, CURRENT_TIME)).toBe(expected);
});

test('a future timestamp is formatted as "Just now"', () => {
  expect(formatRelativeTime('2027-01-12T10:00:00Z', CURRENT_TIME)).toBe(
    'Just now',
  );
});
