import parsePath from 'svgpath';
import interMedium from '../../src/assets/fonts/Inter-Medium.ttf';
import interRegular from '../../src/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../src/assets/fonts/Inter-SemiBold.ttf';
import { BoundedCache } from '../../src/diagram/BoundedCache';
import {
  createGraphics,
  type Graphics,
  type SkiaApi,
} from '../../src/diagram/skia/graphics';
import { PATH_VERBS } from '../../src/export/pdf/pdfPath';

/** What every faked surface encodes to: one transparent pixel. */
const FAKE_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=';
const CHARACTER_WIDTH_EM = 0.55;

/** Returns as many commands as Skia does. A segment that is not a move or a curve becomes a line. */
function listPathCommands(data: string): number[][] {
  const verbs: Record<string, number> = {
    M: PATH_VERBS.move,
    Q: PATH_VERBS.quad,
    C: PATH_VERBS.cubic,
  };
  const commands: number[][] = [];
  parsePath(data)
    .abs()
    .unshort()
    .iterate(([name, ...values], _index, x, y) => {
      commands.push(
        name in verbs ? [verbs[name], ...values] : [PATH_VERBS.line, x, y],
      );
    });
  return commands;
}

/** Every member is a function that returns the fake itself, except those that the app reads a value from. */
function createFakeSkia(): SkiaApi {
  let fontSize = 0;
  let textLength = 0;
  // Parsing is native on a phone, so a repeated run leaves it out of a measurement.
  const parsedPaths = new BoundedCache<number[][]>(Infinity);
  let pathData = '';
  const members: Record<string | symbol, unknown> = {
    pushStyle: (style: { fontSize: number }) => (fontSize = style.fontSize),
    addText: (text: string) => (textLength = text.length),
    getLongestLine: () => textLength * fontSize * CHARACTER_WIDTH_EM,
    getLineMetrics: () => [],
    MakeFromSVGString: (data: string) => {
      pathData = data;
      return fake;
    },
    toCmds: () =>
      parsedPaths.getOrCreate(pathData, () => listPathCommands(pathData)),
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
  return createGraphics(createFakeSkia(), { inter, fallbacks: [] });
}
