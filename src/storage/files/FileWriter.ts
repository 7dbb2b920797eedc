import {
  createFileName,
  ECOMAP_EXTENSION,
  getBaseName,
  getFileNameKey,
} from '../../domain/fileName';
import type { CloudDrive } from '../../services/CloudDrive';
import type { FileSystem } from '../../services/FileSystem';
import {
  createUniqueDirectory,
  deleteIfExists,
  listPaths,
  readJsonFile,
} from '../fileOperations';
import type { StorageLocation } from '../MapLibrary';
import {
  describeCloudFile,
  describeLocalFile,
  type FileVersion,
  type MapFiles,
  type StoredFile,
} from './MapFiles';

export interface WriteRequest {
  sourcePath: string;
  /** The hash of sourcePath. */
  hash: string;
  location: StorageLocation;
  /** Must be free, or the name of a superseded file. */
  name: string;
  /** The files that the new one replaces, in either location. */
  supersededVersions: FileVersion[];
}

interface Journal {
  location: StorageLocation;
  name: string;
  /** Replaced as part of the commit, and restored by a rollback. */
  overwrittenVersion?: FileVersion;
  /** Deleted after the commit. */
  obsoleteVersions: FileVersion[];
}

function getJournalPaths(
  directory: string,
): Record<'journalPath' | 'nextPath' | 'previousPath', string> {
  return {
    journalPath: `${directory}/journal.json`,
    nextPath: `${directory}/next.ecomap`,
    previousPath: `${directory}/previous.ecomap`,
  };
}

function createJournal(request: WriteRequest): Journal {
  const { location, name, supersededVersions } = request;
  // A cloud drive has no rename call, so there a new name means a new document.
  const overwrittenVersion = supersededVersions.find(
    ({ file }) =>
      file.location === location &&
      (location === 'local' ||
        getFileNameKey(file.name) === getFileNameKey(name)),
  );
  return {
    location,
    name,
    overwrittenVersion,
    obsoleteVersions: supersededVersions.filter(
      version => version !== overwrittenVersion,
    ),
  };
}

/** Compares base64 content. Its last group of four characters can hold padding. */
function isContentPrefix(content: string, completeContent: string): boolean {
  return (
    content.length <= completeContent.length &&
    completeContent.startsWith(content.slice(0, -4))
  );
}

/**
 * Makes creating, replacing, renaming and moving a file atomic, which neither
 * platform does. Each write has a journal directory. While next.ecomap is in
 * it, the write is uncommitted and is rolled back; afterwards it is completed.
 */
