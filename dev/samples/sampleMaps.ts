import { createEcomap } from '../../src/domain/createEcomap';
import {
  CENTER_ID,
  type Category,
  type Connection,
  type Direction,
  type Ecomap,
  type Frequency,
  type Strength,
} from '../../src/domain/ecomap';
import { addTextAnnotation } from '../../src/domain/edits/annotationEdits';
import {
  addConnection,
  updateConnection,
} from '../../src/domain/edits/connectionEdits';
import {
  addNode,
  setNodePositions,
  updateNode,
} from '../../src/domain/edits/nodeEdits';

export const SAMPLE_TIME = Date.UTC(2027, 0, 11, 10);

type SampleSystem = [
  id: string,
  category: Category,
  label: string,
  strength: Strength,
  direction: Direction,
  frequency: Frequency,
];

const SYSTEMS: SampleSystem[] = [
  ['grandma', 'family', 'Grandma Inés', 'strong', 'mutual', 'daily'],
  ['father', 'family', 'Children’s father', 'conflicted', 'toward', 'rare'],
  [
    'work',
    'work_school',
    'Night shift at warehouse',
    'stressful',
    'away',
    'daily',
  ],
  ['school', 'work_school', 'Mateo’s school', 'tenuous', 'mutual', 'monthly'],
  ['carmen', 'friends', 'Carmen', 'strong', 'mutual', 'weekly'],
  ['clinic', 'healthcare', 'Asthma clinic', 'strong', 'toward', 'monthly'],
  ['parish', 'religion', 'St Anne’s parish', 'tenuous', 'toward', 'monthly'],
  [
    'housing',
    'government_legal',
    'Housing office',
    'stressful',
    'none',
    'rare',
  ],
  ['football', 'recreation', 'Football club', 'strong', 'toward', 'weekly'],
];

const SYSTEM_CONNECTIONS: Pick<
  Connection,
  'fromId' | 'toId' | 'strength' | 'direction' | 'frequency'
>[] = [
  {
    fromId: 'grandma',
    toId: 'father',
    strength: 'conflicted',
    direction: 'none',
    frequency: 'rare',
  },
  {
    fromId: 'carmen',
    toId: 'parish',
    strength: 'strong',
    direction: 'mutual',
    frequency: 'weekly',
  },
];

const RING_RADIUS = 328;

/** Returns an invented family with nine systems. A connection's id is `${fromId}-${toId}`. */
export function createFamilyMap(time: number = SAMPLE_TIME): Ecomap {
  let map = createEcomap(
    {
      centerType: 'family',
      centerLabel: 'Alvarez family',
      centerMembers: ['Rosa, 41', 'Mateo, 14', 'Lucía, 8'],
    },
    time,
  );
  SYSTEMS.forEach(
    ([id, category, label, strength, direction, frequency], index) => {
      const angle = (2 * Math.PI * index) / SYSTEMS.length;
      const position = {
        x: RING_RADIUS * Math.sin(angle),
        y: -RING_RADIUS * Math.cos(angle),
      };
      map = setNodePositions(
        addNode(map, { id, category, label }),
        new Map([[id, position]]),
      );
      map = addConnection(map, {
        id: `${CENTER_ID}-${id}`,
        fromId: CENTER_ID,
        toId: id,
        strength,
        direction,
        frequency,
      });
    },
  );
  for (const connection of SYSTEM_CONNECTIONS) {
    map = addConnection(map, {
      id: `${connection.fromId}-${connection.toId}`,
      ...connection,
    });
  }
  map = updateConnection(map, 'center-grandma', { label: 'childcare' });
  map = updateConnection(map, 'center-housing', { label: 'rent arrears' });
  map = updateNode(map, 'clinic', {
    notes: 'Lucía’s review is due in March. Two buses each way.',
  });
  return addTextAnnotation(
    map,
    'shift-note',
    'Rosa wants day shifts before September.',
    { x: 226, y: -392 },
  );
}
