/** @jest-environment node */
import { createFamilyMap } from '../../../dev/samples/sampleMaps';
import { commitEdit, createHistory, redoEdit, undoEdit } from '../history';

const map = createFamilyMap();

function commitTitle(history, title, mergeKey?) {
  return commitEdit(history, { ...history.present, title }, mergeKey);
}

test('undo restores the previous map', () => {
  expect(undoEdit(commitTitle(createHistory(map), 'A')).present).toBe(map);
});

test('redo restores the undone map', () => {
  const history = commitTitle(createHistory(map), 'A');
  expect(redoEdit(undoEdit(history)).present).toBe(history.present);
});

test('an edit after undo discards the redo steps', () => {
  const history = undoEdit(commitTitle(createHistory(map), 'A'));
  expect(commitTitle(history, 'B').future).toEqual([]);
});

test('an edit that changes nothing adds no step', () => {
  expect(commitEdit(createHistory(map), map).past).toEqual([]);
});

test('consecutive edits with one mergeKey are one step', () => {
  const history = commitTitle(
    commitTitle(createHistory(map), 'A', 'key'),
    'AB',
    'key',
  );
  expect(history.past).toEqual([map]);
});

test('undo ends a merged step', () => {
  const history = undoEdit(commitTitle(createHistory(map), 'A', 'key'));
  expect(commitTitle(history, 'B', 'key').past).toEqual([map]);
});

test('the history keeps the last 100 steps', () => {
  let history = createHistory(map);
  for (let index = 1; index <= 130; index++) {
    history = commitTitle(history, String(index));
  }
  for (let index = 0; index < 130; index++) {
    history = undoEdit(history);
  }
  expect(history.present.title).toBe('30');
});