export class FileWriter {
  private readonly journalRoot: string;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly cloudDrive: CloudDrive,
    private readonly files: MapFiles,
  ) {
    this.journalRoot = `${fileSystem.privateDirectory}/journals`;
  }

  async writeFile(request: WriteRequest): Promise<StoredFile> {
    const { fileSystem } = this;
    const journal = createJournal(request);
    const { overwrittenVersion } = journal;
    const directory = await createUniqueDirectory(fileSystem, this.journalRoot);
    const { journalPath, nextPath, previousPath } = getJournalPaths(directory);
    try {
      await fileSystem.copyFile(request.sourcePath, nextPath);
      if (overwrittenVersion?.file.location === 'cloud') {
        await this.files.copyToPath(overwrittenVersion.file, previousPath);
        await this.assertHash(previousPath, overwrittenVersion.hash);
      }
      await fileSystem.writeFile(journalPath, JSON.stringify(journal), 'utf8');
      return await (journal.location === 'local'
        ? this.commitLocalWrite(directory, journal)
        : this.commitCloudWrite(directory, journal, request.hash));
    } finally {
      await this.settleWrite(directory);
    }
  }

  /** Settles the writes that a crash or a failure left. Returns false if one remains. */
  async settleInterruptedWrites(): Promise<boolean> {
    let areAllSettled = true;
    for (const path of await listPaths(this.fileSystem, this.journalRoot)) {
      areAllSettled = (await this.settleWrite(path)) && areAllSettled;
    }
    return areAllSettled;
  }

  /** Another app or device can replace a file after the caller has checked it. */
  private async assertHash(path: string, expectedHash: string): Promise<void> {
    if ((await this.fileSystem.hashFile(path)) !== expectedHash) {
      throw new Error('The overwritten file does not match expectedHash');
    }
  }

  private async commitLocalWrite(
    directory: string,
    { name, overwrittenVersion }: Journal,
  ): Promise<StoredFile> {
    const { fileSystem, files } = this;
    const { nextPath, previousPath } = getJournalPaths(directory);
    const path = files.getLocalPath(name);
    if (overwrittenVersion) {
      const overwrittenPath = files.getLocalPath(overwrittenVersion.file.id);
      await fileSystem.moveFile(overwrittenPath, previousPath);
      await this.assertHash(previousPath, overwrittenVersion.hash);
    }
    // Android's moveFile would overwrite a file that another app has just added.
    if (await fileSystem.exists(path)) {
      throw new Error('The destination of a local write already exists');
    }
    await fileSystem.moveFile(nextPath, path);
    return describeLocalFile(await fileSystem.getFileInfo(path));
  }

  private async commitCloudWrite(
    directory: string,
    journal: Journal,
    expectedHash: string,
  ): Promise<StoredFile> {
    const { name, overwrittenVersion } = journal;
    const { journalPath, nextPath } = getJournalPaths(directory);
    const file = describeCloudFile(
      await (overwrittenVersion
        ? this.cloudDrive.replaceDocument(overwrittenVersion.file.id, nextPath)
        : this.cloudDrive.createDocument(name, nextPath)),
    );
    // The provider can choose another name, by which settleWrite must find the document.
    if (getFileNameKey(file.name) !== getFileNameKey(name)) {
      const json = JSON.stringify({ ...journal, name: file.name });
      await this.fileSystem.writeFile(journalPath, json, 'utf8');
    }
    if ((await this.files.hashFile(file)) !== expectedHash) {
      throw new Error('The cloud document does not match expectedHash');
    }
    await this.fileSystem.deletePath(nextPath);
    return file;
  }

  /** Returns false, and keeps the journal for the next attempt, if a step fails. */
  private async settleWrite(directory: string): Promise<boolean> {
    const { fileSystem } = this;
    const { journalPath, nextPath } = getJournalPaths(directory);
    try {
      const journal = await readJsonFile<Journal>(fileSystem, journalPath);
      if (journal) {
        if (!(await fileSystem.exists(nextPath))) {
          await this.deleteObsoleteFiles(journal);
        } else if (journal.location === 'local') {
          await this.rollBackLocalWrite(directory, journal);
        } else {
          await this.rollBackCloudWrite(directory, journal);
        }
      }
      // The journal goes first: without next.ecomap it would read as committed.
      await deleteIfExists(fileSystem, journalPath);
      await fileSystem.deletePath(directory);
      return true;
    } catch {
      return false;
    }
  }

  /** Keeps a file that has changed since the write, or whose replacement is gone. */
  private async deleteObsoleteFiles(journal: Journal): Promise<void> {
    const { files } = this;
    for (const { file, hash } of journal.obsoleteVersions) {
      if (
        (await files.findCurrentVersion(file))?.hash === hash &&
        (await files.listNames(journal.location))
          .map(getFileNameKey)
          .includes(getFileNameKey(journal.name))
      ) {
        await files.deleteFile(file);
      }
    }
  }

  private async rollBackLocalWrite(
    directory: string,
    { overwrittenVersion }: Journal,
  ): Promise<void> {
    const { fileSystem, files } = this;
    const { previousPath } = getJournalPaths(directory);
    if (!overwrittenVersion || !(await fileSystem.exists(previousPath))) {
      return;
    }
    const { name } = overwrittenVersion.file;
    const freeName = (await fileSystem.exists(files.getLocalPath(name)))
      ? createFileName(
          getBaseName(name),
          ECOMAP_EXTENSION,
          await files.listNames('local'),
        )
      : name;
    await fileSystem.moveFile(previousPath, files.getLocalPath(freeName));
  }

  /** Touches the document only if it holds bytes of this write, and not another device's version. */
  private async rollBackCloudWrite(
    directory: string,
    { name, overwrittenVersion }: Journal,
  ): Promise<void> {
    const { fileSystem, files } = this;
    const { nextPath, previousPath } = getJournalPaths(directory);
    const file = (await files.listFiles('cloud')).find(candidate =>
      overwrittenVersion
        ? candidate.id === overwrittenVersion.file.id
        : getFileNameKey(candidate.name) === getFileNameKey(name),
    );
    if (!file) {
      return;
    }
    const readContent = (path: string): Promise<string> =>
      fileSystem.readFile(path, 'base64');
    const content = await files.withFilePath(file, readContent);
    const isFromWrite = isContentPrefix(content, await readContent(nextPath));
    if (!overwrittenVersion) {
      if (isFromWrite) {
        await files.deleteFile(file);
      }
      return;
    }
    // An earlier rollback can have been interrupted too.
    const previousContent = await readContent(previousPath);
    if (
      content !== previousContent &&
      (isFromWrite || isContentPrefix(content, previousContent))
    ) {
      await this.cloudDrive.replaceDocument(file.id, previousPath);
    }
  }
}
