import {
  GestureDriver,
  IDENTITY_VIEWPORT,
} from '../../../../../dev/testing/GestureDriver';
import { LIMITS } from '../../../../domain/limits';

const LONG_PRESS = { type: 'longPress' } as const;
const TOOLS = ['select', 'text', 'pen', 'eraser'] as const;

describe('one finger', () => {
  test('taps where it landed, despite a small movement', () => {
    const driver = new GestureDriver()
      .pressFinger(100, 100)
      .moveFinger(105, 100)
      .liftPointer();
    expect(driver.listResults()).toEqual([
      { type: 'tap', position: { x: 100, y: 100 }, zoom: 1 },
    ]);
  });

  test.each([
    ['the empty canvas', 800, 600],
    ['the centre', 100, 400],
  ])('pans from %s', (_name, x, y) => {
    const driver = new GestureDriver()
      .pressFinger(x, y)
      .moveFinger(x + 30, y - 20)
      .liftPointer();
    expect(driver.listEffects('settleViewport')).toMatchObject([
      { viewport: { x: 470, y: 420, zoom: 1 } },
    ]);
  });

  test.each([
    ['work', 100, 100],
    ['note', 550, 120],
  ])('drags %s, and commits once on release', (id, x, y) => {
    const driver = new GestureDriver()
      .pressFinger(x, y)
      .moveFinger(x + 20, y)
      .moveFinger(x + 40, y + 10)
      .liftPointer();
    expect(driver.listResults()).toMatchObject([
      { type: 'commitDrag', target: { id }, offset: { x: 40, y: 10 } },
    ]);
  });

  test('drags by the map distance when zoomed', () => {
    const driver = new GestureDriver({ viewport: { x: 100, y: 100, zoom: 2 } });
    driver.pressFinger(500, 400).moveFinger(540, 400).liftPointer();
    expect(driver.listResults()).toMatchObject([{ offset: { x: 20, y: 0 } }]);
  });

  test('leaves a dot in the pen tool', () => {
    const driver = new GestureDriver({ tool: 'pen' })
      .pressFinger(100, 100)
      .liftPointer();
    expect(driver.listResults()).toEqual([{ type: 'commitStroke' }]);
  });

  test('erases along its path, and commits once', () => {
    const driver = new GestureDriver({ tool: 'eraser' });
    driver.pressFinger(0, 0).moveFinger(50, 0).moveFinger(90, 0).liftPointer();
    expect(driver.listEffects('erase').at(-1)).toMatchObject({
      sweep: { start: { x: 50 }, end: { x: 90 } },
    });
    expect(driver.listResults()).toEqual([{ type: 'commitErasure' }]);
  });
});

describe('a long-press', () => {
  test.each([
    ['work', 100, 100],
    ['center', 100, 400],
  ])('connects %s to the system under the release', (fromId, x, y) => {
    const driver = new GestureDriver()
      .pressFinger(x, y)
      .sendEvent(LONG_PRESS)
      .moveFinger(300, 100)
      .liftPointer();
    expect(driver.listResults()).toEqual([
      { type: 'commitConnection', fromId, toId: 'school' },
    ]);
  });

  test('is a tap when released in place', () => {
    const driver = new GestureDriver()
      .pressFinger(100, 100)
      .sendEvent(LONG_PRESS)
      .liftPointer();
    expect(driver.listResults()).toMatchObject([{ type: 'tap' }]);
  });

  test.each([
    ['the empty canvas', 800, 600],
    ['a note', 550, 120],
    ['its own system', 100, 100],
  ])('does nothing when released on %s', (_name, x, y) => {
    const driver = new GestureDriver()
      .pressFinger(100, 100)
      .sendEvent(LONG_PRESS);
    driver.moveFinger(300, 100).moveFinger(x, y).liftPointer();
    expect(driver.listResults()).toEqual([]);
  });

  test('does not interrupt a drag', () => {
    const driver = new GestureDriver()
      .pressFinger(100, 100)
      .moveFinger(109, 100)
      .sendEvent(LONG_PRESS);
    expect(driver.state.mode.kind).toBe('dragging');
  });
});

