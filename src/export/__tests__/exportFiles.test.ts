/** @jest-environment node */
import { FakeFileSystem } from '../../../dev/fileSystem.fake';
import { deleteOldExports, saveExport } from '../exportFiles';

function saveText(fileSystem, content) {
  return saveExport(fileSystem, 'Client A.svg', { content, encoding: 'utf8' });
}

test('a second export of the same name leaves the first readable', async () => {
  const fileSystem = new FakeFileSystem();
  const firstPath = await saveText(fileSystem, 'first');
  await saveText(fileSystem, 'second');
  expect(await fileSystem.readFile(firstPath, 'utf8')).toBe('first');
});

test('deleteOldExports deletes exports and nothing else', async () => {
  const fileSystem = new FakeFileSystem();
  const exportPath = await saveText(fileSystem, 'export');
  const otherPath = `${fileSystem.cacheDirectory}/other`;
  await fileSystem.writeFile(otherPath, 'other', 'utf8');
  await deleteOldExports(fileSystem);
  expect([
    await fileSystem.exists(exportPath),
    await fileSystem.exists(otherPath),
  ]).toEqual([false, true]);
});

test('deleteOldExports resolves when nothing was exported', async () => {
  await expect(deleteOldExports(new FakeFileSystem())).resolves.toBeUndefined();
});
