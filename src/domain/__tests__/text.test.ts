/** @jest-environment node */
import { limitTextChange, truncateText } from '../text';

test('truncateText counts an emoji as one code point', () => {
  expect(truncateText('😀😀😀', 2)).toBe('😀😀');
});

test('truncateText drops a joined emoji rather than split it', () => {
  expect(truncateText('ab👩‍👧', 4)).toBe('ab');
});

test.each([
  ['a change within the limit', 'abc', 'abcd', 'abcd'],
  ['typing at the end of a full field', 'abcde', 'abcdef', 'abcde'],
  ['typing in the middle of a full field', 'abcde', 'abXcde', 'abcde'],
  ['a vowel sign at the end of a full field', 'abcdक', 'abcdका', 'abcdक'],
  ['a joined emoji that does not fit', 'abc', 'abc👩‍👧', 'abc'],
  ['a long paste in the middle', 'abc', 'aWXYZbc', 'aWXbc'],
  ['a long paste over everything', 'abc', 'STUVWXYZ', 'STUVW'],
])('limitTextChange handles %s', (_name, previousText, nextText, expected) => {
  expect(limitTextChange(previousText, nextText, 5)).toBe(expected);
});
