/** @jest-environment node */
import { createFamilyMap } from '../../../../dev/samples/sampleMaps';
import { addConnection, updateConnection } from '../connectionEdits';
import { EditError } from '../EditError';

const map = createFamilyMap();

function connectEndpoints(fromId, toId) {
  return addConnection(map, { id: 'new', fromId, toId });
}

test('a new connection is strong, mutual and weekly', () => {
  expect(connectEndpoints('school', 'clinic').connections.at(-1)).toMatchObject(
    { strength: 'strong', direction: 'mutual', frequency: 'weekly' },
  );
});

test('a self-loop is refused', () => {
  expect(() => connectEndpoints('school', 'school')).toThrow(
    new EditError('selfLoop'),
  );
});

test('a second connection of a pair is refused in the reverse order too', () => {
  expect(() => connectEndpoints('school', 'center')).toThrow(
    new EditError('duplicateConnection'),
  );
});

test('an unknown endpoint is refused', () => {
  expect(() => connectEndpoints('school', 'missing')).toThrow(/missing/);
});

test('setting the current strength returns the same map', () => {
  expect(updateConnection(map, 'center-grandma', { strength: 'strong' })).toBe(
    map,
  );
});
