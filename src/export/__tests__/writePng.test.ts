/** @jest-environment node */
import {
  createOutlierMap,
  createOversizedMap,
} from '../../../dev/samples/exportMaps';
import { createRandomMap } from '../../../dev/samples/randomMaps';
import { createFamilyMap } from '../../../dev/samples/sampleMaps';
import {
  countPaintedPixels,
  decodeBitmap,
  exportBytes,
  exportSvg,
  prepareTestFile,
} from '../../../dev/testing/exportOutputs';
import { listSceneElements } from '../../diagram/buildScene';
import { getPngScale, MAX_PNG_PIXEL_COUNT } from '../writePng';

async function exportPng(map) {
  const { page, bytes } = await exportBytes({ map }, { format: 'png' });
  return { page, bitmap: await decodeBitmap(bytes) };
}

function listBlankElementIds({ page, bitmap }) {
  return listSceneElements(page.scene)
    .filter(
      ({ bounds }) => countPaintedPixels(bitmap, page.bounds, bounds) === 0,
    )
    .map(({ id }) => id);
}

test('the image is twice the size of the SVG', async () => {
  const map = createFamilyMap();
  const { width, height } = (await exportSvg({ map })).attributes;
  const { bitmap } = await exportPng(map);
  expect([bitmap.width, bitmap.height]).toEqual([2 * width, 2 * height]);
});

test('the background is opaque white', async () => {
  const { bitmap } = await exportPng(createFamilyMap());
  expect([...bitmap.data.slice(0, 4)]).toEqual([255, 255, 255, 255]);
});

describe('with a note, ink and a label outside the ring', () => {
  let png;
  beforeAll(async () => {
    png = await exportPng(createOutlierMap());
  });

  test('every element is drawn', () => {
    expect(listBlankElementIds(png)).toEqual([]);
  });

  test('nothing reaches into the margin', () => {
    const { bounds } = png.page;
    const edges = [
      { ...bounds, right: bounds.left + 38 },
      { ...bounds, bottom: bounds.top + 38 },
      { ...bounds, left: bounds.right - 38 },
      { ...bounds, top: bounds.bottom - 38 },
    ];
    expect(
      edges.map(edge => countPaintedPixels(png.bitmap, bounds, edge)),
    ).toEqual([0, 0, 0, 0]);
  });
});

describe('with a note at (10000, 10000)', () => {
  let png;
  beforeAll(async () => {
    png = await exportPng(createOversizedMap());
  });

  test('the image is reduced to the pixel limit', () => {
    const pixelCount = png.bitmap.width * png.bitmap.height;
    expect(pixelCount).toBeLessThanOrEqual(MAX_PNG_PIXEL_COUNT);
    expect(pixelCount).toBeGreaterThan(0.99 * MAX_PNG_PIXEL_COUNT);
  });

  test('every element is drawn', () => {
    expect(listBlankElementIds(png)).toEqual([]);
  });
});

test('a map of 50 systems is not reduced', async () => {
  const map = createRandomMap({ seed: 1, nodeCount: 50 });
  const { page } = await prepareTestFile({ map }, { format: 'png' });
  expect(getPngScale(page.bounds)).toBe(2);
});
