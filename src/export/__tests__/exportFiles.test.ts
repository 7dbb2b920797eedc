/** @jest-environment node */
import { FakeFileSystem } from '../../../dev/fileSystem.fake';
import { saveExport } from '../exportFiles';

function saveText(fileSystem, content) {
  return saveExport(fileSystem, 'Client A.svg', { content, encoding: 'utf8' });
}

test('a second export of the same name leaves the first readable', async () => {
  const fileSystem = new FakeFileSystem();
  const firstPath = await saveText(fileSystem, 'first');
  await saveText(fileSystem, 'second');
  expect(await fileSystem.readFile(firstPath, 'utf8')).toBe('first');
});
