/** @jest-environment node */
import { createFileName } from '../fileName';

test.each([
  ['Client A', 'Client A.pdf'],
  ['Smith 3/4: intake?', 'Smith 3-4- intake.pdf'],
  ['50% #1', '50- -1.pdf'],
  ['..', 'Ecomap.pdf'],
  ['.hidden', 'hidden.pdf'],
  ['../up\\down', 'up-down.pdf'],
  ['two\nlines\u202e', 'two lines.pdf'],
  ['NUL', 'NUL_.pdf'],
  ['Lucía 😀', 'Lucía 😀.pdf'],
])('the title %j gives %j', (title, expectedName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedName);
});

test.each(['家', '😀', '한', '👩‍👩‍👧'])(
  'a long title of %s is cut between characters, within 255 bytes',
  character => {
    const name = createFileName(
      character.repeat(80),
      'ecomap',
      [],
      ' (conflict)',
    );
    expect(name).toMatch(
      new RegExp(`^(${character})+ \\(conflict\\)\\.ecomap$`),
    );
    expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(255);
  },
);

test('a taken name gets the next free number, whatever its case', () => {
  expect(
    createFileName('client a', 'ecomap', [
      'Client A.ecomap',
      'CLIENT A 2.ECOMAP',
    ]),
  ).toBe('client a 3.ecomap');
});

test('a decomposed name counts as taken', () => {
  expect(
    createFileName('Inés', 'ecomap', ['Inés.ecomap'.normalize('NFD')]),
  ).toBe('Inés 2.ecomap');
});
