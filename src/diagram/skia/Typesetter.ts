import type {
  SkCanvas,
  SkParagraph,
  SkParagraphBuilder,
} from '@shopify/react-native-skia';
import {
  colors,
  FONT_WEIGHTS,
  fontNames,
  type FontWeight,
} from '../../constants/theme';
import type { FontFiles } from '../../services/FontLoader';
import { BoundedCache } from '../BoundedCache';
import type { TextShape } from '../scene';
import { splitEmojiRuns } from '../text/emojiRuns';
import { sanitizeLine } from '../text/sanitizeText';
import type { TextDirection } from '../text/textDirection';
import type { TextMeasurer } from '../text/TextMeasurer';
import type { SkiaApi } from './SkiaApi';

/** The values of Skia's TextDirection and TextAlign, which this layer cannot import. */
const SKIA_DIRECTIONS = { rtl: 0, ltr: 1 };
const SKIA_ALIGN_LEFT = 0;

/** Text is shaped at this size and scaled, so one measurement serves every size. */
const SHAPING_FONT_SIZE = 64;
/** Wide enough that no line wraps. */
const LAYOUT_WIDTH = 100_000;
const WIDTH_CACHE_CAPACITY = 4096;
const LINE_CACHE_CAPACITY = 1024;

type LineStyle = Pick<TextShape, 'fontWeight' | 'color' | 'direction'>;

interface ShapedLine {
  paragraph: SkParagraph;
  /** The middle of the baseline, in the paragraph's coordinates. */
  anchorX: number;
  anchorY: number;
}

/**
 * Measures and draws single lines with Skia's Paragraph, which shapes them and,
 * on a device, takes the characters that Inter lacks from the system fonts.
 */
export class Typesetter implements TextMeasurer {
  private readonly fallbackFamilies: string[];
  // Builders are reused: each one owns a font cache, and the native one has no dispose().
  private readonly builders: Record<TextDirection, SkParagraphBuilder>;
  private readonly widths = new BoundedCache<number>(WIDTH_CACHE_CAPACITY);
  private readonly lines = new BoundedCache<ShapedLine>(
    LINE_CACHE_CAPACITY,
    line => line.paragraph.dispose(),
  );

  constructor(private readonly skia: SkiaApi, fontFiles: FontFiles) {
    const provider = skia.TypefaceFontProvider.Make();
    const registerFont = (bytes: Uint8Array, family: string): string => {
      const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
        skia.Data.fromBytes(bytes),
      );
      if (!typeface) {
        throw new Error(`Skia cannot read the font file of "${family}"`);
      }
      provider.registerFont(typeface, family);
      return family;
    };
    FONT_WEIGHTS.forEach(weight =>
      registerFont(fontFiles.inter[weight], fontNames[weight]),
    );
    this.fallbackFamilies = fontFiles.fallbacks.map((bytes, index) =>
      registerFont(bytes, `Fallback-${index}`),
    );

    const createBuilder = (direction: TextDirection): SkParagraphBuilder =>
      skia.ParagraphBuilder.Make(
        {
          textDirection: SKIA_DIRECTIONS[direction],
          textAlign: SKIA_ALIGN_LEFT,
        },
        provider,
      );
    this.builders = { ltr: createBuilder('ltr'), rtl: createBuilder('rtl') };
  }

  measureWidth(text: string, fontSize: number, fontWeight: FontWeight): number {
    const shapedWidth = this.widths.getOrCreate(`${fontWeight}${text}`, () => {
      const paragraph = this.createParagraph(sanitizeLine(text), {
        fontWeight,
        color: colors.TEXT,
        direction: 'ltr',
      });
      // The width of an empty paragraph is negative.
      const width = Math.max(paragraph.getLongestLine(), 0);
      paragraph.dispose();
      return width;
    });
    return (shapedWidth * fontSize) / SHAPING_FONT_SIZE;
  }

  drawText(canvas: SkCanvas, shape: TextShape): void {
    const { text, fontWeight, color, direction, rotation } = shape;
    const { paragraph, anchorX, anchorY } = this.lines.getOrCreate(
      `${fontWeight}${color}${direction}${text}`,
      () => this.shapeLine(text, shape),
    );
    const scale = shape.fontSize / SHAPING_FONT_SIZE;
    canvas.save();
    canvas.translate(shape.x, shape.y);
    if (rotation) {
      canvas.rotate(rotation, 0, 0);
    }
    canvas.scale(scale, scale);
    paragraph.paint(canvas, -anchorX, -anchorY);
    canvas.restore();
  }

  private shapeLine(text: string, style: LineStyle): ShapedLine {
    const paragraph = this.createParagraph(text, style);
    // An empty paragraph has no line.
    const [metrics] = paragraph.getLineMetrics();
    return {
      paragraph,
      anchorX: metrics ? metrics.left + metrics.width / 2 : 0,
      anchorY: metrics ? metrics.baseline : 0,
    };
  }

  private createParagraph(text: string, style: LineStyle): SkParagraph {
    const builder = this.builders[style.direction];
    builder.reset();
    for (const run of splitEmojiRuns(text)) {
      builder.pushStyle({
        color: this.skia.Color(style.color),
        // Inter has plain glyphs for some emoji, such as the heart, which Skia would prefer.
        fontFamilies: run.isEmoji
          ? this.fallbackFamilies
          : [fontNames[style.fontWeight], ...this.fallbackFamilies],
        fontSize: SHAPING_FONT_SIZE,
        fontStyle: { weight: style.fontWeight },
      });
      builder.addText(run.text);
      builder.pop();
    }
    const paragraph = builder.build();
    paragraph.layout(LAYOUT_WIDTH);
    return paragraph;
  }
}
