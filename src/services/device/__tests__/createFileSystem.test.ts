import { Platform } from 'react-native';
import {
  createNativeError,
  nativeModules,
} from '../../../../dev/testing/nativeModules';
import { createFileSystem } from '../createFileSystem';

const { KithmapLocalFiles: localFiles, ReactNativeFs: nativeFs } =
  nativeModules;
const NAME = '100% #1? 家族.ecomap';
const PATH = '/app/Documents/' + NAME;
const fileSystem = createFileSystem();

beforeEach(() => {
  localFiles.excludeFromBackup.mockResolvedValue(undefined);
});

test.each([
  ['ios', '/app/Documents', '/app/Library/Application Support/Kithmap'],
  ['android', '/app/Documents/maps', '/app/Documents/private'],
])(
  'keeps private files outside the visible directory on %s',
  (platform, mapsDirectory, privateDirectory) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect(createFileSystem()).toMatchObject({
      mapsDirectory,
      privateDirectory,
    });
  },
);

test('excludes a directory from backup', async () => {
  await fileSystem.makeDirectory('/app/Documents');
  expect(nativeFs.mkdir).toHaveBeenCalledWith('/app/Documents', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('excludes a moved file from backup', async () => {
  await fileSystem.moveFile('/a', PATH);
  expect(localFiles.excludeFromBackup).toHaveBeenCalledWith('/a');
});

test('moves a file that refuses the backup exclusion', async () => {
  localFiles.excludeFromBackup.mockRejectedValue(createNativeError('failed'));
  await fileSystem.moveFile('/a', PATH);
  expect(nativeFs.moveFile).toHaveBeenCalledWith('/a', PATH, {});
});

test("reports a file as its listing does, although Android's stat drops milliseconds", async () => {
  const mtime = 1799999999.123;
  nativeFs.readDir.mockResolvedValue([
    { name: NAME, path: PATH, size: 12, type: '0', mtime },
  ]);
  nativeFs.stat.mockResolvedValue({
    size: 12,
    type: '0',
    mtime: Math.floor(mtime),
  });
  localFiles.getModificationTime.mockResolvedValue(mtime);
  const expected = {
    name: NAME,
    isDirectory: false,
    byteCount: 12,
    modifiedAt: 1799999999123,
  };
  expect(await fileSystem.getFileInfo(PATH)).toEqual(expected);
  expect(await fileSystem.listDirectory('/app/Documents')).toEqual([expected]);
});

test('lists an entry whose modification time is zero', async () => {
  nativeFs.readDir.mockResolvedValue([
    { name: 'Inbox', size: 64, type: '1', mtime: 0 },
  ]);
  expect(await fileSystem.listDirectory('/app/Documents')).toMatchObject([
    { isDirectory: true, modifiedAt: 0 },
  ]);
});

test('hands text to the native side without encoding it', async () => {
  await fileSystem.writeFile(PATH, 'Inês 👪', 'utf8');
  expect(localFiles.writeText).toHaveBeenCalledWith(PATH, 'Inês 👪');
});

test('writes base64 content as bytes', async () => {
  await fileSystem.writeFile(PATH, 'AP8=', 'base64');
  expect(nativeFs.writeFile).toHaveBeenCalledWith(PATH, 'AP8=', {});
});

test('does not move a file whose content could not be synchronized', async () => {
  localFiles.syncFile.mockRejectedValue(createNativeError('failed', 'ENOSPC'));
  await expect(fileSystem.moveFile('/a', PATH)).rejects.toThrow('ENOSPC');
  expect(nativeFs.moveFile).not.toHaveBeenCalled();
});

test("passes on iOS's refusal of an existing destination", async () => {
  nativeFs.moveFile.mockRejectedValue(
    createNativeError('NSCocoaErrorDomain:516'),
  );
  await expect(fileSystem.moveFile('/a', PATH)).rejects.toThrow('516');
});
