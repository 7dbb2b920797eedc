import { Skia } from '@shopify/react-native-skia';
import { createNodeGraphics } from '../../../../../dev/createNodeGraphics';
import { SurfaceDriver } from '../../../../../dev/testing/SurfaceDriver';
import { ANIMATION_DURATION_MS } from '../../../../constants/theme';
import {
  createGraphics,
  type Graphics,
} from '../../../../diagram/skia/graphics';
import { createEcomap } from '../../../../domain/createEcomap';
import { CENTER_ID, type Ecomap } from '../../../../domain/ecomap';
import { addInkStroke } from '../../../../domain/edits/annotationEdits';
import { addConnection } from '../../../../domain/edits/connectionEdits';
import { addNode, moveNode } from '../../../../domain/edits/nodeEdits';
import { CHUNK_SIZE } from '../drawing/stillPicture';

let graphics: Graphics;

beforeAll(async () => {
  graphics = createGraphics(Skia, (await createNodeGraphics()).fontFiles);
  jest.useFakeTimers();
});

function addDot(map: Ecomap, x: number, y: number, anchorNodeId?: string) {
  const points = [{ x, y, p: 0.5 }];
  return addInkStroke(map, {
    id: `dot ${x} ${y}`,
    points,
    strokeWidth: 6,
    color: '#000000',
    anchorNodeId,
  });
}

const emptyMap = createEcomap(
  { centerType: 'person', centerLabel: 'Sam', centerMembers: [] },
  0,
);
/** One system at (400, 0), its line to the centre, and its dot at (480, 0). */
const map = addDot(
  addConnection(
    moveNode(
      addNode(emptyMap, { id: 'work', category: 'work_school', label: 'Work' }),
      'work',
      { x: 400, y: 0 },
    ),
    { id: 'line', fromId: CENTER_ID, toId: 'work' },
  ),
  480,
  0,
  'work',
);
const movedMap = moveNode(map, 'work', { x: 0, y: 400 });

/** Three full chunks of dots and one more, from (0, 500) to the right. */
const inkMap = Array.from({ length: 3 * CHUNK_SIZE + 1 }, (_, x) => x).reduce(
  (result, x) => addDot(result, x, 500),
  emptyMap,
);

describe('a map with much ink', () => {
  test('first shows its diagram alone', () => {
    const driver = new SurfaceDriver(inkMap, graphics);
    expect([driver.isPaintedAt(0, 0), driver.isPaintedAt(0, 500)]).toEqual([
      true,
      false,
    ]);
  });

  test('shows its last stroke a few frames later', () => {
    const driver = new SurfaceDriver(inkMap, graphics);
    jest.advanceTimersByTime(200);
    expect(driver.isPaintedAt(3 * CHUNK_SIZE + 3, 500)).toBe(true);
  });

  test('shows a new stroke at once', () => {
    const driver = new SurfaceDriver(inkMap, graphics);
    expect(driver.renderMap(addDot(inkMap, 0, 600)).isPaintedAt(0, 600)).toBe(
      true,
    );
  });
});

describe('a drag', () => {
  function startDrag() {
    return new SurfaceDriver(map, graphics)
      .pressFinger(400, 0)
      .moveFinger(0, 400);
  }

  test.each([
    ['the system', 400, 0, 0, 400],
    ['its line', 150, 0, 0, 150],
    ['its ink', 480, 0, 80, 400],
  ])('moves %s', (_name, fromX, fromY, toX, toY) => {
    const driver = startDrag();
    expect([
      driver.isPaintedAt(fromX, fromY),
      driver.isPaintedAt(toX, toY),
    ]).toEqual([false, true]);
  });

  test('stays at the release until the next render', () => {
    expect(startDrag().liftPointer().isPaintedAt(0, 400)).toBe(true);
  });

  test('is not replayed as a layout animation', () => {
    const driver = startDrag().liftPointer().renderMap(movedMap);
    expect([driver.isPaintedAt(400, 0), driver.isPaintedAt(0, 400)]).toEqual([
      false,
      true,
    ]);
  });

  test('returns when its edit is refused', () => {
    const driver = startDrag().liftPointer().renderMap(map);
    expect([driver.isPaintedAt(400, 0), driver.isPaintedAt(0, 400)]).toEqual([
      true,
      false,
    ]);
  });

  test('commits nothing if its system was deleted meanwhile', () => {
    const driver = startDrag().renderMap(emptyMap).liftPointer();
    expect(driver.props.onMoveNode).not.toHaveBeenCalled();
  });
});

