/** @jest-environment node */
import { graphemeMeasurer } from '../../../../dev/testing/graphemeMeasurer';
import { createTextShape } from '../textShapes';

function createShape(text, options = {}) {
  return createTextShape(
    text,
    {
      x: 100,
      y: 50,
      fontSize: 10,
      fontWeight: 400,
      color: '#000000',
      ...options,
    },
    graphemeMeasurer,
  );
}

test.each([
  ['replaces control characters', 'a\u000Bb\u0000c\uFFFFd', 'a b c d'],
  ['drops unpaired surrogates', 'a\uD83Db\uDC00', 'ab'],
  ['collapses spaces', '  a \t b ', 'a b'],
  ['keeps emoji sequences', '👩‍👧', '👩‍👧'],
  ['keeps markup and no-break spaces', 'a\u00A0& <"x">', 'a\u00A0& <"x">'],
])('sanitising %s', (_name, text, expectedText) => {
  expect(createShape(text).text).toBe(expectedText);
});

test.each([
  ['مدرسة (2)', 'rtl'],
  ['(1) שלום', 'rtl'],
  ['👩‍👧 אמא', 'rtl'],
  ['École مدرسة', 'ltr'],
  ['奶奶 مدرسة', 'ltr'],
  ['٣ 12', 'ltr'],
])('the direction of "%s" is %s', (text, expectedDirection) => {
  expect(createShape(text).direction).toBe(expectedDirection);
});

test.each([
  ['left', 110],
  ['center', 100],
  ['right', 90],
])('%s alignment puts the middle of the line at x = %d', (align, expectedX) => {
  expect(createShape('abcd', { align }).x).toBe(expectedX);
});

test('alignment follows a rotated baseline', () => {
  const shape = createShape('abcd', { align: 'left', rotation: 90 });
  expect(shape.x).toBeCloseTo(100);
  expect(shape.y).toBeCloseTo(60);
});
