/** @jest-environment node */
import { createFamilyMap } from '../../../dev/samples/sampleMaps';
import { updateDetails } from '../edits/mapEdits';
import { updateNode } from '../edits/nodeEdits';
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

describe('a merged step that ends where it began', () => {
  function commitEdits(...edits) {
    return edits.reduce(
      (history, edit) => commitEdit(history, edit(history.present), 'key'),
      createHistory(map),
    );
  }

  test.each([
    [
      'a label',
      current => updateNode(current, 'carmen', { label: 'Carme' }),
      current => updateNode(current, 'carmen', { label: 'Carmen' }),
    ],
    [
      'an optional field',
      current => updateDetails(current, { author: 'J' }),
      current => updateDetails(current, { author: undefined }),
    ],
    [
      'a title, at a later time',
      current => ({ ...current, title: 'A' }),
      () => ({ ...map, updatedAt: '2027-02-01T00:00:00.000Z' }),
    ],
  ])('is dropped for %s', (_name, edit, revert) => {
    expect(commitEdits(edit, revert)).toEqual(createHistory(map));
  });

  test('does not merge the next edit into the step before it', () => {
    let history = commitTitle(createHistory(map), 'A');
    for (const title of ['AB', 'A', 'AC']) {
      history = commitTitle(history, title, 'key');
    }
    expect(undoEdit(history).present.title).toBe('A');
  });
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
