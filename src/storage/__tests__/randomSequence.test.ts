/** @jest-environment node */
import { createRandom, pickItem } from '../../../dev/samples/randomMaps';
import {
  openFamilyMap,
  LOCATIONS,
} from '../../../dev/testing/storageScenarios';
import { TestDevice } from '../../../dev/testing/TestDevice';
import {
  CATEGORIES,
  CENTER_ID,
  DIRECTIONS,
  STRENGTHS,
} from '../../domain/ecomap';
import {
  addInkStroke,
  addTextAnnotation,
  deleteAnnotations,
} from '../../domain/edits/annotationEdits';
import {
  addConnection,
  deleteConnection,
  updateConnection,
} from '../../domain/edits/connectionEdits';
import { EditError } from '../../domain/edits/EditError';
import { updateCenter, updateDetails } from '../../domain/edits/mapEdits';
import {
  addNode,
  deleteNode,
  moveNode,
  setNodeCategory,
  updateNode,
} from '../../domain/edits/nodeEdits';
import { deleteReview, startReview } from '../../domain/edits/reviewEdits';
import {
  commitEdit,
  createHistory,
  redoEdit,
  undoEdit,
} from '../../domain/history';
import { parseEcomap } from '../../domain/parseEcomap';

const SEEDS = [1, 2, 3];
const STEP_COUNT = 200;
const TEXTS = ['Rosa', 'rosa', 'a/b: c?', '家族', '😀 "quoted"\\', '..'];

function applyRandomEdit(map, id, random) {
  const pickId = (entities = []) => pickItem(random, entities)?.id;
  const pickEndpoint = () => pickId([{ id: CENTER_ID }, ...map.nodes]);
  const createPoint = () => ({
    x: random() * 3000 - 1000,
    y: random() * 3000 - 1000,
  });
  const createPlacement = () => ({
    ...createPoint(),
    anchorNodeId: pickId(map.nodes),
  });
  const edits = [
    () =>
      addNode(map, {
        id,
        category: 'custom',
        customName: pickItem(random, TEXTS),
      }),
    () => addNode(map, { id, category: 'friends' }),
    () =>
      updateNode(map, pickId(map.nodes), { notes: pickItem(random, TEXTS) }),
    () => setNodeCategory(map, pickId(map.nodes), pickItem(random, CATEGORIES)),
    () => moveNode(map, pickId(map.nodes), createPoint()),
    () => deleteNode(map, pickId(map.nodes)),
    () => ({ ...map, nodes: [...map.nodes].reverse() }),
    () =>
      addConnection(map, { id, fromId: pickEndpoint(), toId: pickEndpoint() }),
    () =>
      updateConnection(map, pickId(map.connections), {
        strength: pickItem(random, STRENGTHS),
        direction: pickItem(random, DIRECTIONS),
      }),
    () => deleteConnection(map, pickId(map.connections)),
    () =>
      addTextAnnotation(map, id, pickItem(random, TEXTS), createPlacement()),
    () =>
      addInkStroke(map, {
        id,
        points: [createPoint(), createPoint()].map(point => ({
          ...point,
          p: 0.4,
        })),
        strokeWidth: 3,
        color: '#112233',
        anchorNodeId: pickId(map.nodes),
      }),
    () =>
      deleteAnnotations(map, [
        pickId(map.annotations),
        pickId(map.annotations),
      ]),
    () =>
      updateDetails(map, {
        title: pickItem(random, TEXTS),
        author: pickItem(random, [undefined, 'J. Okafor']),
      }),
    () =>
      updateCenter(map, { centerType: pickItem(random, ['person', 'family']) }),
    () => startReview(map, id, '2027-06-01'),
    () => deleteReview(map, pickId(map.reviews)),
  ];
  try {
    return pickItem(random, edits)();
  } catch (error) {
    if (error instanceof EditError) {
      return map;
    }
    throw error;
  }
}

function getContent(map) {
  return { ...map, updatedAt: undefined };
}

beforeEach(() => jest.useFakeTimers());

describe.each(LOCATIONS)('with %s storage', location => {
  test.each(SEEDS)(
    'random edits, undo, redo, saves and kills lose nothing (seed %i)',
    async seed => {
      const random = createRandom(seed);
      let { device, session, map } = await openFamilyMap(location);
      let history = createHistory(map);

      function applyHistory(nextHistory) {
        history = nextHistory;
        session.recordEdit(history.present);
      }

      async function reopenMap() {
        session = await device.library.openMap(device.listEntries()[0].key);
        expect(getContent(session.initialMap)).toEqual(
          getContent(history.present),
        );
        history = createHistory(session.initialMap);
      }

      async function relaunchFrom(state) {
        jest.clearAllTimers();
        device = await new TestDevice(state).launch();
        await reopenMap();
      }

      const otherActions = [
        () => applyHistory(undoEdit(history)),
        () => applyHistory(undoEdit(undoEdit(history))),
        () => applyHistory(redoEdit(history)),
        () => jest.advanceTimersByTimeAsync(1000),
        () => session.close().then(reopenMap),
        () => relaunchFrom(device.captureState()),
        async () =>
          relaunchFrom(
            pickItem(random, await device.captureCrashStates(session.flush)),
          ),
      ];

      for (let step = 0; step < STEP_COUNT; step += 1) {
        if (random() < 0.6) {
          applyHistory(
            commitEdit(
              history,
              applyRandomEdit(history.present, `id-${step}`, random),
            ),
          );
        } else {
          await pickItem(random, otherActions)();
        }
        await jest.advanceTimersByTimeAsync(100);

        expect(parseEcomap(history.present)).toEqual(history.present);
        expect(device.listEntries()).toMatchObject([
          { status: 'ready', isConflictCopy: false, location },
        ]);
        expect(device.notices).toEqual([]);
        const storedMaps = device.readStoredMaps();
        expect(storedMaps).toHaveLength(1);
        if (session.saveStatus.getValue() === 'saved') {
          expect(getContent(storedMaps[0])).toEqual(
            getContent(history.present),
          );
        }
      }
    },
  );
});
