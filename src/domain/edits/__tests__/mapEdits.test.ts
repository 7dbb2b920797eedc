/** @jest-environment node */
import { createFamilyMap } from '../../../../dev/samples/sampleMaps';
import { updateCenter, updateDetails } from '../mapEdits';

const map = createFamilyMap();

test('a person has no members', () => {
  expect(updateCenter(map, { centerType: 'person' }).centerMembers).toEqual([]);
});

test('a 13th member is refused', () => {
  expect(() =>
    updateCenter(map, { centerMembers: Array(13).fill('Child') }),
  ).toThrow(/centerMembers/);
});

test('equal members return the same map', () => {
  expect(updateCenter(map, { centerMembers: [...map.centerMembers] })).toBe(
    map,
  );
});

test('a date that does not exist is refused', () => {
  expect(() => updateDetails(map, { assessmentDate: '2027-02-30' })).toThrow(
    /assessmentDate/,
  );
});
