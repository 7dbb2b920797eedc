import { MapFileError } from '../../domain/MapFileError';
import { listPaths } from '../fileOperations';
import { isSameFile, type StoredFile } from '../files/MapFiles';
import type { MapSession } from '../MapLibrary';
import type { StorageContext } from '../StorageContext';
import { Autosaver } from './Autosaver';
import { findLastSave, openDraft, recoverDraft, type Draft } from './Draft';
import { deleteLog, getLogRoot, readLog } from './RecoveryLog';

/** Tracks the maps that are open or still saving. Except for flush, its methods run in the file queue. */
export class OpenMaps {
  private readonly autosavers = new Set<Autosaver>();
  /** The log directories of earlier launches that are not yet replayed. */
  private readonly abandonedDirectories = new Set<string>();

  constructor(private readonly context: StorageContext) {}

  async listAbandonedLogs(): Promise<void> {
    const { fileSystem } = this.context;
    for (const path of await listPaths(fileSystem, getLogRoot(fileSystem))) {
      this.abandonedDirectories.add(path);
    }
  }

  /** Replays the abandoned logs and starts to save them. One that cannot be read stays for the next call. */
  async recoverLogs(): Promise<void> {
    for (const directory of [...this.abandonedDirectories]) {
      try {
        const draft = await recoverDraft(this.context, directory);
        this.abandonedDirectories.delete(directory);
        if (draft) {
          this.addAutosaver(draft).flush();
        }
      } catch (error) {
        // A retry would not repair a damaged base.
        if (!(error instanceof MapFileError)) {
          this.context.events.emit('notice', 'saveFailed');
        }
      }
    }
  }

  findAutosaver(key: string): Autosaver | undefined {
    return [...this.autosavers].find(autosaver => autosaver.getKey() === key);
  }

  /** A map that is still open or saving continues from its latest edit. */
  async openSession(key: string): Promise<MapSession> {
    await this.recoverLogs();
    const autosaver =
      this.findAutosaver(key) ??
      this.addAutosaver(await openDraft(this.context, key));
    autosaver.addSession();
    let closeResult: Promise<void> | undefined;
    return {
      initialMap: autosaver.getMap(),
      saveStatus: autosaver.saveStatus,
      recordEdit: map => autosaver.recordEdit(map),
      recordViewport: viewport => autosaver.recordViewport(viewport),
      setPointerDown: isPointerDown => autosaver.setPointerDown(isPointerDown),
      flush: () => autosaver.flush(),
      close: () => (closeResult ??= this.closeSession(autosaver)),
    };
  }

  /** Never rejects. */
  async flush(): Promise<void> {
    await Promise.all([...this.autosavers].map(autosaver => autosaver.flush()));
    await this.storeIndex();
  }

  /** Drops every unsaved edit of a deleted file, so that no recovery brings it back. */
  async discardEdits(key: string, file: StoredFile): Promise<void> {
    const { fileSystem } = this.context;
    await this.findAutosaver(key)?.discard();
    for (const directory of [...this.abandonedDirectories]) {
      const lastSave = findLastSave(await readLog(fileSystem, directory));
      if (lastSave && isSameFile(lastSave.version.file, file)) {
        await deleteLog(fileSystem, directory);
        this.abandonedDirectories.delete(directory);
      }
    }
  }

  private async closeSession(autosaver: Autosaver): Promise<void> {
    await autosaver.removeSession();
    await this.storeIndex();
  }

  private async storeIndex(): Promise<void> {
    const { catalog, fileQueue } = this.context;
    await fileQueue.runTask(() => catalog.storeIndex());
  }

  private addAutosaver(draft: Draft): Autosaver {
    const autosaver: Autosaver = new Autosaver(this.context, draft, isActive =>
      isActive
        ? this.autosavers.add(autosaver)
        : this.autosavers.delete(autosaver),
    );
    this.autosavers.add(autosaver);
    return autosaver;
  }
}
