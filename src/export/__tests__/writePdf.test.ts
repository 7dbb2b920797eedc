/** @jest-environment node */
import { PDFDocument, PDFName, PDFDict } from '@cantoo/pdf-lib';
import {
  createMultilingualMap,
  createOutlierMap,
  createOversizedMap,
} from '../../../dev/samples/exportMaps';
import { createFamilyMap } from '../../../dev/samples/sampleMaps';
import {
  countPaintedPixels,
  decodeBitmap,
  exportBytes,
  loadGraphics,
  prepareTestFile,
  readRegion,
} from '../../../dev/testing/exportOutputs';
import { readPdf } from '../../../dev/testing/readPdf';
import { listSceneElements } from '../../diagram/buildScene';
import { updateNode } from '../../domain/edits/nodeEdits';
import { encodeFile } from '../encodeFile';
import { A4_PAPER, LETTER_PAPER } from '../page/paper';
import { writePng } from '../writePng';

const MAP = createFamilyMap();
const BITMAP_SCALE = 5;

async function exportPdf(map, options) {
  const { bytes } = await exportBytes({ map }, { format: 'pdf', ...options });
  return readPdf(bytes);
}

/** Allows one pixel of offset, because each renderer snaps glyphs to its own grid. */
function isPaintedNear(rows, x, y) {
  return [-1, 0, 1].some(dy =>
    [-1, 0, 1].some(dx => rows[y + dy]?.[x + dx] < 220),
  );
}

/** Returns the share of the dark pixels of either region that the other leaves light. */
function getMismatchRatio(firstRows, secondRows) {
  const listMatches = (rows, otherRows) =>
    rows.flatMap((row, y) =>
      row.flatMap((value, x) =>
        value < 150 ? [isPaintedNear(otherRows, x, y)] : [],
      ),
    );
  const matches = [
    ...listMatches(firstRows, secondRows),
    ...listMatches(secondRows, firstRows),
  ];
  return matches.filter(isMatch => !isMatch).length / matches.length;
}

/** Returns the regions that PDFium draws differently from Skia, which draws the canvas. */
async function listMismatchedRegions(map, listRegions) {
  // PDFium stretches a page to whole points, which would misalign A4.
  const options = { format: 'pdf', paper: LETTER_PAPER };
  const { page, bytes } = await exportBytes({ map }, options);
  const pdf = await readPdf(bytes, BITMAP_SCALE);
  const scale = pdf.bitmap.width / (page.bounds.right - page.bounds.left);
  const png = await decodeBitmap(
    Buffer.from(writePng(page, await loadGraphics(), scale), 'base64'),
  );
  return listRegions(page)
    .map(({ id, bounds }) => ({
      id,
      ratio: getMismatchRatio(
        readRegion(pdf.bitmap, page.bounds, bounds),
        readRegion(png, page.bounds, bounds),
      ),
    }))
    .filter(({ ratio }) => !(ratio < 0.01));
}

function listLineRegions({ scene }) {
  return [...scene.nodes, ...scene.notes]
    .flatMap(({ shapes }) => shapes)
    .filter(({ kind }) => kind === 'text')
    .map(({ text, x, y, width, fontSize }) => ({
      id: text,
      bounds: {
        left: x - width / 2,
        top: y - fontSize,
        right: x + width / 2,
        bottom: y + fontSize / 4,
      },
    }));
}

test.each([A4_PAPER, LETTER_PAPER])(
  'the document is one landscape page of $name',
  async paper => {
    expect(await exportPdf(MAP, { paper })).toMatchObject({
      pageCount: 1,
      width: expect.closeTo(paper.width),
      height: expect.closeTo(paper.height),
    });
  },
);

test('a map in Latin script has no image', async () => {
  expect((await exportPdf(createOutlierMap())).imageCount).toBe(0);
});

test.each([
  'Grandma',
  'Lucía, 8',
  'rent arrears',
  'Rosa wants day shifts',
  'Away from the centre',
])('the text "%s" is selectable', async text => {
  expect((await exportPdf(MAP)).text).toContain(text);
});

test.each(['Nguyễn', 'Бабушка', 'Γιαγιά', 'a) Tj \\ (b'])(
  'the label "%s" is selectable',
  async label => {
    expect(
      (await exportPdf(updateNode(MAP, 'carmen', { label }))).text,
    ).toContain(label);
  },
);

test('every font is an embedded subset', async () => {
  const { bytes } = await exportBytes({ map: MAP }, { format: 'pdf' });
  const { context } = await PDFDocument.load(new Uint8Array(bytes));
  const fontSizes = context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter(
      object => object instanceof PDFDict && object.has(PDFName.of('FontName')),
    )
    .map(descriptor =>
      descriptor.lookup(PDFName.of('FontFile2')).getContentsSize(),
    );
  expect(fontSizes).toHaveLength(3);
  expect(Math.max(...fontSizes)).toBeLessThan(10_000);
});

test('every element, also outside the ring, looks as it does on the canvas', async () => {
  expect(
    await listMismatchedRegions(createOutlierMap(), page =>
      listSceneElements(page.scene),
    ),
  ).toEqual([]);
});

test('Arabic, Hebrew, Chinese and emoji lines look as they do on the canvas', async () => {
  expect(
    await listMismatchedRegions(createMultilingualMap(), listLineRegions),
  ).toEqual([]);
});

test('only the lines that Inter lacks are images', async () => {
  expect((await exportPdf(createMultilingualMap())).imageCount).toBe(4);
});

test('a note at (10000, 10000) is on the page', async () => {
  const { page, bytes } = await exportBytes(
    { map: createOversizedMap() },
    { format: 'pdf' },
  );
  const { bitmap } = await readPdf(bytes, BITMAP_SCALE);
  const note = page.scene.notes.find(({ id }) => id === 'far-note');
  expect(countPaintedPixels(bitmap, page.bounds, note.bounds)).toBeGreaterThan(
    0,
  );
});

test('progress rises in several steps', async () => {
  const fractions = [];
  const file = await prepareTestFile({ map: MAP }, { format: 'pdf' });
  await encodeFile(file, await loadGraphics(), async fraction =>
    fractions.push(fraction),
  );
  expect(new Set(fractions).size).toBeGreaterThan(5);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
});
