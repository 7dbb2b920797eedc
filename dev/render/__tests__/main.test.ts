/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { setNodePositions } from '../../../src/domain/edits/nodeEdits';
import { createFamilyMap } from '../../samples/sampleMaps';
import { findByAttribute, findByName, parseSvg } from '../../testing/parseSvg';
import { parseArguments } from '../parseArguments';

const MAP = setNodePositions(
  createFamilyMap(),
  new Map([['football', { x: 2000, y: 0 }]]),
);

let directory;

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'kithmap-render-'));
  const archive = zipSync({ 'map.json': strToU8(JSON.stringify(MAP)) });
  writeFileSync(path.join(directory, 'valid.ecomap'), archive);
  writeFileSync(path.join(directory, 'corrupt.ecomap'), 'not a zip');
});

afterAll(() => rmSync(directory, { recursive: true }));

/** Runs the command as if npm had been called in directory. */
function runRender(commandLine) {
  return spawnSync(
    process.execPath,
    [
      '--import',
      'tsx',
      require.resolve('../main.ts'),
      ...commandLine.split(' '),
    ],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: directory } },
  );
}

describe('a refused file before a valid one', () => {
  let result;
  beforeAll(() => {
    result = runRender(
      'corrupt.ecomap valid.ecomap --format pdf --output-directory mixed',
    );
  });

  test('is reported on stderr with exit code 1', () => {
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(
        /^corrupt\.ecomap: This file can't be opened\. .+\n$/,
      ),
    });
  });

  test('leaves only the output of the valid file', () => {
    expect(readdirSync(path.join(directory, 'mixed'))).toEqual(['valid.pdf']);
  });
});

describe('with every option', () => {
  let result;
  let svg;
  beforeAll(() => {
    result = runRender(
      'valid.ecomap --format svg --output-directory options --auto-layout --no-legend --hide-names',
    );
    svg = parseSvg(
      readFileSync(path.join(directory, 'options/valid.svg'), 'utf8'),
    );
  });

  test('the exit code is 0', () => {
    expect(result).toMatchObject({ status: 0, stderr: '' });
  });

  test('--auto-layout puts the systems on the ring', () => {
    const [, ...systems] = findByAttribute(svg, 'data-node-id');
    const radii = systems
      .map(group => findByName(group, 'circle')[0].attributes)
      .map(({ cx, cy }) => Math.round(Math.hypot(cx, cy)));
    expect(radii).toEqual(Array(9).fill(220 + 12 * 9));
  });

  test('--no-legend leaves out the legend', () => {
    expect(findByAttribute(svg, 'data-legend')).toEqual([]);
  });

  test('--hide-names leaves out the names', () => {
    expect(svg.text).not.toContain('Alvarez');
  });
});

test.each([
  ['a.ecomap --format gif --output-directory out', '--format must be'],
  ['a.ecomap --format svg', '--output-directory is required'],
  ['--format svg --output-directory out', 'FILE.ecomap is required'],
  ['a.ecomap --colour', "Unknown option '--colour'"],
])('"%s" is refused', (commandLine, expectedMessage) => {
  expect(() => parseArguments(commandLine.split(' '))).toThrow(expectedMessage);
});
