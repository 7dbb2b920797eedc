import type { Ecomap, Viewport } from '../../domain/ecomap';
import { normalizeCoordinate } from '../../domain/edits/entities';
import { LIMITS } from '../../domain/limits';
import { MapFileError } from '../../domain/MapFileError';
import { ObservableValue } from '../../domain/ObservableValue';
import type { SaveStatus } from '../MapLibrary';
import {
  findTargetByContent,
  findTargetVersion,
  saveMap,
  type SaveTarget,
} from '../saveMap';
import { getTimestamp, type StorageContext } from '../StorageContext';
import type { Draft, Snapshot } from './Draft';
import { diffFields } from './mapPatch';
import { isValidSuccessor } from './validateChanges';

const SAVE_DELAY_MS = 1000;
export const RETRY_DELAY_MS = 3000;

function hasChanges(previous: Ecomap, next: Ecomap): boolean {
  const { changedFields, removedFields } = diffFields(previous, next);
  return Object.keys(changedFields).length + removedFields.length > 0;
}

/** Logs and saves the edits of one map, until it has no sessions and nothing unsaved. */
export class Autosaver {
  readonly saveStatus: ObservableValue<SaveStatus>;

  private viewport: Viewport;
  private sessionCount = 0;
  private isPointerDown = false;
  private isDiscarded = false;
  private isActive = true;
  private timer?: ReturnType<typeof setTimeout>;

  /** onActiveChanged reports whether this still has a session or an unsaved edit. */
  constructor(
    private readonly context: StorageContext,
    private readonly draft: Draft,
    private readonly onActiveChanged: (isActive: boolean) => void,
  ) {
    const { target, latest } = draft;
    this.viewport =
      context.catalog.findRecord(target.key)?.viewport ?? latest.map.viewport;
    this.saveStatus = new ObservableValue(
      this.hasUnsavedEdits() ? 'saving' : 'saved',
    );
  }

  getKey(): string {
    return this.draft.target.key;
  }

  getMap(): Ecomap {
    return { ...this.draft.latest.map, viewport: this.viewport };
  }

  addSession(): void {
    this.sessionCount += 1;
  }

  removeSession(): Promise<void> {
    this.sessionCount -= 1;
    this.isPointerDown = false;
    return this.flush();
  }

  recordEdit(map: Ecomap): void {
    const { draft } = this;
    const previous = draft.latest.map;
    const { viewport, updatedAt } = previous;
    if (
      this.isDiscarded ||
      !hasChanges(previous, { ...map, viewport, updatedAt })
    ) {
      return;
    }
    draft.latest = {
      map: { ...map, viewport, updatedAt: getTimestamp(this.context) },
      editCount: draft.latest.editCount + 1,
    };
    draft.log.appendEdit(draft.latest.map, draft.latest.editCount);
    if (this.saveStatus.getValue() === 'saved') {
      this.saveStatus.setValue('saving');
    }
    // A text field can commit its value while its screen unmounts, after close().
    this.setActive(true);
    this.scheduleSave(this.sessionCount > 0 ? SAVE_DELAY_MS : 0);
  }

  recordViewport({ x, y, zoom }: Viewport): void {
    if ([x, y, zoom].every(Number.isFinite)) {
      this.viewport = {
        ...this.viewport,
        x: normalizeCoordinate(x),
        y: normalizeCoordinate(y),
        zoom: Math.min(Math.max(zoom, LIMITS.minZoom), LIMITS.maxZoom),
      };
      const { viewport } = this;
      this.context.catalog.updateRecord(this.getKey(), { viewport });
    }
  }

  setPointerDown(isPointerDown: boolean): void {
    this.isPointerDown = isPointerDown;
    if (!isPointerDown && this.hasUnsavedEdits()) {
      this.scheduleSave(SAVE_DELAY_MS);
    }
  }

  /** Saves now, even while a pointer is down. Never rejects. */
  flush(): Promise<void> {
    return this.context.fileQueue.runTask(() => this.runSave());
  }

