import { nativeModules } from '../../../../dev/testing/nativeModules';
import { createDeviceShell } from '../createDeviceShell';

test.each([
  ['US', 'US'],
  ['419', null],
  ['', null],
])('reports the native region %p as %p', async (nativeCode, expected) => {
  nativeModules.KithmapRegion.getRegionCode.mockResolvedValue(nativeCode);
  expect(await createDeviceShell().getRegionCode()).toBe(expected);
});
