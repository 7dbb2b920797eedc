/** @jest-environment node */
import { createOutlierMap } from '../../../dev/samples/exportMaps';
import { createRandomMap } from '../../../dev/samples/randomMaps';
import { createFamilyMap } from '../../../dev/samples/sampleMaps';
import { exportSvg, prepareTestFile } from '../../../dev/testing/exportOutputs';
import { findByAttribute, listTextLines } from '../../../dev/testing/parseSvg';
import { compareStates } from '../../domain/comparison';
import {
  deleteConnection,
  updateConnection,
} from '../../domain/edits/connectionEdits';
import { getMapAtReview, startReview } from '../../domain/edits/reviewEdits';
import { getRegionPaper } from '../page/paper';

const MAP = createFamilyMap();
const LARGE_MAP = createRandomMap({ seed: 1, nodeCount: 50 });
const FULL_MAP = {
  ...MAP,
  title: 'W'.repeat(80),
  caseReference: 'W'.repeat(40),
  author: 'W'.repeat(60),
};

function keepConnections(...ids) {
  return {
    ...MAP,
    connections: MAP.connections.filter(({ id }) => ids.includes(id)),
  };
}

async function readSection(name, source, options) {
  const [group] = findByAttribute(
    await exportSvg(source, options),
    `data-${name}`,
  );
  return group && listTextLines(group);
}

function listSidebarTexts({
  sidebarSections,
  sidebarTransform: { x, y, scale },
}) {
  return sidebarSections
    .flatMap(({ shapes }) => shapes)
    .filter(({ kind }) => kind === 'text')
    .map(shape => ({
      left: x + (shape.x - shape.width / 2) * scale,
      right: x + (shape.x + shape.width / 2) * scale,
      baseline: y + shape.y * scale,
      fontSize: shape.fontSize * scale,
    }));
}

describe.each(['svg', 'pdf'])('the %s page', format => {
  test('leaves 40 pt between the map and the edges or the sidebar', async () => {
    const { page } = await prepareTestFile(
      { map: createOutlierMap() },
      { format },
    );
    const { bounds, scene, sidebarTransform } = page;
    const margins = [
      scene.bounds.left - bounds.left,
      scene.bounds.top - bounds.top,
      sidebarTransform.x - scene.bounds.right,
      bounds.bottom - scene.bounds.bottom,
    ];
    expect(Math.min(...margins)).toBeGreaterThanOrEqual(40);
  });

  test('holds the longest title and case details beside a full legend', async () => {
    const { page } = await prepareTestFile({ map: FULL_MAP }, { format });
    for (const { left, right, baseline } of listSidebarTexts(page)) {
      expect(left).toBeGreaterThan(page.sidebarTransform.x);
      expect(right).toBeLessThan(page.bounds.right);
      expect(baseline).toBeLessThan(page.bounds.bottom);
    }
  });

  test('prints the sidebar of 50 systems at 8 pt or more on A4', async () => {
    const { page, paper } = await prepareTestFile(
      { map: LARGE_MAP },
      { format },
    );
    const { left, top, right, bottom } = page.bounds;
    const printScale = Math.min(
      paper.width / (right - left),
      paper.height / (bottom - top),
    );
    const fontSizes = listSidebarTexts(page).map(({ fontSize }) => fontSize);
    expect(Math.min(...fontSizes) * printScale).toBeGreaterThanOrEqual(8);
  });
});

describe('the title block', () => {
  test('gives the title, the assessment date and the case details', async () => {
    const map = {
      ...MAP,
      assessmentDate: '2026-03-09',
      caseReference: 'CF-142',
      author: 'Dana Lee',
    };
    expect(await readSection('title-block', { map })).toEqual([
      'Alvarez family',
      'Ecomap · 9 March 2026',
      'Case reference: CF-142',
      'Author: Dana Lee',
    ]);
  });

  test('gives an earlier state its own date', async () => {
    const current = startReview(
      { ...MAP, assessmentDate: '2026-03-09' },
      'review',
      '2027-01-11',
    );
    const map = getMapAtReview(current, current.reviews[0]);
    expect(await readSection('title-block', { map })).toContain(
      'Ecomap · 9 March 2026',
    );
  });
});

describe('the legend', () => {
  test('lists only the styles in use', async () => {
    expect(
      await readSection('legend', { map: keepConnections('center-parish') }),
    ).toEqual([
      'Strength',
      'Tenuous',
      'Energy flow',
      'Toward the centre',
      'Contact',
      'M',
      'Monthly',
    ]);
  });

  test('does not mention the centre for an arrow between two systems', async () => {
    const map = updateConnection(
      keepConnections('carmen-parish'),
      'carmen-parish',
      { direction: 'toward' },
    );
    expect(await readSection('legend', { map })).toContain('Toward a system');
  });

  test('explains a removed connection that a comparison draws', async () => {
    const earlier = keepConnections('center-parish');
    const map = deleteConnection(earlier, 'center-parish');
    const comparison = compareStates(earlier, map);
    expect(await readSection('legend', { map, comparison })).toContain(
      'Tenuous',
    );
  });

  test('is absent when switched off', async () => {
    expect(
      await readSection('legend', { map: MAP }, { showLegend: false }),
    ).toBeUndefined();
  });

  test('is absent from a map with only its centre', async () => {
    const map = { ...MAP, nodes: [], connections: [], annotations: [] };
    expect(await readSection('legend', { map })).toBeUndefined();
  });
});

describe('a comparison', () => {
  test('gives its date, a key to its marks and its changes', async () => {
    const map = updateConnection(MAP, 'center-housing', {
      strength: 'tenuous',
    });
    const source = {
      map,
      comparison: compareStates(MAP, map),
      comparisonDate: '2026-10-02',
    };
    expect((await readSection('changes', source)).join(' ')).toBe(
      'Changes since 2 October 2026 Changed Housing office: stressful → tenuous',
    );
  });

  test('counts the changes that the page has no room for', async () => {
    const map = { ...LARGE_MAP, connections: [] };
    const comparison = compareStates(LARGE_MAP, map);
    const text = (await readSection('changes', { map, comparison })).join(' ');
    const listedCount = text.match(/connection removed/g).length;
    expect(text).toContain(
      `${comparison.changes.length - listedCount} more changes`,
    );
  });

  test('says so when nothing changed', async () => {
    const source = { map: MAP, comparison: compareStates(MAP, MAP) };
    expect(await readSection('changes', source)).toContain(
      'No changes to show.',
    );
  });
});

test.each([
  ['US', 'Letter'],
  ['MX', 'Letter'],
  ['GB', 'A4'],
  [null, 'A4'],
])('region %s uses %s paper', (regionCode, expectedName) => {
  expect(getRegionPaper(regionCode).name).toBe(expectedName);
});
