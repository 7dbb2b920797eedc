import { createId } from '../src/domain/createId';
import type { FilePicker, ReceivedFile } from '../src/services/FilePicker';
import type { FakeFileSystem } from './fileSystem.fake';

function selectBrowserFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function storeReceivedFile(
  fileSystem: FakeFileSystem,
  name: string,
  bytes: Uint8Array,
): Promise<ReceivedFile> {
  const path = `${fileSystem.cacheDirectory}/incoming/${createId()}`;
  await fileSystem.writeBytes(path, bytes);
  return { path, name };
}

/** Like Android's picker, it offers files of every type. */
export function createFakeFilePicker(fileSystem: FakeFileSystem): FilePicker {
  return {
    async pickFile() {
      const file = await selectBrowserFile();
      return file
        ? storeReceivedFile(
            fileSystem,
            file.name,
            new Uint8Array(await file.arrayBuffer()),
          )
        : null;
    },
  };
}
