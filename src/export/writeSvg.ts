import escapeHtml from 'escape-html';
import { colors } from '../constants/theme';
import { getBoundsSize } from '../diagram/geometry';
import type {
  PathShape,
  SceneElement,
  Shape,
  ShapeStyle,
  TextShape,
} from '../diagram/scene';
import { formatNumber, formatNumbers } from './formatNumber';
import type { ExportPage } from './page/composePage';

type Attributes = Record<string, string | number | undefined>;
/** The part of a line that stays in position in a viewer that ignores textLength. */
type TextAnchor = 'left' | 'middle';

/** The fallbacks are narrower than Inter, so labels also fit in a viewer that ignores textLength. */
const FONT_FAMILY = "Inter, Helvetica, Arial, 'Liberation Sans', sans-serif";
/** XML 1.0 cannot represent these characters, even as references. */
const NON_XML_CHARACTERS =
  /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeXml(text: string): string {
  return escapeHtml(text.replace(NON_XML_CHARACTERS, ' '));
}

/** content must already be markup. */
function formatElement(
  name: string,
  attributes: Attributes,
  content?: string,
): string {
  let tag = name;
  for (const [key, value] of Object.entries(attributes)) {
    if (typeof value === 'number') {
      tag += ` ${key}="${formatNumber(value)}"`;
    } else if (value !== undefined) {
      // Path data is generated from numbers, and is most of a large file.
      tag += ` ${key}="${key === 'd' ? value : escapeXml(value)}"`;
    }
  }
  return content === undefined ? `<${tag}/>` : `<${tag}>${content}</${name}>`;
}

function formatTransform(
  transform: PathShape['transform'],
): string | undefined {
  return (
    transform &&
    `translate(${formatNumbers([transform.x, transform.y])}) ` +
      `scale(${formatNumber(transform.scale)})`
  );
}

function getStyleAttributes(style: ShapeStyle): Attributes {
  return {
    fill: style.fill ?? 'none',
    stroke: style.stroke,
    'stroke-width': style.strokeWidth,
    'stroke-linecap': style.lineCap,
    'stroke-dasharray': style.dash && formatNumbers(style.dash),
  };
}

function formatText(shape: TextShape, anchor: TextAnchor): string {
  const { x, y, rotation } = shape;
  const isRightToLeft = shape.direction === 'rtl';
  const leftAnchor = isRightToLeft ? 'end' : 'start';
  const attributes = {
    x: anchor === 'left' ? x - shape.width / 2 : x,
    y,
    'text-anchor': anchor === 'left' ? leftAnchor : undefined,
    'font-size': shape.fontSize,
    'font-weight': shape.fontWeight,
    fill: shape.color,
    textLength: shape.width,
    // The default, spacing alone, would break the joins of Arabic.
    lengthAdjust: 'spacingAndGlyphs',
    direction: isRightToLeft ? 'rtl' : undefined,
    transform: rotation
      ? `rotate(${formatNumbers([rotation, x, y])})`
      : undefined,
  };
  return formatElement('text', attributes, escapeXml(shape.text));
}

function formatShape(shape: Shape, anchor: TextAnchor): string {
  switch (shape.kind) {
    case 'path':
      return formatElement('path', {
        d: shape.data,
        transform: formatTransform(shape.transform),
        ...getStyleAttributes(shape),
      });
    case 'circle':
      return formatElement('circle', {
        cx: shape.x,
        cy: shape.y,
        r: shape.radius,
        ...getStyleAttributes(shape),
      });
    case 'text':
      return formatText(shape, anchor);
  }
}

function formatGroup(
  attributes: Attributes,
  shapes: Shape[],
  anchor: TextAnchor,
): string {
  const content = shapes.map(shape => formatShape(shape, anchor)).join('');
  return formatElement('g', attributes, content);
}

function formatLayer(idAttribute: string, elements: SceneElement[]): string[] {
  return elements.map(({ id, shapes }) =>
    formatGroup({ [idAttribute]: id }, shapes, 'middle'),
  );
}

/** Returns a self-contained SVG document. docs/export.md describes its markup. */
export function writeSvg(page: ExportPage): string {
  const { scene, bounds } = page;
  const { width, height } = getBoundsSize(bounds);
  const children = [
    formatElement('title', {}, escapeXml(page.title)),
    formatElement('rect', {
      x: bounds.left,
      y: bounds.top,
      width,
      height,
      fill: colors.SURFACE,
    }),
    ...formatLayer('data-connection-id', scene.connections),
    ...formatLayer('data-node-id', scene.nodes),
    ...formatLayer('data-annotation-id', [...scene.ink, ...scene.notes]),
    ...formatLayer('data-mark-id', scene.marks),
    ...page.sidebarSections.map(({ name, shapes }) =>
      formatGroup(
        {
          [`data-${name}`]: '',
          transform: formatTransform(page.sidebarTransform),
        },
        shapes,
        'left',
      ),
    ),
  ];
  const root = formatElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width,
      height,
      viewBox: formatNumbers([bounds.left, bounds.top, width, height]),
      'font-family': FONT_FAMILY,
      'text-anchor': 'middle',
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
    },
    `\n${children.join('\n')}\n`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>\n${root}\n`;
}
