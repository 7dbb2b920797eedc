/** @jest-environment node */
import { PDFDocument } from '@cantoo/pdf-lib';
import { createRandomMap } from '../../../dev/samples/randomMaps';
import { createFamilyMap } from '../../../dev/samples/sampleMaps';
import {
  exportBytes,
  exportSvg,
  prepareTestFile,
} from '../../../dev/testing/exportOutputs';
import { findByAttribute, listTextLines } from '../../../dev/testing/parseSvg';
import { readPdf } from '../../../dev/testing/readPdf';
import { compareStates } from '../../domain/comparison';
import { deleteNode } from '../../domain/edits/nodeEdits';
import { startReview } from '../../domain/edits/reviewEdits';
import { anonymizeContent } from '../anonymizeContent';
import { createExportContent } from '../exportContent';
import { prepareSummary } from '../prepareExport';

const MAP = createFamilyMap();
const SECRET_PATTERN = /secret|1987/i;

/** Returns a comparison in which every typed text, id and unknown field holds secret, and every date holds year. */
function createSecretSource(secret = 'secret', year = 1987) {
  const markId = id => (id === 'center' ? id : `${secret}-${id}`);
  const markEntity = entity => ({
    ...entity,
    id: markId(entity.id),
    mapId: secret,
    unknownField: secret,
  });
  const ink = createRandomMap({
    seed: secret.length,
    nodeCount: 0,
    strokeCount: 1,
  });
  const earlier = {
    ...markEntity(MAP),
    title: secret,
    centerLabel: secret,
    centerMembers: [`${secret} A`, `${secret} B`],
    assessmentDate: `${year}-05-06`,
    caseReference: secret,
    author: secret,
    nodes: MAP.nodes.map((node, index) => ({
      ...markEntity(node),
      category: index === 0 ? 'custom' : node.category,
      customName: secret,
      label: secret,
      notes: secret,
    })),
    connections: MAP.connections.map(connection => ({
      ...markEntity(connection),
      fromId: markId(connection.fromId),
      toId: markId(connection.toId),
      label: secret,
    })),
    annotations: [
      { ...markEntity(MAP.annotations[0]), text: secret },
      ...ink.annotations.map(markEntity),
    ],
  };
  const map = {
    ...deleteNode(
      startReview(earlier, secret, `${year}-11-12`),
      markId('father'),
    ),
    centerMembers: [`${secret} B`, `${secret} C`],
  };
  return {
    map,
    comparison: compareStates(earlier, map),
    comparisonDate: earlier.assessmentDate,
  };
}

async function readPdfTexts(hideNames) {
  const { bytes, fileName } = await exportBytes(createSecretSource(), {
    format: 'pdf',
    hideNames,
  });
  const document = await PDFDocument.load(new Uint8Array(bytes));
  return [fileName, document.getTitle(), (await readPdf(bytes)).text];
}

test('without the option, the name, metadata and text of a PDF hold typed text', async () => {
  expect(await readPdfTexts(false)).toEqual(
    Array(3).fill(expect.stringMatching(SECRET_PATTERN)),
  );
});

test('the name, metadata and text of a PDF hold no typed text', async () => {
  expect((await readPdfTexts(true)).join()).not.toMatch(SECRET_PATTERN);
});

test.each(['svg', 'png'])(
  'the bytes of the %s do not depend on typed text, ids, dates or ink',
  async format => {
    const options = { format, hideNames: true };
    const first = await exportBytes(createSecretSource(), options);
    const second = await exportBytes(
      createSecretSource('confidential', 1999),
      options,
    );
    expect(first.bytes.equals(second.bytes)).toBe(true);
  },
);

test('the file has a neutral name', async () => {
  const { fileName } = await prepareTestFile(createSecretSource(), {
    hideNames: true,
  });
  expect(fileName).toBe('Client ecomap.svg');
});

test('a summary holds no typed text, from the last review either', () => {
  const { text } = prepareSummary({ map: createSecretSource().map }, true);
  expect(text).toContain('system removed');
  expect(text).not.toMatch(SECRET_PATTERN);
});

test('the content keeps no unknown field', () => {
  const content = anonymizeContent(createExportContent(createSecretSource()));
  expect(JSON.stringify(content)).not.toMatch(/secret/);
});

test('systems are numbered within their category', async () => {
  const svg = await exportSvg({ map: MAP }, { hideNames: true });
  const labels = findByAttribute(svg, 'data-node-id').map(group =>
    listTextLines(group).join(' '),
  );
  expect(labels).toEqual(
    expect.arrayContaining(['Family 1', 'Family 2', 'Healthcare 1']),
  );
});

test('a system and a member keep their labels across the two states of a comparison', () => {
  const map = {
    ...deleteNode(MAP, 'grandma'),
    centerMembers: MAP.centerMembers.slice(1),
  };
  const { comparison } = anonymizeContent(
    createExportContent({ map, comparison: compareStates(MAP, map) }),
  );
  expect(comparison.changes.map(({ description }) => description)).toEqual([
    'Client family: Member 3 removed',
    'Family 2: system removed',
    'Family 2: connection removed',
    'Family 2 and Family 1: connection removed',
  ]);
});
