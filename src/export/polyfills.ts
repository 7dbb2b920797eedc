import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import structuredClone from '@ungap/structured-clone';

// Hermes has neither global. fontkit creates a TextDecoder while it loads, so
// import this module before it.
const globals = globalThis as Record<string, unknown>;
globals.TextDecoder ??= TextDecoder;
globals.structuredClone ??= structuredClone;
