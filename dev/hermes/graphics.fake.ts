import interMedium from '../../src/assets/fonts/Inter-Medium.ttf';
import interRegular from '../../src/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../src/assets/fonts/Inter-SemiBold.ttf';
import {
  createGraphics,
  type Graphics,
  type SkiaApi,
} from '../../src/diagram/skia/graphics';

/** What every faked surface encodes to: one transparent pixel. */
export const FAKE_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=';
const CHARACTER_WIDTH_EM = 0.55;

/** Every member is a function that returns the fake itself, except those that the app reads a value from. */
function createFakeSkia(): SkiaApi {
  let fontSize = 0;
  let textLength = 0;
  const members: Record<string | symbol, unknown> = {
    pushStyle: (style: { fontSize: number }) => (fontSize = style.fontSize),
    addText: (text: string) => (textLength = text.length),
    getLongestLine: () => textLength * fontSize * CHARACTER_WIDTH_EM,
    getLineMetrics: () => [],
    encodeToBase64: () => FAKE_PNG,
  };
  const fake: unknown = new Proxy(() => {}, {
    get: (_target, name) => members[name] ?? fake,
    apply: () => fake,
  });
  return fake as SkiaApi;
}

/** Returns the app's graphics with its real fonts, on a Skia that draws nothing. */
export function createFakeGraphics(): Graphics {
  const inter = { 400: interRegular, 500: interMedium, 600: interSemiBold };
  return createGraphics(createFakeSkia(), {
    // runOnHermes bundles a font as its bytes, where Metro gives an asset id.
    inter: inter as unknown as Graphics['fontFiles']['inter'],
    fallbacks: [],
  });
}
