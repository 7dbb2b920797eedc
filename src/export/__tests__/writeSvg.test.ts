/** @jest-environment node */
import {
  createMultilingualMap,
  HEBREW_LINES,
} from '../../../dev/samples/exportMaps';
import { createFamilyMap } from '../../../dev/samples/sampleMaps';
import {
  exportBytes,
  exportSvg,
  loadGraphics,
  prepareTestFile,
} from '../../../dev/testing/exportOutputs';
import {
  findByAttribute,
  findByName,
  listTextLines,
  parseSvg,
} from '../../../dev/testing/parseSvg';
import { buildScene } from '../../diagram/buildScene';
import { addNode, updateNode } from '../../domain/edits/nodeEdits';
import { writeSvg } from '../writeSvg';

const MAP = createFamilyMap();
const MARKUP = '"><script>alert(1)</script>';

function findGroup(svg, attribute, id) {
  return findByAttribute(svg, attribute).find(
    ({ attributes }) => attributes[attribute] === id,
  );
}

test('each node is a group with its outline and the lines that the canvas shows', async () => {
  const svg = await exportSvg({ map: MAP });
  for (const node of buildScene(MAP, await loadGraphics()).nodes) {
    const group = findGroup(svg, 'data-node-id', node.id);
    const { cx, cy, r } = findByName(group, 'circle')[0].attributes;
    expect([cx, cy, r].map(Number)).toEqual(
      [node.x, node.y, node.radius].map(value => expect.closeTo(value)),
    );
    expect(listTextLines(group)).toEqual(
      node.shapes.flatMap(shape => shape.text ?? []),
    );
  }
});

test('each connection is a group with its line and its badge', async () => {
  const svg = await exportSvg({ map: MAP });
  for (const connection of buildScene(MAP, await loadGraphics()).connections) {
    const group = findGroup(svg, 'data-connection-id', connection.id);
    const line = connection.shapes.find(({ kind }) => kind === 'path');
    expect(findByName(group, 'path')[0].attributes.d).toBe(line.data);
    expect(Number(findByName(group, 'circle')[0].attributes.cx)).toBeCloseTo(
      connection.badgePosition.x,
    );
  }
});

test('the document has only vector elements and no external reference', async () => {
  const { bytes } = await exportBytes({ map: createMultilingualMap() });
  const names = parseSvg(bytes.toString()).descendants.map(({ name }) => name);
  expect(new Set(names)).toEqual(
    new Set(['title', 'rect', 'g', 'path', 'circle', 'text']),
  );
  expect(bytes.toString()).not.toMatch(/href|url\(/);
});

test('markup, a no-break space and a control character in a label stay text', async () => {
  const map = updateNode(MAP, 'carmen', { label: 'Mum\u00A0& Dad\u000B<"x">' });
  const group = findGroup(await exportSvg({ map }), 'data-node-id', 'carmen');
  expect(listTextLines(group).join(' ')).toBe('Mum\u00A0& Dad <"x">');
});

test('markup and characters that XML forbids in the title stay text', async () => {
  const svg = await exportSvg({
    map: { ...MAP, title: `${MARKUP}\u000B\uFFFF\uD800👧` },
  });
  expect(findByName(svg, 'title')[0].text).toBe(`${MARKUP}   👧`);
});

test('markup in an id stays an attribute value', async () => {
  const map = addNode(MAP, { id: MARKUP, category: 'friends', label: 'Sam' });
  const group = findGroup(await exportSvg({ map }), 'data-node-id', MARKUP);
  expect(listTextLines(group)).toEqual(['Sam']);
});

test('markup in a colour stays an attribute value', async () => {
  const { page } = await prepareTestFile({ map: MAP });
  const shapes = [{ kind: 'circle', x: 0, y: 0, radius: 1, fill: MARKUP }];
  const svg = parseSvg(
    writeSvg({ ...page, sidebarSections: [{ name: 'legend', shapes }] }),
  );
  expect(findByName(svg, 'circle').at(-1).attributes.fill).toBe(MARKUP);
});

test('both lines of a Hebrew note are right-to-left text in logical order', async () => {
  const svg = await exportSvg({ map: createMultilingualMap() });
  const lines = findByName(
    findGroup(svg, 'data-annotation-id', 'hebrew-note'),
    'text',
  );
  expect(
    lines.map(({ text, attributes }) => [text, attributes.direction]),
  ).toEqual(HEBREW_LINES.map(line => [line, 'rtl']));
});
