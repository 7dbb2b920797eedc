import { FakeFileSystem } from '../../../../dev/fileSystem.fake';
import {
  createNativeError,
  nativeModules,
} from '../../../../dev/testing/nativeModules';
import { LIMITS } from '../../../domain/limits';
import { MapFileError } from '../../../domain/MapFileError';
import { createFilePicker } from '../createFilePicker';
import { createIncomingFiles } from '../createIncomingFiles';
import { ExternalFileCopier } from '../ExternalFileCopier';

const { KithmapExternalFiles: files, RNDocumentPicker: picker } = nativeModules;
const NAME = '100% #1? 家族.ecomap';
const URI = 'file:///Inbox/' + encodeURIComponent(NAME);

let fileSystem;
let copier;

function setFileSize(byteCount) {
  files.copyFile.mockImplementation(async (_uri, path, maxByteCount) => {
    const isCopied = byteCount <= maxByteCount;
    if (isCopied) {
      await fileSystem.writeFile(path, 'content', 'utf8');
    }
    return isCopied;
  });
}

beforeEach(() => {
  fileSystem = new FakeFileSystem();
  copier = new ExternalFileCopier(fileSystem);
  setFileSize(LIMITS.archiveBytes);
});

describe('ExternalFileCopier', () => {
  test('gives each copy its own path', async () => {
    expect(await copier.copyFile(URI)).not.toBe(await copier.copyFile(URI));
  });

  test("deletes an earlier launch's copies, but not a cold start's", async () => {
    const oldPath = await copier.copyFile(URI);
    const newPath = await new ExternalFileCopier(fileSystem).copyFile(URI);
    expect(await fileSystem.exists(oldPath)).toBe(false);
    expect(await fileSystem.exists(newPath)).toBe(true);
  });
});

describe('consumeFiles', () => {
  const consumeFiles = () => createIncomingFiles(copier).consumeFiles();

  beforeEach(() => {
    files.consumeUris.mockResolvedValue([URI]);
    files.getFileInfo.mockResolvedValue({ name: NAME, isInLibrary: false });
  });

  test('returns a private copy with the original name', async () => {
    const [file] = await consumeFiles();
    expect(file).toMatchObject({ kind: 'copy', name: NAME });
    expect(await fileSystem.readFile(file.path, 'utf8')).toBe('content');
  });

  test("keeps the sender's name out of the path", async () => {
    files.getFileInfo.mockResolvedValue({
      name: '../../a.ecomap',
      isInLibrary: false,
    });
    const [file] = await consumeFiles();
    expect(file.path).toMatch(/^\/cache\/incoming\/[\w-]+\.ecomap$/);
  });

  test('does not copy a file that is in the library', async () => {
    files.getFileInfo.mockResolvedValue({ name: NAME, isInLibrary: true });
    expect(await consumeFiles()).toEqual([{ kind: 'library', name: NAME }]);
    expect(files.copyFile).not.toHaveBeenCalled();
  });

  test('refuses a file one byte over the limit', async () => {
    setFileSize(LIMITS.archiveBytes + 1);
    expect(await consumeFiles()).toEqual([{ kind: 'tooLarge', name: NAME }]);
  });

  test('still copies the other files if one is unreadable', async () => {
    files.consumeUris.mockResolvedValue([URI, URI]);
    files.copyFile.mockRejectedValueOnce(createNativeError('failed'));
    expect(await consumeFiles()).toMatchObject([
      { kind: 'unreadable' },
      { kind: 'copy' },
    ]);
  });

  test('releases the URI of an unreadable file', async () => {
    files.getFileInfo.mockRejectedValue(createNativeError('failed'));
    await consumeFiles();
    expect(files.releaseUri).toHaveBeenCalledWith(URI);
  });
});

describe('pickFile', () => {
  const pickFile = () => createFilePicker(copier).pickFile();

  beforeEach(() => {
    picker.pick.mockResolvedValue([{ uri: URI, name: NAME }]);
  });

  test('returns a private copy with the original name', async () => {
    const file = await pickFile();
    expect(file.name).toBe(NAME);
    expect(await fileSystem.readFile(file.path, 'utf8')).toBe('content');
  });

  test('resolves null if the user cancels', async () => {
    picker.pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
    expect(await pickFile()).toBeNull();
  });

  test("passes on the picker's other errors", async () => {
    picker.pick.mockRejectedValue(createNativeError('ASYNC_OP_IN_PROGRESS'));
    await expect(pickFile()).rejects.toThrow('ASYNC_OP_IN_PROGRESS');
  });

  test('refuses a file one byte over the limit', async () => {
    setFileSize(LIMITS.archiveBytes + 1);
    await expect(pickFile()).rejects.toBeInstanceOf(MapFileError);
  });

  test('releases the security scope after a failed copy', async () => {
    files.copyFile.mockRejectedValue(createNativeError('failed'));
    await expect(pickFile()).rejects.toThrow();
    expect(picker.releaseSecureAccess).toHaveBeenCalledWith([URI]);
  });
});
