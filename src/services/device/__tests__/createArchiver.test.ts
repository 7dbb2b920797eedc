import {
  createNativeError,
  nativeModules,
} from '../../../../dev/testing/nativeModules';
import { createArchiver } from '../createArchiver';

const nativeZip = nativeModules.RNZipArchive;
const PATH = '/maps/100% #1? 家族.ecomap';
const archiver = createArchiver();

test("lists an entry's uncompressed size", async () => {
  nativeZip.listContents.mockResolvedValue([
    { path: 'map.json', size: 900, compressedSize: 90, isDirectory: false },
  ]);
  expect(await archiver.listEntries(PATH)).toEqual([
    { path: 'map.json', byteCount: 900, isDirectory: false },
  ]);
});

test.each(['ERR_FILE_NOT_FOUND', 'ERR_CORRUPT_ARCHIVE'])(
  'rejects a file that the library reports as %s',
  async code => {
    nativeZip.listContents.mockRejectedValue(createNativeError(code));
    await expect(archiver.listEntries(PATH)).rejects.toThrow(code);
  },
);

test('extracts only the requested entries', async () => {
  await archiver.extractEntries(PATH, ['map.json'], '/output');
  expect(nativeZip.unzip).toHaveBeenCalledWith(PATH, '/output', 'UTF-8', [
    'map.json',
  ]);
});

test('extracts nothing for an empty list of entries', async () => {
  await archiver.extractEntries(PATH, [], '/output');
  expect(nativeZip.unzip).not.toHaveBeenCalled();
});