  /** Drops the unsaved edits and the log, for a map that was deleted. */
  async discard(): Promise<void> {
    this.isDiscarded = true;
    clearTimeout(this.timer);
    this.setActive(false);
    await this.draft.log.delete();
  }

  private setActive(isActive: boolean): void {
    this.isActive = isActive;
    this.onActiveChanged(isActive);
  }

  private hasUnsavedEdits(): boolean {
    return this.draft.latest.editCount > this.draft.saved.editCount;
  }

  private scheduleSave(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.context.fileQueue.runTask(async () => {
        if (!this.isPointerDown) {
          await this.runSave();
        }
      });
    }, delayMs);
  }

  private async runSave(): Promise<void> {
    if (!this.isActive) {
      return;
    }
    clearTimeout(this.timer);
    try {
      await this.confirmAttempt();
      if (this.hasUnsavedEdits() || (await this.isSavedVersionReplaced())) {
        await this.saveLatest();
      }
    } catch (error) {
      this.reportFailure(error);
      return;
    }
    this.saveStatus.setValue(this.hasUnsavedEdits() ? 'saving' : 'saved');
    if (this.sessionCount === 0 && !this.hasUnsavedEdits()) {
      this.setActive(false);
      await this.draft.log.delete();
    }
  }

  private reportFailure(error: unknown): void {
    const isRefused = error instanceof MapFileError;
    if (this.saveStatus.getValue() !== 'failed') {
      this.saveStatus.setValue('failed');
      this.context.events.emit(
        'notice',
        isRefused ? 'saveRefused' : 'saveFailed',
      );
    }
    // Only another edit can make a refused map valid.
    if (!isRefused) {
      this.scheduleSave(RETRY_DELAY_MS);
    }
  }

  /** Adopts the file of an interrupted save, which would otherwise look like another device's version. */
  private async confirmAttempt(): Promise<void> {
    const { catalog, events, writer } = this.context;
    const { attempt, target: previousTarget } = this.draft;
    if (!attempt) {
      return;
    }
    await writer.settleInterruptedWrites();
    const target = await findTargetByContent(this.context, attempt.content);
    this.draft.attempt = undefined;
    if (!target) {
      return;
    }
    const wasKeptOnDevice =
      previousTarget.version.file.location === 'cloud' &&
      target.version.file.location === 'local';
    if (wasKeptOnDevice) {
      catalog.updateRecord(target.key, { cloudOrigin: previousTarget.version });
      await catalog.storeIndex();
    }
    await this.completeSave(target, attempt);
    events.emit('refreshNeeded');
  }

  /** When an edited map closes, detects another version that has overwritten its saved edits. */
  private async isSavedVersionReplaced(): Promise<boolean> {
    const { saved, target } = this.draft;
    if (this.sessionCount > 0 || saved.editCount === 0) {
      return false;
    }
    const version = await findTargetVersion(this.context, target).catch(
      () => undefined,
    );
    return version !== undefined && version.hash !== target.version.hash;
  }

  private async saveLatest(): Promise<void> {
    const { draft } = this;
    const { latest, saved } = draft;
    const map = this.getMap();
    if (!isValidSuccessor(saved.map, map)) {
      throw new MapFileError('The last change cannot be stored.');
    }
    const target = await saveMap(this.context, {
      ...draft.target,
      map,
      isRenamed: map.title !== saved.map.title,
      onArchiveCreated: content => {
        draft.attempt = { ...latest, content };
        return draft.log.appendAttempt(content, latest.editCount);
      },
    });
    draft.attempt = undefined;
    await this.completeSave(target, latest);
  }

  private async completeSave(
    target: SaveTarget,
    snapshot: Snapshot,
  ): Promise<void> {
    this.draft.target = target;
    this.draft.saved = snapshot;
    await this.draft.log.appendSaved(target.version, snapshot.editCount);
  }
}
