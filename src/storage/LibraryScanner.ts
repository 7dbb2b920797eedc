import { getShareDirectory } from '../services/shareDirectory';
import type { OpenMaps } from './autosave/OpenMaps';
import { compareRecords } from './catalog/MapRecord';
import { discardPath, getTemporaryRoot } from './fileOperations';
import type { StorageLocation } from './MapLibrary';
import { indexRecord, needsIndexing } from './readMap';
import type { StorageContext } from './StorageContext';
import { TaskQueue } from './TaskQueue';
import { transferMaps } from './transferMaps';

const FIRST_SCREEN_CARD_COUNT = 12;

/** Each publication sorts and renders the list, so only the first screen of cards gets small batches. */
function isEndOfBatch(indexedCount: number): boolean {
  const batchSize = indexedCount <= FIRST_SCREEN_CARD_COUNT ? 4 : 25;
  return indexedCount % batchSize === 0;
}

/** Keeps the catalog in step with the files: recovers, lists, indexes and moves them. */
export class LibraryScanner {
  private readonly scanQueue = new TaskQueue();
  private waitingScan?: Promise<void>;
  private isInitialized = false;
  private hasListed = false;
  /** A failed transfer changes the drive, so retrying on each change would never end. */
  private isTransferSuspended = false;

  constructor(
    private readonly context: StorageContext,
    private readonly openMaps: OpenMaps,
  ) {
    context.cloudDrive.onChanged(() => this.requestScan());
    context.events.on('refreshNeeded', () => this.requestScan());
  }

  refresh(): Promise<void> {
    this.isTransferSuspended = false;
    return this.requestScan();
  }

  /** Runs task in the file queue, after the launch's recovery and first listing. */
  async runFileTask<T>(task: () => Promise<T>): Promise<T> {
    const { fileQueue } = this.context;
    await fileQueue.runTask(async () => this.hasListed || this.listFiles());
    return fileQueue.runTask(task);
  }

  switchStorage(location: StorageLocation): Promise<void> {
    const { fileQueue, mode } = this.context;
    return this.scanQueue.runTask(async () => {
      await this.runFileTask(() => mode.setTargetLocation(location));
      try {
        const canTransfer = await fileQueue.runTask(() => this.listFiles());
        if (canTransfer) {
          await this.moveMaps();
        } else if (mode.isCloudInUse()) {
          throw new Error(`The maps could not be moved to "${location}"`);
        }
      } finally {
        await this.indexFiles();
      }
    });
  }

  /** Requests that arrive before a scan starts share it. */
  private requestScan(): Promise<void> {
    this.waitingScan ??= this.scanQueue.runTask(() => {
      this.waitingScan = undefined;
      return this.scan();
    });
    return this.waitingScan;
  }

  private async scan(): Promise<void> {
    const { catalog, fileQueue } = this.context;
    try {
      const canTransfer = await fileQueue.runTask(() => this.listFiles());
      await this.indexFiles();
      if (canTransfer && !this.isTransferSuspended) {
        // After a failure, each map is still listed where it is.
        await this.moveMaps().catch(() => undefined);
      }
    } catch {
      catalog.publishState({ status: 'failed' });
    }
  }

  private async initialize(): Promise<void> {
    const { catalog, fileSystem, mode } = this.context;
    // Repeated at each launch, because iOS can drop the exclusion from backup.
    await fileSystem.makeDirectory(fileSystem.mapsDirectory);
    await fileSystem.makeDirectory(fileSystem.privateDirectory);
    await Promise.all([
      discardPath(fileSystem, getTemporaryRoot(fileSystem)),
      discardPath(fileSystem, getShareDirectory(fileSystem)),
      mode.load(),
      catalog.loadIndex(),
      this.openMaps.listAbandonedLogs(),
    ]);
    this.isInitialized = true;
  }

  /** Returns true if both locations were listed and no write is unsettled, so that files can move. */
  private async listFiles(): Promise<boolean> {
    const { catalog, cloudDrive, files, mode, writer } = this.context;
    if (!this.isInitialized) {
      await this.initialize();
    }
    const areWritesSettled = await writer.settleInterruptedWrites();
    catalog.applyListing('local', await files.listFiles('local'));
    const cloudStatus = await cloudDrive
      .getStatus()
      .catch(() => 'unavailable' as const);
    const isCloudExpected = mode.isCloudInUse() && cloudStatus === 'available';
    const cloudFiles = isCloudExpected
      ? await files.listFiles('cloud').catch(() => undefined)
      : undefined;
    // A drive in use that cannot be listed keeps its last known records.
    if (cloudFiles || !mode.isCloudInUse()) {
      catalog.applyListing('cloud', cloudFiles ?? []);
    }
    await this.openMaps.recoverLogs();
    this.hasListed = true;
    const hasFailed =
      isCloudExpected && !cloudFiles && catalog.listRecords().length === 0;
    catalog.publishState({
      status: hasFailed ? 'failed' : 'ready',
      cloudStatus,
    });
    return areWritesSettled && cloudFiles !== undefined;
  }

  /** Each file is its own queue task, so a map can open before the rest are read. */
  private async indexFiles(): Promise<void> {
    const { context } = this;
    const { catalog, fileQueue, thumbnails } = context;
    const records = catalog
      .listRecords()
      .filter(needsIndexing)
      .sort(compareRecords);
    for (const [index, { key }] of records.entries()) {
      await fileQueue.runTask(async () => {
        const record = catalog.findRecord(key);
        if (record && needsIndexing(record)) {
          await indexRecord(context, record);
        }
      });
      if (isEndOfBatch(index + 1) || index + 1 === records.length) {
        catalog.publishState();
      }
    }
    await fileQueue.runTask(async () => {
      await catalog.storeIndex();
      await thumbnails.deleteOtherThumbnails(
        catalog.listRecords().map(({ key }) => key),
      );
    });
  }

  private async moveMaps(): Promise<void> {
    const { catalog, fileQueue } = this.context;
    this.isTransferSuspended = true;
    try {
      await transferMaps(this.context);
      this.isTransferSuspended = false;
    } finally {
      await fileQueue.runTask(() => catalog.storeIndex());
    }
  }
}
