import BootSplash from 'react-native-bootsplash';
import type { DeviceShell } from '../DeviceShell';
import { NativeRegion } from './specs/NativeRegion';

const ALPHA_2_PATTERN = /^[A-Z]{2}$/;

export function createDeviceShell(): DeviceShell {
  return {
    async getRegionCode() {
      const regionCode = await NativeRegion.getRegionCode();
      return ALPHA_2_PATTERN.test(regionCode) ? regionCode : null;
    },
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  };
}
