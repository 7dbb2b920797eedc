/** @jest-environment node */
import { graphemeMeasurer } from '../../../../dev/testing/graphemeMeasurer';
import { wrapText } from '../wrapText';

function wrapToColumns(text, columnCount, isBalanced = false) {
  return wrapText(
    text,
    { maxWidth: columnCount, fontSize: 2, fontWeight: 400, isBalanced },
    graphemeMeasurer,
  );
}

test.each([
  ['at spaces', 'one two three', 7, ['one two', 'three']],
  ['after a slash', 'Government/Legal', 12, ['Government/', 'Legal']],
  ['after a hyphen', 'step-father', 8, ['step-', 'father']],
  ['between ideographs', '社区卫生服务', 4, ['社区卫生', '服务']],
  ['before a Thai leading vowel', 'โรงเรียน', 5, ['โรง', 'เรียน']],
  ['inside a word that exceeds the line', 'abcdefg', 3, ['abc', 'def', 'g']],
  ['at hard line breaks', 'a\r\n\nb\vc', 9, ['a', '', 'b', 'c']],
])('breaks %s', (_name, text, columnCount, expectedLines) => {
  expect(wrapToColumns(text, columnCount)).toEqual(expectedLines);
});

test.each([
  ['at a no-break space', 'see Dr\u00A0Li', 6, ['see', 'Dr\u00A0Li']],
  ['between a slash and a digit', 'open 24/7', 8, ['open', '24/7']],
  ['before closing punctuation', '每周一次。', 4, ['每周一', '次。']],
  ['after opening punctuation', '医生（每周', 3, ['医生', '（每周']],
  ['inside an emoji sequence', '👩‍👧🇬🇧👍🏽', 0.5, ['👩‍👧', '🇬🇧', '👍🏽']],
  ['before a combining mark', 'e\u0301e\u0301', 1, ['e\u0301', 'e\u0301']],
])('does not break %s', (_name, text, columnCount, expectedLines) => {
  const lines = wrapToColumns(text, columnCount);
  expect(lines).toEqual(expectedLines);
});

test('balancing evens out the lines without adding one', () => {
  expect(wrapToColumns('aa bb cc dd', 9, true)).toEqual(['aa bb', 'cc dd']);
});

test('empty text is one empty line', () => {
  expect(wrapToColumns('', 5)).toEqual(['']);
});
