import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Hermes's Intl does not report a region that differs from the language's. */
export interface Spec extends TurboModule {
  /** Can be empty, or a UN M49 area such as 419. */
  getRegionCode(): Promise<string>;
}

export const NativeRegion =
  TurboModuleRegistry.getEnforcing<Spec>('KithmapRegion');
