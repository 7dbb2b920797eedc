// Globals that the app has on a phone and that hermes-engine-cli's older VM
// lacks. Add only what React Native or its Hermes really provides.
import { TextEncoder } from '@exodus/bytes/encoding-lite.js';

Object.assign(globalThis, {
  global: globalThis,
  self: globalThis,
  window: globalThis,
  TextEncoder,
});
