import type { Ecomap } from '../../domain/ecomap';
import type { FileSystem } from '../../services/FileSystem';
import { deleteIfExists, parseCompleteJson } from '../fileOperations';
import type { ArchiveContent, FileVersion } from '../files/MapFiles';
import { TaskQueue } from '../TaskQueue';
import { diffMaps, type MapPatch } from './mapPatch';

/** editCount is the number of edits, since the map was opened, that the record covers. */
export type LogRecord = {
  editCount: number;
} /** Replaces the base archive if there was no space to copy it. */ & (
  | { kind: 'base'; map: Ecomap }
  | { kind: 'edit'; patch: MapPatch }
  /** A save is about to write this content. */
  | { kind: 'attempt'; content: ArchiveContent }
  /** The library holds this version. */
  | { kind: 'saved'; version: FileVersion }
);

export function getLogRoot(fileSystem: FileSystem): string {
  return `${fileSystem.privateDirectory}/recovery`;
}

/** Returns the path of the copy of the archive that the log in directory extends. */
export function getBasePath(directory: string): string {
  return `${directory}/base.ecomap`;
}

function getLogPath(directory: string): string {
  return `${directory}/log.jsonl`;
}

/** Skips the lines that an interrupted append left incomplete. */
export async function readLog(
  fileSystem: FileSystem,
  directory: string,
): Promise<LogRecord[]> {
  const path = getLogPath(directory);
  if (!(await fileSystem.exists(path))) {
    return [];
  }
  const lines = (await fileSystem.readFile(path, 'utf8')).split('\n');
  return lines.flatMap(line => parseCompleteJson<LogRecord>(line) ?? []);
}

export async function deleteLog(
  fileSystem: FileSystem,
  directory: string,
): Promise<void> {
  // The log goes first, as it cannot be replayed without its base.
  await deleteIfExists(fileSystem, getLogPath(directory));
  await deleteIfExists(fileSystem, directory);
}

/** The append-only log of one open map. Its methods never reject: the full save reports failures. */
export class RecoveryLog {
  private readonly queue = new TaskQueue();
  private isDeleted = false;

  /** leadingRecords are written ahead of the next record, so an unedited map writes no log. */
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly directory: string,
    private loggedMap: Ecomap,
    private leadingRecords: LogRecord[] = [],
  ) {}

  /** Each patch extends the last complete one, so a failed append leaves no gap. */
  appendEdit(map: Ecomap, editCount: number): Promise<void> {
    return this.queue.runTask(async () => {
      const patch = diffMaps(this.loggedMap, map);
      if (await this.writeRecord({ kind: 'edit', editCount, patch })) {
        this.loggedMap = map;
      }
    });
  }

  async appendAttempt(
    content: ArchiveContent,
    editCount: number,
  ): Promise<void> {
    await this.queue.runTask(() =>
      this.writeRecord({ kind: 'attempt', editCount, content }),
    );
  }

  async appendSaved(version: FileVersion, editCount: number): Promise<void> {
    await this.queue.runTask(() => {
      this.leadingRecords.push({ kind: 'saved', editCount, version });
      return this.writeRecord();
    });
  }

  delete(): Promise<void> {
    this.isDeleted = true;
    return this.queue
      .runTask(() => deleteLog(this.fileSystem, this.directory))
      .catch(() => undefined);
  }

  /** Returns false if record was not written. */
  private async writeRecord(record?: LogRecord): Promise<boolean> {
    if (this.isDeleted) {
      return false;
    }
    // The leading line break ends whatever a failed append left.
    const text = [...this.leadingRecords, record]
      .map(item => (item ? `\n${JSON.stringify(item)}` : ''))
      .join('');
    try {
      if (this.leadingRecords[0]?.kind === 'base') {
        await this.fileSystem.makeDirectory(this.directory);
      }
      await this.fileSystem.appendFile(getLogPath(this.directory), text);
      this.leadingRecords = [];
      return true;
    } catch {
      return false;
    }
  }
}
