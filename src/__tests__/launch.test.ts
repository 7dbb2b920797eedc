import '../../dev/testing/nativeModules';

jest.mock('@cantoo/pdf-lib', () => {
  throw new Error('pdf-lib was evaluated');
});
jest.mock('@cantoo/fontkit', () => {
  throw new Error('fontkit was evaluated');
});

// Jest evaluates every import at once, where Metro defers some, so this covers each screen too.
test.each(['../../App', '../services/device/createDeviceServices'])(
  'loading %s evaluates neither pdf-lib nor fontkit',
  modulePath => {
    expect(() => require(modulePath)).not.toThrow();
  },
);
