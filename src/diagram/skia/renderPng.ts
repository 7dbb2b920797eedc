import type { SkCanvas } from '@shopify/react-native-skia';
import { colors } from '../../constants/theme';
import type { MapState } from '../../domain/ecomap';
import { buildScene } from '../buildScene';
import {
  containsPoint,
  expandBounds,
  getBoundsCenter,
  getBoundsSize,
  unionBounds,
} from '../geometry';
import { memoizeByKey } from '../memoizeByKey';
import type { Bounds, Scene, SceneElement } from '../scene';
import { drawElements } from './drawScene';
import type { Graphics } from './graphics';

const THUMBNAIL_WIDTH = 480;
const THUMBNAIL_HEIGHT = 400;
/** In map points. */
const THUMBNAIL_MARGIN = 32;
/** Keeps the centre of an empty map from filling the picture. */
const MAX_THUMBNAIL_SCALE = 0.9;
/** An annotation farther than this from the diagram would shrink it beyond recognition. */
const MAX_ANNOTATION_DISTANCE = 300;
/** Every save renders a thumbnail, so its cost must not grow with the ink. */
const MAX_THUMBNAIL_STROKE_COUNT = 200;

export interface PngOptions {
  bounds: Bounds;
  /** Pixels per point. */
  scale: number;
  /** Transparent if omitted. */
  background?: string;
}

/** Returns, as base64, a PNG of what draw paints inside bounds. */
export function renderPng(
  { skia }: Graphics,
  { bounds, scale, background }: PngOptions,
  draw: (canvas: SkCanvas) => void,
): string {
  const size = getBoundsSize(bounds);
  const width = Math.max(Math.round(size.width * scale), 1);
  const height = Math.max(Math.round(size.height * scale), 1);
  // A CPU surface has no texture size limit, and works while the app is in the background.
  const surface = skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Cannot allocate a surface of ${width} x ${height} pixels`);
  }
  try {
    const canvas = surface.getCanvas();
    if (background) {
      canvas.clear(skia.Color(background));
    }
    canvas.scale(scale, scale);
    canvas.translate(-bounds.left, -bounds.top);
    draw(canvas);
    const image = surface.makeImageSnapshot();
    try {
      return image.encodeToBase64();
    } finally {
      image.dispose();
    }
  } finally {
    surface.dispose();
  }
}

function getElementsBounds(elements: SceneElement[]): Bounds {
  return unionBounds(elements.map(element => element.bounds));
}

// Keeps the latest picture, since a save after a pan or a rename has the same scene.
const renderSceneThumbnail = memoizeByKey(
  (graphics: Graphics, scene: Scene): string => {
    const diagram = [...scene.connections, ...scene.nodes];
    const area = expandBounds(
      getElementsBounds(diagram),
      MAX_ANNOTATION_DISTANCE,
    );
    const annotations = [
      ...scene.ink.slice(-MAX_THUMBNAIL_STROKE_COUNT),
      ...scene.notes,
    ].filter(element => containsPoint(area, getBoundsCenter(element.bounds)));
    const elements = [...diagram, ...annotations];

    const content = expandBounds(getElementsBounds(elements), THUMBNAIL_MARGIN);
    const { width, height } = getBoundsSize(content);
    const { x, y } = getBoundsCenter(content);
    const scale = Math.min(
      THUMBNAIL_WIDTH / width,
      THUMBNAIL_HEIGHT / height,
      MAX_THUMBNAIL_SCALE,
    );
    const halfWidth = THUMBNAIL_WIDTH / scale / 2;
    const halfHeight = THUMBNAIL_HEIGHT / scale / 2;
    const bounds = {
      left: x - halfWidth,
      top: y - halfHeight,
      right: x + halfWidth,
      bottom: y + halfHeight,
    };
    return renderPng(
      graphics,
      { bounds, scale, background: colors.SURFACE },
      canvas => drawElements(canvas, elements, graphics),
    );
  },
);

/** Returns, as base64, a PNG of the diagram and the annotations near it. */
export function renderThumbnail(state: MapState, graphics: Graphics): string {
  return renderSceneThumbnail(graphics, buildScene(state, graphics));
}
