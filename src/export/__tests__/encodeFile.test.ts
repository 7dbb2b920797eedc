/** @jest-environment node */
import { createFamilyMap } from '../../../dev/samples/sampleMaps';
import { exportBytes } from '../../../dev/testing/exportOutputs';

jest.mock('@cantoo/pdf-lib', () => {
  throw new Error('pdf-lib was evaluated');
});
jest.mock('@cantoo/fontkit', () => {
  throw new Error('fontkit was evaluated');
});

test.each(['svg', 'png'])(
  'exporting %s evaluates neither PDF library',
  async format => {
    const { bytes } = await exportBytes({ map: createFamilyMap() }, { format });
    expect(bytes.length).toBeGreaterThan(0);
  },
);

test('exporting pdf loads them', async () => {
  await expect(
    exportBytes({ map: createFamilyMap() }, { format: 'pdf' }),
  ).rejects.toThrow('was evaluated');
});
