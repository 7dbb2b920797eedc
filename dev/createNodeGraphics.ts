import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import {
  createGraphics,
  type Graphics,
  type SkiaApi,
} from '../src/diagram/skia/graphics';
import { createFontLoader } from './fonts/fontPaths';

const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Returns the app's graphics on CanvasKit, Skia's WebAssembly build. */
export async function createNodeGraphics(): Promise<Graphics> {
  const fontLoader = createFontLoader(
    // A copy, because CanvasKit reads the whole ArrayBuffer behind a view.
    async fontPath =>
      new Uint8Array(await readFile(path.join(PROJECT_ROOT, fontPath))),
  );
  const [canvasKit, fontFiles] = await Promise.all([
    initializeCanvasKit(),
    fontLoader.loadFonts(),
  ]);
  // The CommonJS build has its own copy of the type declarations.
  const skia = JsiSkApi(canvasKit) as unknown as SkiaApi;
  return createGraphics(skia, fontFiles);
}
