// Globals that the app has on a phone and that hermes-engine-cli's older VM
// lacks. Add only what React Native or its Hermes really provides.
import { fromBase64 } from '@exodus/bytes/base64.js';
import { TextEncoder } from '@exodus/bytes/encoding-lite.js';

function decodeBase64(text: string): string {
  return Array.from(fromBase64(text), byte => String.fromCharCode(byte)).join(
    '',
  );
}

const { clearTimeout: clearTimer } = globalThis;

Object.assign(globalThis, {
  // This VM throws on undefined, which React Native ignores.
  clearTimeout: (timer?: number) => timer !== undefined && clearTimer(timer),
  global: globalThis,
  self: globalThis,
  window: globalThis,
  TextEncoder,
  atob: decodeBase64,
  // joi reads this name while it loads, and the app never validates a URL.
  URL: class {},
});
