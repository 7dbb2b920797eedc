import type { SkPaint, SkPath } from '@shopify/react-native-skia';
import { LIMITS } from '../../domain/limits';
import type { FontFiles } from '../../services/FontLoader';
import { BoundedCache } from '../BoundedCache';
import type { TextMeasurer } from '../text/TextMeasurer';
import type { SkiaApi } from './SkiaApi';
import { Typesetter } from './Typesetter';

export type { SkiaApi };

/** Holds every stroke of the largest map, with its connections and icons. */
const PATH_CACHE_CAPACITY = LIMITS.inkStrokeCount + 1000;
const PAINT_CACHE_CAPACITY = 256;

/** Skia with the app's fonts, and the caches that own its native objects. */
export interface Graphics extends TextMeasurer {
  skia: SkiaApi;
  fontFiles: FontFiles;
  typesetter: Typesetter;
  paths: BoundedCache<SkPath>;
  paints: BoundedCache<SkPaint>;
}

export function createGraphics(skia: SkiaApi, fontFiles: FontFiles): Graphics {
  const typesetter = new Typesetter(skia, fontFiles);
  return {
    skia,
    fontFiles,
    typesetter,
    paths: new BoundedCache(PATH_CACHE_CAPACITY, path => path.dispose()),
    paints: new BoundedCache(PAINT_CACHE_CAPACITY, paint => paint.dispose()),
    measureWidth: (text, fontSize, fontWeight) =>
      typesetter.measureWidth(text, fontSize, fontWeight),
  };
}
