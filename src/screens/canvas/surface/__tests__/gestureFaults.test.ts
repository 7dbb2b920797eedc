import {
  GestureDriver,
  IDENTITY_VIEWPORT,
} from '../../../../../dev/testing/GestureDriver';

const ONE_STROKE = [{ type: 'commitStroke' }];

describe('a palm', () => {
  test.each([
    ['a system', 100, 100],
    ['the empty canvas', 800, 600],
  ])('on %s that the device cancels leaves only the stroke', (_name, x, y) => {
    const driver = new GestureDriver()
      .pressFinger(x, y)
      .moveFinger(x + 20, y)
      .sendEvent({ type: 'cancel' });
    driver.pressStylus(400, 400).moveStylus(450, 400).liftPointer();
    expect(driver.listResults()).toEqual(ONE_STROKE);
    expect(driver.context.viewport).toEqual(IDENTITY_VIEWPORT);
  });

  test('that stays down leaves only the stroke, at the stylus’s positions', () => {
    const driver = new GestureDriver()
      .pressFinger(800, 600)
      .moveFinger(820, 600);
    // The stylus lands with the gesture's pointer type, which is the palm's.
    driver
      .pressFinger(400, 400, 1)
      .moveFinger(790, 610)
      .moveStylus(450, 400, 1);
    driver
      .moveFinger(830, 600)
      .liftPointer(1)
      .moveFinger(700, 600)
      .liftPointer();

    expect(driver.listResults()).toEqual(ONE_STROKE);
    expect(driver.context.viewport).toEqual(IDENTITY_VIEWPORT);
    expect(driver.listEffects('addInkPoint')).toMatchObject([
      { position: { x: 400, y: 400 } },
      { position: { x: 450, y: 400 } },
    ]);
  });

  test('that hides the stylus’s type until its first move leaves only the stroke', () => {
    const driver = new GestureDriver().pressFinger(100, 100);
    driver.sendEvent({
      type: 'move',
      touches: [{ id: 0, x: 150, y: 100 }],
      pressure: NaN,
    });
    expect(driver.liftPointer().listResults()).toEqual(ONE_STROKE);
  });

  test('that rests between strokes lets the stylus draw again', () => {
    const driver = new GestureDriver().pressFinger(800, 600);
    driver.pressFinger(400, 400, 1).moveStylus(450, 400, 1).liftPointer(1);
    driver.pressFinger(400, 450, 1).moveStylus(450, 450, 1).liftPointer(1);
    expect(driver.listResults()).toEqual([...ONE_STROKE, ...ONE_STROKE]);
  });

  test('that lands during a stroke is ignored', () => {
    const driver = new GestureDriver()
      .pressStylus(400, 400)
      .pressFinger(100, 100, 1);
    driver
      .moveFinger(150, 100, 1)
      .moveStylus(450, 400)
      .liftPointer()
      .liftPointer(1);
    expect(driver.listResults()).toEqual(ONE_STROKE);
    expect(driver.listEffects('addInkPoint')).toHaveLength(2);
  });
});

describe.each(['cancel', 'resize'] as const)('%s', type => {
  test.each(['select', 'pen', 'eraser'] as const)(
    'discards the edit of the %s tool',
    tool => {
      const driver = new GestureDriver({ tool })
        .pressFinger(100, 100)
        .moveFinger(200, 200);
      driver.sendEvent({ type }).moveFinger(250, 250).liftPointer();
      expect(driver.listEffects('discardPreview')).toHaveLength(1);
      expect(driver.listResults()).toEqual([]);
    },
  );

  test('discards a connection that has a target', () => {
    const driver = new GestureDriver()
      .pressFinger(100, 100)
      .sendEvent({ type: 'longPress' });
    driver.moveFinger(300, 100).sendEvent({ type }).liftPointer();
    expect(driver.listResults()).toEqual([]);
  });

  test('does not let the stylus resume its stroke', () => {
    const driver = new GestureDriver()
      .pressStylus(100, 100)
      .moveStylus(200, 200);
    driver.sendEvent({ type }).moveStylus(250, 250).liftPointer();
    expect(driver.listResults()).toEqual([]);
  });

  test('leaves the next gesture working', () => {
    const driver = new GestureDriver()
      .pressFinger(100, 100)
      .sendEvent({ type })
      .liftPointer();
    expect(
      driver.pressFinger(100, 100).liftPointer().listResults(),
    ).toMatchObject([{ type: 'tap' }]);
  });
});

describe('a trackpad', () => {
  const change = {
    type: 'trackpadChange',
    translation: { x: 0, y: 0 },
    scale: 1,
    focus: { x: 100, y: 100 },
  } as const;

  test('scroll pans, and settles at its end', () => {
    const driver = new GestureDriver().sendEvent({
      ...change,
      translation: { x: 10, y: -30 },
    });
    driver.sendEvent({ type: 'trackpadEnd' });
    expect(driver.listEffects('settleViewport')).toMatchObject([
      { viewport: { x: 490, y: 430, zoom: 1 } },
    ]);
  });

  test('pinch with a NaN focus zooms about the middle of the view', () => {
    const driver = new GestureDriver().sendEvent({
      ...change,
      scale: 2,
      focus: { x: NaN, y: NaN },
    });
    expect(driver.context.viewport).toEqual({ ...IDENTITY_VIEWPORT, zoom: 2 });
  });

  test('change with no finite value leaves the viewport', () => {
    const driver = new GestureDriver().sendEvent({
      ...change,
      scale: NaN,
      translation: { x: NaN, y: Infinity },
    });
    expect(driver.context.viewport).toEqual(IDENTITY_VIEWPORT);
  });

  test('change is ignored while a finger is down', () => {
    const driver = new GestureDriver()
      .pressFinger(0, 0)
      .sendEvent({ ...change, scale: 2 });
    expect(driver.context.viewport).toEqual(IDENTITY_VIEWPORT);
  });
});

test('a touch at a non-finite position is ignored', () => {
  const driver = new GestureDriver()
    .pressFinger(800, 600)
    .moveFinger(810, 600)
    .moveFinger(NaN, 600);
  expect(driver.context.viewport).toEqual({ x: 490, y: 400, zoom: 1 });
});
