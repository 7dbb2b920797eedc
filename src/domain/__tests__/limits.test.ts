/** @jest-environment node */
import { createEcomap } from '../createEcomap';
import { createId } from '../createId';
import { LIMITS, TEXT_LIMITS } from '../limits';
import { parseEcomap } from '../parseEcomap';

const COORDINATE = -99999.9;

function createText(limitName) {
  return '😀'.repeat(TEXT_LIMITS[limitName]);
}

function createList(count, createItem) {
  return Array.from({ length: count }, createItem);
}

function createEntity(fields) {
  return { id: createId(), mapId: createId(), ...fields };
}

/** Every count and text at its limit, in characters of four bytes. */
function createLargestMap() {
  const placement = { x: COORDINATE, y: COORDINATE, color: '#000000' };
  const nodes = createList(LIMITS.nodeCount, () =>
    createEntity({
      ...placement,
      category: 'custom',
      customName: createText('customName'),
      label: createText('nodeLabel'),
      notes: createText('notes'),
      pinned: false,
    }),
  );
  const ids = ['center', ...nodes.map(({ id }) => id)];
  const connections = ids.flatMap((fromId, index) =>
    ids.slice(index + 1).map(toId =>
      createEntity({
        fromId,
        toId,
        strength: 'conflicted',
        direction: 'mutual',
        frequency: 'monthly',
        label: createText('connectionLabel'),
      }),
    ),
  );
  const annotation = { ...placement, strokeWidth: 8, anchorNodeId: ids[1] };
  const points = createList(
    LIMITS.inkPointCount / LIMITS.inkStrokeCount,
    () => ({ x: COORDINATE, y: COORDINATE, p: 0.55 }),
  );
  const center = {
    centerType: 'family',
    centerLabel: createText('centerLabel'),
    centerMembers: createList(LIMITS.centerMemberCount, () =>
      createText('centerMember'),
    ),
  };
  const state = { ...center, nodes, connections, annotations: [] };
  return {
    ...createEcomap(center, 0),
    ...state,
    annotations: [
      ...createList(LIMITS.inkStrokeCount, () =>
        createEntity({ ...annotation, kind: 'ink', text: null, points }),
      ),
      ...createList(LIMITS.textAnnotationCount, () =>
        createEntity({
          ...annotation,
          kind: 'text',
          text: createText('annotationText'),
          points: null,
        }),
      ),
    ],
    reviews: createList(LIMITS.reviewCount, () => ({
      id: createId(),
      date: '2027-01-11',
      author: createText('author'),
      state,
    })),
  };
}

test('the largest map that the editor can make is within the map.json limit', () => {
  const json = JSON.stringify(parseEcomap(createLargestMap()));
  expect(Buffer.byteLength(json)).toBeLessThanOrEqual(LIMITS.mapJsonBytes);
});
