import { bytesToHex } from '@noble/hashes/utils';
import { openDB } from 'idb';
import { FakeFileSystem } from '../fileSystem.fake';

const DATABASE_NAME = 'kithmap-preview';
const STORE_NAME = 'entries';

class BrowserFileSystem extends FakeFileSystem {
  /** Runs off the JavaScript thread, as the native call does, so the page can paint meanwhile. */
  override async hashFile(path: string): Promise<string> {
    const bytes = new Uint8Array(this.readBytes(path));
    return bytesToHex(
      new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
    );
  }
}

/** Returns a fake file system that IndexedDB mirrors, except for its cache directory. */
export async function loadPersistentFileSystem(): Promise<FakeFileSystem> {
  const database = await openDB(DATABASE_NAME, 1, {
    upgrade: newDatabase =>
      newDatabase.createObjectStore(STORE_NAME, { keyPath: 'path' }),
  });
  const fileSystem = new BrowserFileSystem(await database.getAll(STORE_NAME));
  const unstoredPaths = new Set<string>();

  // IndexedDB applies transactions in order, so a reload finds a state that a crash could leave.
  function storeChanges(): void {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    for (const path of unstoredPaths) {
      const entry = fileSystem.findEntry(path);
      if (entry?.path === path) {
        transaction.store.put(entry);
      } else {
        transaction.store.delete(path);
      }
    }
    unstoredPaths.clear();
    transaction.commit();
  }

  fileSystem.onChange = changedPaths => {
    for (const path of changedPaths) {
      if (!path.startsWith(fileSystem.cacheDirectory)) {
        if (unstoredPaths.size === 0) {
          queueMicrotask(storeChanges);
        }
        unstoredPaths.add(path);
      }
    }
  };
  return fileSystem;
}
