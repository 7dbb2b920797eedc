import '../polyfills';
import { create as parseFont, type Font, type Glyph } from '@cantoo/fontkit';
import type { PDFDocument, PDFFont, PDFName, PDFPage } from '@cantoo/pdf-lib';
import { fontNames, type FontWeight } from '../../constants/theme';
import { getBoundsSize } from '../../diagram/geometry';
import type { TextShape } from '../../diagram/scene';
import { drawShapes } from '../../diagram/skia/drawScene';
import type { Graphics } from '../../diagram/skia/graphics';
import { renderPng } from '../../diagram/skia/renderPng';
import { formatNumber, formatNumbers } from '../formatNumber';
import { formatColor } from './pdfOperators';

type Fontkit = Parameters<PDFDocument['registerFontkit']>[0];

interface EmbeddedFont {
  pdfFont: PDFFont;
  resourceName: PDFName;
  /** The hexadecimal code in the subset of each glyph id used so far. */
  glyphCodes: Map<number, string>;
}

/** A 14 pt label prints at about 360 dpi. Embedding time grows with the square of this. */
const IMAGE_PIXELS_PER_EM = 48;
/** Room around a line's image, in em, for stacked marks and overhanging glyphs. */
const IMAGE_EXTENTS = { side: 0.25, ascent: 1.375, descent: 0.75 };
/** Emoji sequences and bidirectional controls, which only Skia lays out as the canvas does. */
const COMPLEX_LAYOUT_CHARACTER =
  /[\p{Emoji_Presentation}\p{Default_Ignorable_Code_Point}]/u;
const HEX_DIGITS_PER_GLYPH = 4;

/** glyphs is the layout of text. encodeText repeats that slow layout, so it runs only to add new glyphs to the subset. */
function encodeGlyphs(
  { pdfFont, glyphCodes }: EmbeddedFont,
  text: string,
  glyphs: Glyph[],
): string[] {
  if (glyphs.some(({ id }) => !glyphCodes.has(id))) {
    const hexText = pdfFont.encodeText(text).asString();
    glyphs.forEach(({ id }, index) => {
      const start = index * HEX_DIGITS_PER_GLYPH;
      glyphCodes.set(id, hexText.slice(start, start + HEX_DIGITS_PER_GLYPH));
    });
  }
  return glyphs.map(({ id }) => glyphCodes.get(id)!);
}

/** Writes a line as text in a subset of Inter or, if Inter lacks a character, as an image drawn by Skia. */
export class PdfTextWriter {
  private readonly fonts = new Map<FontWeight, Font>();
  private readonly embeddedFonts = new Map<FontWeight, EmbeddedFont>();

  constructor(
    private readonly page: PDFPage,
    private readonly graphics: Graphics,
  ) {}

  /** Returns operators for a coordinate system whose y grows downward. */
  async formatText(shape: TextShape): Promise<string> {
    if (shape.width === 0) {
      return '';
    }
    const angle = ((shape.rotation ?? 0) * Math.PI) / 180;
    const cos = Math.cos(angle);
    const sin = Math.sin(angle);
    // Puts the origin at the middle of the baseline, with y growing upward.
    const matrix = formatNumbers([cos, sin, sin, -cos, shape.x, shape.y]);
    const operators = this.canSetInInter(shape)
      ? await this.formatGlyphs(shape)
      : await this.formatImage(shape);
    return `q ${matrix} cm\n${operators}\nQ`;
  }

  private getFont(weight: FontWeight): Font {
    const font =
      this.fonts.get(weight) ??
      (parseFont(this.graphics.fontFiles.inter[weight]) as Font);
    this.fonts.set(weight, font);
    return font;
  }