describe('a stroke', () => {
  function drawStroke() {
    return new SurfaceDriver(map, graphics)
      .pressStylus(500, 500)
      .moveStylus(600, 500)
      .liftPointer();
  }

  test('stays visible until the next render, also when another has begun', () => {
    expect(
      drawStroke()
        .pressStylus(500, 600)
        .moveStylus(600, 600)
        .isPaintedAt(550, 500),
    ).toBe(true);
  });

  test('disappears when its edit is refused', () => {
    expect(drawStroke().renderMap(map).isPaintedAt(550, 500)).toBe(false);
  });

  test('in progress survives the render of the previous one', () => {
    const driver = drawStroke().pressStylus(500, 600).moveStylus(600, 600);
    expect(driver.renderMap(map).isPaintedAt(550, 600)).toBe(true);
  });

  test('has no gap between its pictures', () => {
    const driver = new SurfaceDriver(map, graphics).pressStylus(0, 500);
    const positions = Array.from(
      { length: 70 },
      (_, index) => 20 * (index + 1),
    );
    positions.forEach(x => driver.moveStylus(x, 500));
    expect(positions.filter(x => !driver.isPaintedAt(x - 10, 500))).toEqual([]);
  });

  test('records only the last chunk of ink again', () => {
    const driver = new SurfaceDriver(inkMap, graphics);
    jest.advanceTimersByTime(1000);
    const getPaint = jest.spyOn(graphics.paints, 'getOrCreate');
    driver.renderMap(addDot(inkMap, 0, 600));
    expect(getPaint).toHaveBeenCalledTimes(2);
    getPaint.mockRestore();
  });
});

describe('the eraser', () => {
  function startErasing() {
    return new SurfaceDriver(map, graphics, 'eraser')
      .pressFinger(480, -50)
      .moveFinger(480, 50);
  }

  test('hides a stroke at once', () => {
    expect(startErasing().isPaintedAt(480, 0)).toBe(false);
  });

  test('shows the stroke again when cancelled', () => {
    expect(
      startErasing().sendEvent({ type: 'cancel' }).isPaintedAt(480, 0),
    ).toBe(true);
  });

  test('reports a stroke once, however often it is crossed', () => {
    const driver = startErasing().moveFinger(480, -50).liftPointer();
    expect(jest.mocked(driver.props.onEraseStrokes).mock.calls).toEqual([
      [['dot 480 0']],
    ]);
  });
});

describe('another edit that moves a system', () => {
  test('starts its animation at the previous position', () => {
    const driver = new SurfaceDriver(map, graphics).renderMap(movedMap);
    expect([driver.isPaintedAt(400, 0), driver.isPaintedAt(0, 400)]).toEqual([
      true,
      false,
    ]);
  });

  test('ends with the system in the still picture', () => {
    const driver = new SurfaceDriver(map, graphics).renderMap(movedMap);
    jest.advanceTimersByTime(2 * ANIMATION_DURATION_MS);
    expect(driver.values.layers.get().motion).toBeNull();
    expect(driver.isPaintedAt(0, 400)).toBe(true);
  });

  test('does not animate under Reduce Motion', () => {
    const driver = new SurfaceDriver(map, graphics).renderMap(movedMap, false);
    expect(driver.isPaintedAt(0, 400)).toBe(true);
  });
});
