/** @jest-environment node */
import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { createFamilyMap } from '../../../dev/samples/sampleMaps';
import { LOCAL_PATH } from '../../../dev/testing/storageScenarios';
import {
  describeThumbnail,
  launchDevice,
  unzipFiles,
  zipFiles,
  zipMap,
} from '../../../dev/testing/TestDevice';
import { LIMITS } from '../../domain/limits';
import { MapFileError } from '../../domain/MapFileError';

const map = createFamilyMap();
const json = JSON.stringify(map, null, 2);
const [node] = map.nodes;
const [connection] = map.connections;

function zipChangedMap(changes) {
  return zipMap({ ...map, ...changes });
}

function zipWithDeclaredSize(byteCount) {
  const bytes = Buffer.from(zipMap(map));
  // The uncompressed size is at offset 24 of the central directory's header.
  bytes.writeUInt32LE(byteCount, bytes.lastIndexOf('PK\x01\x02') + 24);
  return new Uint8Array(bytes);
}

function createStroke(pointCount) {
  const points = Array(pointCount).fill({ x: 0, y: 0, p: 1 });
  return { ...map.annotations[0], kind: 'ink', text: null, points };
}

describe('import refuses, and creates nothing for,', () => {
  test.each([
    ['an empty file', () => new Uint8Array(), 'It is damaged'],
    ['a file that is not a zip', () => strToU8(json), 'It is damaged'],
    ['a truncated zip', () => zipMap(map).slice(0, 500), 'It is damaged'],
    ['a damaged entry', () => zipMap(map).fill(255, 38, 200), 'It is damaged'],
    [
      'a missing map.json',
      () => zipFiles({ 'thumb.png': '' }),
      'no ecomap inside',
    ],
    [
      'a map.json outside the archive',
      () => zipFiles({ '../map.json': json }),
      'no ecomap inside',
    ],
    [
      'an absolute entry path',
      () => zipFiles({ '/map.json': json }),
      'no ecomap inside',
    ],
    [
      'an entry path that leaves its directory',
      () => zipFiles({ 'a/../../map.json': json }),
      'no ecomap inside',
    ],
    [
      'a declared size that is too small',
      () => zipWithDeclaredSize(100),
      'damaged',
    ],
    [
      'two maps',
      () => zipFiles({ 'a/map.json': json, 'b/map.json': json }),
      'more than one ecomap',
    ],
    [
      'incomplete JSON',
      () => zipFiles({ 'map.json': json.slice(0, -1) }),
      'inside it is damaged',
    ],
    [
      'JSON that is not an object',
      () => zipFiles({ 'map.json': 'null' }),
      'does not contain an ecomap',
    ],
    [
      'Latin-1 text',
      () =>
        zipSync({ 'map.json': Buffer.from(json.replace(/’/g, "'"), 'latin1') }),
      'UTF-8',
    ],
    [
      'a newer schemaVersion',
      () => zipChangedMap({ schemaVersion: 2 }),
      'newer version of Kithmap',
    ],
    [
      'a missing field',
      () => zipChangedMap({ title: undefined }),
      '“title” is missing',
    ],
    [
      'a long title',
      () => zipChangedMap({ title: 'x'.repeat(81) }),
      'longer than 80',
    ],
    [
      'an unknown strength',
      () =>
        zipChangedMap({ connections: [{ ...connection, strength: 'weak' }] }),
      '“strength” of connection 1 is not valid',
    ],
    [
      'a dangling connection',
      () => zipChangedMap({ nodes: [] }),
      'not on the ecomap',
    ],
    [
      'a day that does not exist',
      () => zipChangedMap({ updatedAt: '2027-02-30T10:00:00Z' }),
      '“updatedAt” is not valid',
    ],
    [
      'a person with members',
      () => zipChangedMap({ centerType: 'person' }),
      'is one person',
    ],
    [
      'a self-loop',
      () => zipChangedMap({ connections: [{ ...connection, toId: 'center' }] }),
      'to itself',
    ],
    [
      'a duplicate connection',
      () =>
        zipChangedMap({
          connections: [
            connection,
            {
              ...connection,
              id: 'other',
              fromId: connection.toId,
              toId: connection.fromId,
            },
          ],
        }),
      'more than once',
    ],
    [
      'a repeated id',
      () => zipChangedMap({ nodes: [node, node] }),
      'used twice',
    ],
    [
      '51 systems',
      () => zipChangedMap({ nodes: Array(51).fill(node) }),
      'more than 50 systems',
    ],
    [
      'a distant coordinate',
      () => zipChangedMap({ nodes: [{ ...node, x: 100_001 }] }),
      'out of range',
    ],
    [
      'too much ink',
      () =>
        zipChangedMap({
          annotations: [createStroke(LIMITS.inkPointCount + 1)],
        }),
      'more drawing',
    ],
    [
      'a large archive',
      () => new Uint8Array(LIMITS.archiveBytes + 1),
      'larger than 10 MB',
    ],
  ])('%s', async (_name, createBytes, cause) => {
    const device = await launchDevice();
    const error = await device
      .importBytes(createBytes())
      .catch(reason => reason);
    expect(error).toBeInstanceOf(MapFileError);
    expect(error.message).toContain(cause);
    expect(device.listFiles('')).toEqual([]);
  });

  test('another extension', async () => {
    const device = await launchDevice();
    await expect(device.importBytes(zipMap(map), 'Map.zip')).rejects.toThrow(
      '.ecomap',
    );
    expect(device.listFiles('')).toEqual([]);
  });

  test('a large map.json, before extracting it', async () => {
    const device = await launchDevice();
    const extractEntries = jest.spyOn(device.archiver, 'extractEntries');
    const bytes = zipFiles({
      'map.json': json.padEnd(LIMITS.mapJsonBytes + 1),
    });
    await expect(device.importBytes(bytes)).rejects.toThrow(
      'larger than 20 MB',
    );
    expect(extractEntries).not.toHaveBeenCalled();
  });
});