describe('two fingers', () => {
  test.each(TOOLS)(
    'pinch about their middle in the %s tool, and edit nothing',
    tool => {
      const driver = new GestureDriver({ tool })
        .pressFinger(100, 100)
        .pressFinger(200, 100, 1);
      driver
        .moveFinger(50, 100)
        .moveFinger(250, 100, 1)
        .liftPointer()
        .liftPointer(1);
      // The map position (150, 100) is still at the screen position (150, 100).
      expect(driver.context.viewport).toEqual({ x: 325, y: 250, zoom: 2 });
      expect(driver.listResults()).toEqual([]);
    },
  );

  test.each([
    [1000, LIMITS.maxZoom],
    [101, LIMITS.minZoom],
  ])('stop zooming at the limit (second finger at x = %p)', (x, zoom) => {
    const driver = new GestureDriver()
      .pressFinger(100, 600)
      .pressFinger(200, 600, 1)
      .moveFinger(x, 600, 1);
    expect(driver.context.viewport.zoom).toBe(zoom);
  });

  test('stop panning at the coordinate limit', () => {
    const driver = new GestureDriver({
      viewport: { x: LIMITS.coordinate, y: 0, zoom: 1 },
    });
    driver
      .pressFinger(500, 600)
      .pressFinger(600, 600, 1)
      .moveFinger(100, 600)
      .moveFinger(200, 600, 1);
    expect(driver.context.viewport.x).toBe(LIMITS.coordinate);
  });

  test('do not move the view when one lifts', () => {
    const driver = new GestureDriver()
      .pressFinger(100, 600)
      .pressFinger(200, 600, 1)
      .moveFinger(300, 600, 1);
    const { viewport } = driver.context;
    driver.liftPointer(1).moveFinger(100, 600);
    expect(driver.context.viewport).toEqual(viewport);
  });

  test('keep a long stroke when the second lands', () => {
    const driver = new GestureDriver({ tool: 'pen' })
      .pressFinger(100, 600)
      .moveFinger(300, 600);
    driver
      .pressFinger(500, 700, 1)
      .moveFinger(550, 700, 1)
      .liftPointer()
      .liftPointer(1);
    expect(driver.listResults()).toEqual([{ type: 'commitStroke' }]);
    expect(driver.context.viewport).toEqual(IDENTITY_VIEWPORT);
  });

  test('report the first landing and the last lift', () => {
    const driver = new GestureDriver()
      .pressFinger(0, 0)
      .pressFinger(50, 0, 1)
      .liftPointer()
      .liftPointer(1);
    expect(driver.listEffects('setPointerDown')).toMatchObject([
      { isPointerDown: true },
      { isPointerDown: false },
    ]);
  });
});

describe('a stylus', () => {
  test.each([
    ['select', 'commitStroke'],
    ['text', 'commitStroke'],
    ['pen', 'commitStroke'],
    ['eraser', 'commitErasure'],
  ] as const)(
    'stroke over a system in the %s tool ends in %s',
    (tool, type) => {
      const driver = new GestureDriver({ tool })
        .pressStylus(100, 100)
        .moveStylus(140, 100)
        .liftPointer();
      expect(driver.listResults()).toEqual([{ type }]);
    },
  );

  test.each([
    ['select', 'tap'],
    ['pen', 'commitStroke'],
  ] as const)('tap in the %s tool ends in %s', (tool, type) => {
    const driver = new GestureDriver({ tool })
      .pressStylus(100, 100)
      .moveStylus(102, 100)
      .liftPointer();
    expect(driver.listResults()).toMatchObject([{ type }]);
  });
});

test.each(TOOLS)('a read-only map only pans in the %s tool', tool => {
  const driver = new GestureDriver({ tool, isReadOnly: true });
  driver
    .pressStylus(100, 100)
    .sendEvent(LONG_PRESS)
    .moveStylus(300, 100)
    .liftPointer();
  expect(driver.listResults()).toEqual([]);
  expect(driver.context.viewport.x).toBe(300);
});
