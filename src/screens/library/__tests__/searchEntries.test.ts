/** @jest-environment node */
import { searchEntries } from '../searchEntries';

function createEntry(title, searchText = '') {
  return { title, searchText };
}

test.each([
  ['ALVAREZ', 'Álvarez family'],
  ['lucía', 'Lucia'],
  ['dang', 'Đặng household'],
  ['lukasz', 'Łukasz'],
  ['isik', 'Işık'],
  ['strasse', 'Straße'],
  ['ΝΙΚΟΣ', 'Νίκος'],
  ['O’Brien', "O'Brien"],
  ['家庭', '王家庭评估'],
  ['3/4: (a', 'Smith 3/4: (a)'],
])('the query %s matches the title %s', (query, title) => {
  const entry = createEntry(title);
  expect(searchEntries([createEntry('Other'), entry], query)).toEqual([entry]);
});

test('every word must match, in the title or the search text', () => {
  const expected = createEntry('Client A', 'Housing office');
  const entries = [
    createEntry('Client B', 'School'),
    expected,
    createEntry('Okafor', 'Housing office'),
  ];
  expect(searchEntries(entries, 'housing  client')).toEqual([expected]);
});

test('a blank query returns the same array', () => {
  const entries = [createEntry('Client A')];
  expect(searchEntries(entries, '  ')).toBe(entries);
});