  private async embedFont(weight: FontWeight): Promise<EmbeddedFont> {
    const { doc: document, node } = this.page;
    // pdf-lib gets the parsed font, so that its layout tables are decoded only once.
    // The two packages' Font types differ only in whether a table can be null.
    document.registerFontkit({ create: () => this.getFont(weight) } as Fontkit);
    const pdfFont = await document.embedFont(
      this.graphics.fontFiles.inter[weight],
      // A prefix of six capitals and a plus sign marks a subset.
      { subset: true, customName: `KITHMP+${fontNames[weight]}` },
    );
    const resourceName = node.newFontDictionary('Font', pdfFont.ref);
    const embeddedFont = { pdfFont, resourceName, glyphCodes: new Map() };
    this.embeddedFonts.set(weight, embeddedFont);
    return embeddedFont;
  }

  private canSetInInter({ text, direction, fontWeight }: TextShape): boolean {
    const font = this.getFont(fontWeight);
    return (
      direction === 'ltr' &&
      !COMPLEX_LAYOUT_CHARACTER.test(text) &&
      Array.from(text).every(character =>
        font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
      )
    );
  }

  /** pdf-lib's drawText ignores kerning and mark positions, so each glyph is placed here. */
  private async formatGlyphs(shape: TextShape): Promise<string> {
    const { text, fontSize, fontWeight } = shape;
    const embeddedFont =
      this.embeddedFonts.get(fontWeight) ?? (await this.embedFont(fontWeight));
    const font = this.getFont(fontWeight);
    const { glyphs, positions, advanceWidth } = font.layout(text);
    const codes = encodeGlyphs(embeddedFont, text, glyphs);
    const pointsPerUnit = fontSize / font.unitsPerEm;
    // TJ moves the pen left by thousandths of an em.
    const formatShift = (units: number): string =>
      units === 0 ? '' : formatNumber((-1000 * units) / font.unitsPerEm);

    // One TJ holds the whole line: with one for each glyph, PDFium copies and searches letter by letter.
    const arrayItems = (positions ?? []).map(
      ({ xAdvance, xOffset, yOffset }, index) => {
        const shift = xAdvance - glyphs[index].advanceWidth - xOffset;
        const item = `${formatShift(xOffset)}<${codes[index]}>${formatShift(
          shift,
        )} `;
        // A raised mark needs its own TJ, because the text rise cannot change inside one.
        return yOffset === 0
          ? item
          : `] TJ ${formatNumber(
              yOffset * pointsPerUnit,
            )} Ts [${item}] TJ 0 Ts [`;
      },
    );
    return [
      `BT ${embeddedFont.resourceName} ${formatNumber(fontSize)} Tf`,
      `${formatColor(shape.color)} rg`,
      `${formatNumber((-advanceWidth * pointsPerUnit) / 2)} 0 Td`,
      `[${arrayItems.join('')}] TJ`,
      'ET',
    ].join('\n');
  }

  private async formatImage(shape: TextShape): Promise<string> {
    const { fontSize } = shape;
    const pixelSize = fontSize / IMAGE_PIXELS_PER_EM;
    const halfWidth =
      Math.ceil((shape.width / 2 + IMAGE_EXTENTS.side * fontSize) / pixelSize) *
      pixelSize;
    const bounds = {
      left: -halfWidth,
      top: -IMAGE_EXTENTS.ascent * fontSize,
      right: halfWidth,
      bottom: IMAGE_EXTENTS.descent * fontSize,
    };
    const png = renderPng(
      this.graphics,
      { bounds, scale: 1 / pixelSize },
      canvas =>
        drawShapes(
          canvas,
          [{ ...shape, x: 0, y: 0, rotation: 0 }],
          this.graphics,
        ),
    );
    const image = await this.page.doc.embedPng(png);
    // Compresses it now, between progress reports, instead of in one long save().
    await image.embed();
    const resourceName = this.page.node.newXObject('Image', image.ref);
    const { width, height } = getBoundsSize(bounds);
    const matrix = [width, 0, 0, height, bounds.left, -bounds.bottom];
    return `${formatNumbers(matrix)} cm ${resourceName} Do`;
  }
}
