/** @jest-environment node */
import { createRandomMap } from '../../../../dev/samples/randomMaps';
import { createFamilyMap } from '../../../../dev/samples/sampleMaps';
import { EditError } from '../EditError';
import { deleteNode } from '../nodeEdits';
import { deleteReview, getMapAtReview, startReview } from '../reviewEdits';

const map = { ...createFamilyMap(), assessmentDate: '2026-10-05' };
const reviewedMap = startReview(map, 'first', '2027-01-11');

test('the copy keeps the date of the state that it holds', () => {
  expect(reviewedMap.reviews[0].date).toBe('2026-10-05');
});

test('a copy without an assessment date has the local date of the last edit', () => {
  const undatedMap = createFamilyMap(new Date(2026, 9, 5, 23, 30).getTime());
  const { reviews } = startReview(undatedMap, 'first', '2027-01-11');
  expect(reviews[0].date).toBe('2026-10-05');
});

test('starting a review gives the map the current date', () => {
  expect(reviewedMap.assessmentDate).toBe('2027-01-11');
});

test('later edits leave the earlier state unchanged', () => {
  const editedMap = deleteNode(reviewedMap, 'carmen');
  expect(getMapAtReview(editedMap, editedMap.reviews[0])).toMatchObject(map);
});

test('an earlier state keeps its own author', () => {
  const reassignedMap = { ...reviewedMap, author: 'J. Okafor' };
  expect(
    getMapAtReview(reassignedMap, reassignedMap.reviews[0]).author,
  ).toBeUndefined();
});

test('an earlier state has only the reviews that precede it', () => {
  const result = startReview(reviewedMap, 'second', '2027-04-01');
  expect(getMapAtReview(result, result.reviews[1]).reviews).toEqual(
    reviewedMap.reviews,
  );
});

test('deleting an unknown review returns the same map', () => {
  expect(deleteReview(reviewedMap, 'missing')).toBe(reviewedMap);
});

test('deleting a review keeps the others', () => {
  const result = deleteReview(
    startReview(reviewedMap, 'second', '2027-04-01'),
    'first',
  );
  expect(result.reviews.map(({ id }) => id)).toEqual(['second']);
});

test('the 11th review is refused', () => {
  const fullMap = { ...map, reviews: Array(10).fill(reviewedMap.reviews[0]) };
  expect(() => startReview(fullMap, 'extra', '2027-01-11')).toThrow(
    new EditError('reviewCount'),
  );
});

test('a review whose ink would pass the file limit is refused', () => {
  const inkedMap = createRandomMap({
    seed: 1,
    nodeCount: 1,
    strokeCount: 130,
    strokePointCount: 1000,
  });
  expect(() => startReview(inkedMap, 'extra', '2027-01-11')).toThrow(
    new EditError('inkPointCount'),
  );
});