describe('import reads the same map from', () => {
  test.each([
    ['a clean file', { 'map.json': json, 'thumb.png': 'old' }],
    ['a file without thumb.png', { 'map.json': json }],
    [
      'a Finder archive',
      {
        'Map/': '',
        'Map/map.json': json,
        'Map/.DS_Store': 'x',
        '__MACOSX/Map/._map.json': 'x',
      },
    ],
    ['a Windows archive', { 'Map\\map.json': json, 'Map\\Thumbs.db': 'x' }],
    ['a byte-order mark', { 'map.json': `\ufeff${json}` }],
    ['CRLF line ends', { 'map.json': json.replace(/\n/g, '\r\n') }],
  ])('%s', async (_name, files) => {
    const device = await launchDevice();
    await device.importBytes(zipFiles(files));
    expect(unzipFiles(device.fileSystem.readBytes(LOCAL_PATH))).toEqual({
      'map.json': expect.any(String),
      'thumb.png': describeThumbnail(map),
    });
    expect(device.readStoredMaps()).toEqual([map]);
  });

  test('an upper-case extension', async () => {
    const device = await launchDevice();
    await device.importBytes(zipMap(map), 'MAP.ECOMAP');
    expect(device.readStoredMaps()).toEqual([map]);
  });
});

test('import accepts a replacement character that is valid UTF-8', async () => {
  const device = await launchDevice();
  await device.importBytes(zipChangedMap({ title: 'Pasted \ufffd' }));
  expect(device.listTitles()).toEqual(['Pasted \ufffd']);
});

test('import extracts no other entry', async () => {
  const device = await launchDevice();
  const extractEntries = jest.spyOn(device.archiver, 'extractEntries');
  await device.importBytes(zipFiles({ 'map.json': json, 'other.txt': 'x' }));
  expect(extractEntries.mock.calls.map(([, paths]) => paths)).toEqual([
    ['map.json'],
  ]);
});

test('importing a file twice gives two maps', async () => {
  const device = await launchDevice();
  await device.importBytes(zipMap(map));
  await device.importBytes(zipMap(map));
  expect(device.readStoredMaps()).toEqual([map, map]);
});

test('import checks the extracted size, whatever the header declares', async () => {
  const device = await launchDevice();
  device.archiver.listEntries = async () => [
    { path: 'map.json', byteCount: 100, isDirectory: false },
  ];
  const bytes = zipFiles({ 'map.json': json.padEnd(LIMITS.mapJsonBytes + 1) });
  await expect(device.importBytes(bytes)).rejects.toThrow('larger than 20 MB');
});

// Every release must open this archive. Never regenerate it.
test('the schemaVersion 1 fixture opens with every field', async () => {
  const device = await launchDevice();
  const bytes = readFileSync(`${__dirname}/fixtures/schema-version-1.ecomap`);
  const session = await device.library.openMap(await device.importBytes(bytes));
  expect(session.initialMap).toEqual(JSON.parse(unzipFiles(bytes)['map.json']));
});
