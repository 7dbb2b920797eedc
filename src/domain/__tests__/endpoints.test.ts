/** @jest-environment node */
import { getArrowTargetIds } from '../endpoints';

test.each([
  ['center', 'a', 'toward', ['center']],
  ['a', 'center', 'toward', ['center']],
  ['center', 'a', 'away', ['a']],
  ['a', 'center', 'away', ['a']],
  ['a', 'b', 'toward', ['a']],
  ['a', 'b', 'away', ['b']],
  ['a', 'b', 'mutual', ['a', 'b']],
  ['a', 'b', 'none', []],
])(
  'from %s to %s, %s has arrowheads at %j',
  (fromId, toId, direction, expected) => {
    expect(getArrowTargetIds({ fromId, toId, direction })).toEqual(expected);
  },
);
