/** @jest-environment node */
import { strToU8, zipSync } from 'fflate';
import { createFakeArchiver } from '../../../../../dev/archiver.fake';
import { FakeClock } from '../../../../../dev/clock.fake';
import { FakeCloudDrive } from '../../../../../dev/cloudDrive.fake';
import { FakeFileSystem } from '../../../../../dev/fileSystem.fake';
import { createFakeKeyValueStore } from '../../../../../dev/keyValueStore.fake';
import { createFamilyMap } from '../../../../../dev/samples/sampleMaps';
import { createMapLibrary } from '../../../../storage/createMapLibrary';
import { SettingsStore } from '../../../../storage/SettingsStore';
import { openFiles } from '../openFiles';

const VALID_BYTES = zipSync({
  'map.json': strToU8(JSON.stringify(createFamilyMap())),
});
const CORRUPT_BYTES = strToU8('not a zip');

let fileSystem;
let cloudDrive;
let library;

beforeEach(async () => {
  fileSystem = new FakeFileSystem();
  cloudDrive = new FakeCloudDrive(fileSystem);
  library = createMapLibrary({
    services: {
      fileSystem,
      cloudDrive,
      archiver: createFakeArchiver(fileSystem),
      clock: new FakeClock(),
    },
    settingsStore: new SettingsStore(createFakeKeyValueStore()),
    renderThumbnail: () => '',
  });
  await library.refresh();
});

function storeCopy(name, bytes) {
  const path = `${fileSystem.cacheDirectory}/incoming/${name}`;
  fileSystem.writeBytes(path, bytes);
  return { kind: 'copy', path, name };
}

function listEntryKeys() {
  return library.state.getValue().entries.map(entry => entry.key);
}

async function getFailureMessage(file) {
  const { failures } = await openFiles([file], library);
  return failures[0].message;
}

test('a refused file does not stop the import of the next one', async () => {
  const files = [
    storeCopy('Bad.ecomap', CORRUPT_BYTES),
    storeCopy('Good.ecomap', VALID_BYTES),
  ];
  expect(await openFiles(files, library)).toEqual({
    mapKeys: listEntryKeys(),
    importedCount: 1,
    failures: [
      { fileName: 'Bad.ecomap', message: expect.stringContaining('damaged') },
    ],
  });
});

test('a library file added since the last listing is found, not imported', async () => {
  fileSystem.writeBytes(
    `${fileSystem.mapsDirectory}/Lucía.ecomap`,
    VALID_BYTES,
  );
  const name = 'Lucía.ecomap'.normalize('NFD');
  const result = await openFiles([{ kind: 'library', name }], library);
  expect(listEntryKeys()).toHaveLength(1);
  expect(result).toEqual({
    mapKeys: listEntryKeys(),
    importedCount: 0,
    failures: [],
  });
});

test('an unreadable library file fails with its cause', async () => {
  fileSystem.writeBytes(
    `${fileSystem.mapsDirectory}/Bad.ecomap`,
    CORRUPT_BYTES,
  );
  expect(
    await getFailureMessage({ kind: 'library', name: 'Bad.ecomap' }),
  ).toContain('damaged');
});

test('a library file that is not downloaded fails as downloading', async () => {
  await library.switchStorage('cloud');
  cloudDrive.receiveDocument('Remote.ecomap', VALID_BYTES);
  cloudDrive.setDownloaded('Remote.ecomap', false);
  expect(
    await getFailureMessage({ kind: 'library', name: 'Remote.ecomap' }),
  ).toContain('still downloading');
});

test.each([
  ['library', 'not among your ecomaps'],
  ['tooLarge', 'larger than 10 MB'],
  ['unreadable', "couldn't read it"],
])('a missing file of kind %s fails with "%s"', async (kind, expected) => {
  expect(await getFailureMessage({ kind, name: 'A.ecomap' })).toContain(
    expected,
  );
});

test('a full disk is not reported as a damaged file', async () => {
  const file = storeCopy('Good.ecomap', VALID_BYTES);
  fileSystem.isDiskFull = true;
  expect(await getFailureMessage(file)).toContain('Free up space');
});
